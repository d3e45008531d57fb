import {
  createLinkedUser,
  endAccessGrant,
  listAccessGrants,
} from '@portal/test-support/access-log';
import { createCaregiver } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';
import { readPersistedCache, waitUntilCached } from '../support/stored-values';

let user, caregiver;
beforeEach(async () => {
  user = await createLinkedUser(server);
  caregiver = await createCaregiver(server, user);
});

test('Settings shows what a caregiver has looked at', async () => {
  await listVisits(caregiver);
  await renderPortal({ user, initialUrl: '/settings' });

  await pressButton('Who looked at my records');

  expect(await screen.findByText('Viewed: Visits')).toBeOnTheScreen();
});

test("ends a follower's access, also when the response is lost", async () => {
  const device = await renderPortal({ user, initialUrl: '/settings/followers' });
  device.network.injectFault({
    method: 'DELETE',
    pathPattern: /access-grants/,
    stage: 'responseLost',
  });

  await pressButton(`End access: ${caregiver.user.name}`);

  expect(await screen.findByText(/can no longer see your hospital records/)).toBeOnTheScreen();
  expect(await listAccessGrants(user)).toEqual([]);
});

test('an unlinked user is not told that nobody follows them', async () => {
  await renderPortal({ user: await createSignedInUser(server), initialUrl: '/settings/followers' });

  expect(await screen.findByText('Connect your records first')).toBeOnTheScreen();
});

test("an ended grant removes the patient's records from the caregiver's phone", async () => {
  const { summary } = await publishVisit(server, user);
  const device = await renderPortal({
    user: caregiver.user,
    initialUrl: `/visits?profileId=${caregiver.profileId}`,
  });
  await waitUntilCached(device, summary);
  await waitForLiveConnection(device);

  await endAccessGrant(user, caregiver);

  await waitFor(async () => expect(await readPersistedCache(device)).not.toContain(summary));
});
