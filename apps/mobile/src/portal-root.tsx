import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppConfigurationProvider } from './api/app-configuration-provider';
import { AppVersionGate } from './features/shell/app-version-gate';
import { SessionGate } from './features/shell/session-gate';
import { LanguageProvider } from './i18n/language-provider';
import { ConnectionProvider } from './offline/connection-provider';
import { DependenciesContext, type PortalDependencies } from './ports/portal-dependencies';

interface PortalRootProps {
  dependencies: PortalDependencies;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** The default is the URL that launched the app. */
  initialUrl?: string;
}

export function PortalRoot({ dependencies, routeContext, initialUrl }: PortalRootProps): ReactNode {
  const { KeyboardProvider } = dependencies.keyboard;

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <LanguageProvider>
              <ConnectionProvider>
                <AppConfigurationProvider>
                  <AppVersionGate>
                    {/* The router is inside the gate, so no link opens a screen before sign-in. */}
                    <SessionGate>
                      <ExpoRoot context={routeContext} location={initialUrl} />
                    </SessionGate>
                  </AppVersionGate>
                </AppConfigurationProvider>
              </ConnectionProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
