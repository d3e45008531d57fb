import { routes } from '@portal/contract/route-table';
import { getCountryCallingCode } from 'libphonenumber-js';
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
      homeCareHours: {
        morning: configuration.HOME_CARE_MORNING,
        afternoon: configuration.HOME_CARE_AFTERNOON,
        evening: configuration.HOME_CARE_EVENING,
      },
      minimumAppVersion: configuration.MINIMUM_APP_VERSION ?? null,
      phoneCallingCode: getCountryCallingCode(configuration.PHONE_NUMBER_REGION),
      serverTime: clock.now().toISOString(),
    }),
  );
}
