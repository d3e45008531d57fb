import { createApiClient } from '@portal/contract/api-client';
import {
  appConfigurationSchema,
  DEFAULT_EMERGENCY_PHONE,
} from '@portal/contract/app-configuration';
import { routes } from '@portal/contract/route-table';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useConnection } from '../offline/connection-provider';
import { useDependencies, type PortalDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';

// The value is public and belongs to no account, so it is unencrypted and outlives sign-out.
const CONFIGURATION_KEY = 'app-configuration';

const knownConfigurationSchema = appConfigurationSchema.omit({ serverTime: true }).extend({
  // These two are null until this installation has reached the server once.
  phoneCallingCode: z.string().nullable(),
  homeCareHours: appConfigurationSchema.shape.homeCareHours.nullable(),
  /** How far the phone's clock is ahead of the server's, or 0. */
  clockLeadMs: z.number(),
});
type KnownConfiguration = z.infer<typeof knownConfigurationSchema>;

const DEFAULT_CONFIGURATION: KnownConfiguration = {
  emergencyPhone: DEFAULT_EMERGENCY_PHONE,
  helpPhone: null,
  minimumAppVersion: null,
  phoneCallingCode: null,
  homeCareHours: null,
  clockLeadMs: 0,
};

const AppConfigurationContext = createContext(DEFAULT_CONFIGURATION);

async function loadStoredConfiguration({
  keyValueStorage,
}: PortalDependencies): Promise<KnownConfiguration> {
  const text = await keyValueStorage.getItem(CONFIGURATION_KEY);
  const storedFields = knownConfigurationSchema.partial().parse(JSON.parse(text ?? '{}'));

  return { ...DEFAULT_CONFIGURATION, ...storedFields };
}

async function fetchConfiguration({
  apiBaseUrl,
  network,
  clock,
}: PortalDependencies): Promise<KnownConfiguration> {
  // This client does not update isOnline, so a failed request cannot trigger another one.
  const api = createApiClient({ baseUrl: apiBaseUrl, fetch: network.fetch });

  // Read before the request, so that a slow response never counts as a fast clock.
  const requestTimeMs = clock.now().getTime();
  const { serverTime, ...configuration } = await api.callRoute(routes.getAppConfiguration, {});

  return { ...configuration, clockLeadMs: Math.max(0, requestTimeMs - Date.parse(serverTime)) };
}

/** Fetches the configuration at launch, after a reconnection and on return to the foreground. */
export function AppConfigurationProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const [storedConfiguration, setStoredConfiguration] = useState(DEFAULT_CONFIGURATION);
  const [fetchedConfiguration, setFetchedConfiguration] = useState<KnownConfiguration>();

  useEffect(() => {
    loadStoredConfiguration(dependencies).then(setStoredConfiguration, () => undefined);
  }, [dependencies]);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;

    fetchConfiguration(dependencies)
      .then((configuration) => {
        setFetchedConfiguration(configuration);
        return dependencies.keyValueStorage.setItem(
          CONFIGURATION_KEY,
          JSON.stringify(configuration),
        );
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
