import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createDeviceDependencies } from './device-dependencies';
import { PortalRoot } from './src/portal-root';
import { routeContext } from './src/route-context';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
if (!privacyPolicyUrl)
  throw new Error('EXPO_PUBLIC_PRIVACY_POLICY_URL was not set when the app was built');

const dependencies = createDeviceDependencies({ apiBaseUrl, privacyPolicyUrl });

function App(): ReactNode {
  return <PortalRoot dependencies={dependencies} routeContext={routeContext} />;
}

registerRootComponent(App);
