import { routes } from '@portal/contract/route-table';
import { act, renderHook } from '@testing-library/react-native';
import { ConnectionProvider, useConnection } from '../../src/offline/connection-provider';
import { DependenciesContext } from '../../src/ports/portal-dependencies';
import { createFakeDevice } from '../support/fake-device';
import { setConnected } from '../support/interactions';

test('stays offline when a response arrives just after the phone lost its network', async () => {
  const device = createFakeDevice();
  const { result } = await renderHook(useConnection, {
    wrapper: ({ children }) => (
      <DependenciesContext value={device}>
        <ConnectionProvider>{children}</ConnectionProvider>
      </DependenciesContext>
    ),
  });
  const releaseResponse = device.network.delayGets(/./);
  const request = result.current.createClient().callRoute(routes.getReadiness, {});
  await setConnected(device, false);

  releaseResponse();
  await act(() => request);

  expect(result.current.isOnline).toBe(false);
});
