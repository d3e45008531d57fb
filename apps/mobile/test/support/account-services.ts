import { createApiClient } from '@portal/contract/api-client';
import { createSignedInUser } from '@portal/test-support/users';
import { storeNewSession } from '../../src/session/stored-credentials';
import { createFakeDevice } from './fake-device';
import { server } from './server';
import { openAccountStorage } from './stored-values';

/** A new user's device, client and storage, for tests that do not render the app. */
export async function createAccountServices() {
  const user = await createSignedInUser(server);
  const device = createFakeDevice();
  await storeNewSession(device, user);

  return {
    user,
    device,
    api: createApiClient({ baseUrl: server.url, token: user.token, fetch: device.network.fetch }),
    storage: await openAccountStorage(device),
  };
}
