import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PortalRoot } from '../src/portal-root';
import type { PortalDependencies } from '../src/ports/portal-dependencies';
import { routeContext } from '../src/route-context';
import { previewVideoCalls } from './fakes/preview-video-calls';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`;
const urls = { apiBaseUrl, privacyPolicyUrl: `${apiBaseUrl}/dev/privacy-policy` };

// The imports are dynamic because several native modules throw when a browser loads them.
async function loadDependencies(): Promise<PortalDependencies> {
  if (Platform.OS === 'web') {
    const { createBrowserDependencies } = await import('./browser-dependencies');
    return createBrowserDependencies(urls);
  }

  const { createDeviceDependencies } = await import('../device-dependencies');
  const dependencies = createDeviceDependencies(urls);

  // A real call needs a second participant on the call page, so the default simulates the doctor.
  if (process.env.EXPO_PUBLIC_REAL_VIDEO === 'true') return dependencies;
  return { ...dependencies, videoCalls: previewVideoCalls };
}

const dependenciesPromise = loadDependencies();

function LoadedApp(): ReactNode {
  return <PortalRoot dependencies={use(dependenciesPromise)} routeContext={routeContext} />;
}

function DevApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
