import { insertDoseItems } from '../../src/features/agenda/dose-items';

const AGENDA = [
  { id: 'critical', kind: 'labReport', isCritical: true },
  { id: 'unpaid', kind: 'homeCare' },
];

test.each([
  ['due', { isDue: true, isUpcoming: true }, ['critical', 'dose', 'unpaid']],
  ['missed', { isDue: false, isUpcoming: false }, ['critical', 'dose', 'unpaid']],
  ['later', { isDue: false, isUpcoming: true }, ['critical', 'unpaid', 'dose']],
])('orders a %s dose by its urgency', (_doseState, attributes, expectedIds) => {
  const entries = insertDoseItems(AGENDA, [{ id: 'dose', ...attributes }]);

  expect(entries.map(({ id }) => id)).toEqual(expectedIds);
});
