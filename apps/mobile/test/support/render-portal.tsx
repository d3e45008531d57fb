import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { PortalRoot } from '../../src/portal-root';
import { storeNewSession } from '../../src/session/stored-credentials';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { routeContext } from './route-context';

interface PortalOptions {
  /** Starts the app with this user's session stored on the device. */
  user?: { userId: string; token: string };
  initialUrl?: string;
  device?: FakeDevice;
}

/** Timers outlive an unmounted tree, but a killed app cannot write, so `kill` discards later writes. */
function createAppProcess(device: FakeDevice) {
  let isKilled = false;
  const keyValueStorage = {
    getItem: (key) => device.keyValueStorage.getItem(key),
    getAllKeys: () => device.keyValueStorage.getAllKeys(),
    setItem: async (key, value) => isKilled || device.keyValueStorage.setItem(key, value),
    removeItem: async (key) => isKilled || device.keyValueStorage.removeItem(key),
  };

  return { dependencies: { ...device, keyValueStorage }, kill: () => void (isKilled = true) };
}

function TestApp({ appProcess, initialUrl }) {
  useEffect(() => appProcess.kill, [appProcess]);

  return (
    <PortalRoot
      dependencies={appProcess.dependencies}
      routeContext={routeContext}
      initialUrl={initialUrl}
    />
  );
}

/** Renders the whole app against the shared server, and returns its fake device. */
export async function renderPortal({
  user,
  initialUrl = '/',
  device = createFakeDevice(),
}: PortalOptions = {}) {
  if (user) await storeNewSession(device, user);

  await render(<TestApp appProcess={createAppProcess(device)} initialUrl={initialUrl} />);
  return device;
}

/** Unmounts the app and starts it again on the same device. */
export async function restartPortal(device: FakeDevice, initialUrl?: string) {
  await screen.unmount();
  await renderPortal({ device, initialUrl });
}
