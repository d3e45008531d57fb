import { selectHomeItems } from '../../src/features/home/select-home-items';

const LEADING_ITEMS = ['self', 'father', 'father', 'father', 'father'].map((profileId, index) => ({
  id: `document-${index}`,
  kind: 'document',
  profileId,
}));

test.each([
  [{ kind: 'followUp', profileId: 'father' }, false],
  [{ kind: 'followUp', profileId: 'child' }, true],
  [{ kind: 'homeCare', profileId: 'father' }, false],
  [{ kind: 'homeCare', profileId: 'self' }, true],
  [{ kind: 'labReport', profileId: 'father', isCritical: true }, true],
  [{ kind: 'appointment', profileId: 'father', overlappingProfileIds: ['self'] }, true],
])('whether Home shows a sixth item %j is %s', (attributes, expected) => {
  const item = { id: 'sixth', ...attributes };

  expect(selectHomeItems([...LEADING_ITEMS, item], 'self', undefined).includes(item)).toBe(
    expected,
  );
});

test.each([
  [{ kind: 'conversation', isUnread: false }, false],
  [{ kind: 'conversation', isUnread: true }, true],
  [{ kind: 'waitlistEntry', offeredStartsAt: null }, false],
  [{ kind: 'waitlistEntry', offeredStartsAt: '2027-01-11T06:00:00Z' }, true],
])('whether Home shows a fourth item %j is %s', (attributes, expected) => {
  const item = { id: 'fourth', profileId: 'self', ...attributes };
  const agenda = [...LEADING_ITEMS.slice(0, 3), item];

  expect(selectHomeItems(agenda, 'self', undefined).includes(item)).toBe(expected);
});

test('omits the next appointment, which has its own card', () => {
  const item = { id: 'next', kind: 'appointment', profileId: 'self', overlappingProfileIds: [] };

  expect(selectHomeItems([item], 'self', 'next')).toEqual([]);
});

test("omits a follow-up whose request is the account's own", () => {
  const item = { id: 'due', kind: 'followUp', profileId: 'self', request: { id: 'request' } };

  expect(selectHomeItems([item], 'self', undefined)).toEqual([]);
});
