import { createApiClient } from '@portal/contract/api-client';
import {
  appConfigurationSchema,
  DEFAULT_EMERGENCY_PHONE,
  type AppConfiguration,
} from '@portal/contract/app-configuration';
import { routes } from '@portal/contract/route-table';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useConnection } from '../offline/connection-provider';
import { useDependencies, type PortalDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';

// The value is public and belongs to no account, so it is unencrypted and outlives sign-out.
const CONFIGURATION_KEY = 'app-configuration';

type KnownConfiguration = Omit<AppConfiguration, 'phoneCallingCode'> & {
  /** Null until this installation has reached the server once. */
  phoneCallingCode: string | null;
};

const DEFAULT_CONFIGURATION: KnownConfiguration = {
  emergencyPhone: DEFAULT_EMERGENCY_PHONE,
  helpPhone: null,
  minimumAppVersion: null,
  phoneCallingCode: null,
};

const AppConfigurationContext = createContext(DEFAULT_CONFIGURATION);

async function loadStoredConfiguration({
  keyValueStorage,
}: PortalDependencies): Promise<KnownConfiguration> {
  const text = await keyValueStorage.getItem(CONFIGURATION_KEY);
  const storedFields = appConfigurationSchema.partial().parse(JSON.parse(text ?? '{}'));

  return { ...DEFAULT_CONFIGURATION, ...storedFields };
}

/** Fetches the configuration at launch, after a reconnection and on return to the foreground. */
export function AppConfigurationProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const [storedConfiguration, setStoredConfiguration] = useState(DEFAULT_CONFIGURATION);
  const [fetchedConfiguration, setFetchedConfiguration] = useState<AppConfiguration>();

  useEffect(() => {
    loadStoredConfiguration(dependencies).then(setStoredConfiguration, () => undefined);
  }, [dependencies]);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const { apiBaseUrl, network, keyValueStorage } = dependencies;

    // This client does not update isOnline, so a failure cannot trigger this effect again.
    createApiClient({ baseUrl: apiBaseUrl, fetch: network.fetch })
      .callRoute(routes.getAppConfiguration, {})
      .then((configuration) => {
        setFetchedConfiguration(configuration);
        return keyValueStorage.setItem(CONFIGURATION_KEY, JSON.stringify(configuration));
      })
      .catch(() => undefined);
  }, [dependencies, isOnline, isInForeground]);

  return (
    <AppConfigurationContext value={fetchedConfiguration ?? storedConfiguration}>
      {children}
    </AppConfigurationContext>
  );
}

/** Returns the server's last response, also signed out and offline, or else the defaults. */
export function useAppConfiguration(): KnownConfiguration {
  return use(AppConfigurationContext);
}
