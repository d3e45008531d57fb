import { routes } from '@portal/contract/route-table';
import { createClinicalItem, publishClinicalItem } from '@portal/test-support/clinical-lists';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const server = await getTestServer();
const user = await createLabUser(server);

await createClinicalItem(user, 'allergy', { name: 'Fıstık', reaction: 'Kaşıntı' });
await publishClinicalItem(server, user, 'medication', {
  startDate: '2026-03-02',
  endDate: '2026-04',
});
await publishClinicalItem(server, user, 'condition', { startDate: '1998' });
await publishClinicalItem(server, user, 'immunization', { startDate: '2020-05' });
await publishClinicalItem(server, user, 'allergy', { name: 'No known allergies' });
await publishClinicalItem(server, user, 'allergy', { status: 'refuted' });

async function listTimeline(query = {}) {
  const params = { profileId: user.profileId };
  return (await user.api.callRoute(routes.listTimeline, { params, query })).items;
}

test('the timeline has each listed item at its start, or else at the day it was added', async () => {
  expect(await listTimeline()).toMatchObject([
    { kind: 'allergy', date: '2027-01-11', startDate: null },
    { kind: 'medication', date: '2026-03-02', status: 'expired' },
    { kind: 'immunization', date: '2020-05-01', startDate: '2020-05' },
    { kind: 'condition', date: '1998-01-01', startDate: '1998' },
  ]);
});

test.each([
  [{ search: 'ramipril' }, 'Ramipril 5 mg'],
  [{ search: 'KASINTI' }, 'Fıstık'],
  [{ search: 'vaccine' }, 'Tetanus'],
  [{ kind: 'condition' }, 'Asthma'],
])('%o finds %s', async (query, title) => {
  expect(await listTimeline(query)).toMatchObject([{ title }]);
});

test('a search finds a name with a curly apostrophe', async () => {
  await createClinicalItem(user, 'condition', { name: 'Crohn’s disease' });

  expect(await listTimeline({ search: 'Crohn’s' })).toMatchObject([{ title: 'Crohn’s disease' }]);
});
