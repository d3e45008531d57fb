import { routes } from '@portal/contract/route-table';
import { buildObservation, listLabReports } from '@portal/test-support/lab-results';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

test('pages through reports that have the same time', async () => {
  await user.publishResources(buildObservation(), buildObservation(), buildObservation());
  const params = { profileId: user.profileId };

  const firstPage = await user.api.callRoute(routes.listLabReports, {
    params,
    query: { limit: 2 },
  });
  const lastPage = await user.api.callRoute(routes.listLabReports, {
    params,
    query: { cursor: firstPage.nextCursor },
  });

  expect(await listLabReports(user)).toMatchObject([...firstPage.items, ...lastPage.items]);
});

test('lists nothing for an unlinked profile that has the same identity', async () => {
  await user.publishValues({});

  const unlinkedUser = await createSignedInUser(server, { identityNumber: user.identityNumber });

  expect(await listLabReports(unlinkedUser)).toEqual([]);
});

test.each([routes.getLabReport, routes.getLabTrend])(
  "$path hides another patient's result",
  async (route) => {
    const { id: valueId } = await user.publishValues({});
    const [{ id: reportId }] = await listLabReports(user);
    const otherUser = await createLabUser(server);

    const response = otherUser.api.callRoute(route, {
      params: { profileId: otherUser.profileId, reportId, valueId },
    });

    await expect(response).rejects.toMatchObject({ code: 'not_found' });
  },
);
