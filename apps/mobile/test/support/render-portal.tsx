import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { PortalRoot } from '../../src/portal-root';
import { storeNewSession } from '../../src/session/stored-credentials';
import { createFakeDevice, type FakeDevice } from './fake-device';

const routeContext = getMockContext('./src/app');

interface PortalOptions {
  /** Starts the app with this user's session stored on the device. */
  user?: { userId: string; token: string };
  initialUrl?: string;
  device?: FakeDevice;
}

/** Renders the whole app against the shared server, and returns its fake device. */
export async function renderPortal({
  user,
  initialUrl = '/',
  device = createFakeDevice(),
}: PortalOptions = {}) {
  if (user) await storeNewSession(device, user);

  await render(
    <PortalRoot dependencies={device} routeContext={routeContext} initialUrl={initialUrl} />,
  );
  return device;
}

/** Unmounts the app and starts it again on the same device. */
export async function restartPortal(device: FakeDevice, initialUrl?: string) {
  await screen.unmount();
  await renderPortal({ device, initialUrl });
}
