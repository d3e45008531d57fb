import { routes } from '@portal/contract/route-table';
import { getCountryCallingCode } from 'libphonenumber-js';
import { getHomeCareHours } from '../../configuration.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerAppConfigurationRoutes(
  router: Router,
  { configuration, clock }: ServerDependencies,
): void {
  router.addRoute(routes.getAppConfiguration, () =>
    Promise.resolve({
      emergencyPhone: configuration.EMERGENCY_PHONE,
      helpPhone: configuration.HELP_PHONE ?? null,
      homeCareHours: getHomeCareHours(configuration),
      minimumAppVersion: configuration.MINIMUM_APP_VERSION ?? null,
      phoneCallingCode: getCountryCallingCode(configuration.PHONE_NUMBER_REGION),
      serverTime: clock.now().toISOString(),
    }),
  );
}
