import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function updatePreferences(body) {
  return user.api.callRoute(routes.updateNotificationPreferences, { body });
}

test('concurrent changes of different preferences are all kept', async () => {
  await Promise.all([
    updatePreferences({ typesToMute: ['result-ready'] }),
    updatePreferences({ typesToMute: ['homecare-status'] }),
    updatePreferences({ showsDetails: true }),
  ]);

  expect(await user.api.callRoute(routes.getNotificationPreferences, {})).toEqual({
    mutedTypes: expect.arrayContaining(['result-ready', 'homecare-status']),
    showsDetails: true,
  });
});

test('unmuting one type keeps the others muted', async () => {
  await updatePreferences({ typesToMute: ['result-ready', 'homecare-status'] });

  const { mutedTypes } = await updatePreferences({ typesToUnmute: ['result-ready'] });

  expect(mutedTypes).toEqual(['homecare-status']);
});

test('a repeated request lists a muted type once', async () => {
  await updatePreferences({ typesToMute: ['result-ready'] });

  const { mutedTypes } = await updatePreferences({ typesToMute: ['result-ready'] });

  expect(mutedTypes).toEqual(['result-ready']);
});
