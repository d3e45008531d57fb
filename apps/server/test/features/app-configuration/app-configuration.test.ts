import { routes } from '@portal/contract/route-table';
import { expect, test } from 'vitest';
import { createDedicatedServer } from '../../support/test-server.ts';

const server = await createDedicatedServer({
  environment: {
    EMERGENCY_PHONE: '999',
    HELP_PHONE: '020 7946 0000',
    HOME_CARE_MORNING: '07:30-11:00',
    MINIMUM_APP_VERSION: '1.2.0',
    PHONE_NUMBER_REGION: 'GB',
  },
});

test('returns the configured values without a session', async () => {
  expect(await server.publicApi.callRoute(routes.getAppConfiguration, {})).toEqual({
    emergencyPhone: '999',
    helpPhone: '020 7946 0000',
    homeCareHours: {
      morning: { startTime: '07:30', endTime: '11:00' },
      afternoon: { startTime: '12:00', endTime: '17:00' },
      evening: { startTime: '17:00', endTime: '21:00' },
    },
    minimumAppVersion: '1.2.0',
    phoneCallingCode: '44',
    serverTime: server.clock.now().toISOString(),
  });
});
