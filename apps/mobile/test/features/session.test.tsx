import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { act, renderHook } from '@testing-library/react-native';
import { LanguageProvider } from '../../src/i18n/language-provider';
import { ConnectionProvider } from '../../src/offline/connection-provider';
import { DependenciesContext } from '../../src/ports/portal-dependencies';
import { SessionProvider, useSession } from '../../src/session/session-context';
import { loadCredentials, storeNewSession } from '../../src/session/stored-credentials';
import { createFakeDevice } from '../support/fake-device';
import { server } from '../support/server';

async function renderSession(device, user) {
  const credentials = await storeNewSession(device, user);
  const { result } = await renderHook(useSession, {
    wrapper: ({ children }) => (
      <DependenciesContext value={device}>
        <LanguageProvider>
          <ConnectionProvider>
            <SessionProvider credentials={credentials} onSessionEnd={jest.fn()}>
              {children}
            </SessionProvider>
          </ConnectionProvider>
        </LanguageProvider>
      </DependenciesContext>
    ),
  });
  return result.current;
}

/** Suspends writes to `storage`, and returns the function that resumes them. */
function suspendWrites(storage) {
  const { setItem } = storage;
  const { promise, resolve } = Promise.withResolvers();
  storage.setItem = (key, value) => promise.then(() => setItem(key, value));

  return resolve;
}

test('sign-out erases the credentials that an expiring session is still saving', async () => {
  const user = await createSignedInUser(server);
  const device = createFakeDevice();
  const session = await renderSession(device, user);
  const resumeWrites = suspendWrites(device.secureStorage);
  await user.api.callRoute(routes.deleteSession, {});
  await act(() => session.api.callRoute(routes.getAccount, {}).catch(() => undefined));

  await act(() => Promise.all([session.signOut(), new Promise(setImmediate).then(resumeWrites)]));

  expect(await loadCredentials(device)).toBeNull();
});
