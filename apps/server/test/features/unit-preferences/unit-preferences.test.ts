import { routes } from '@portal/contract/route-table';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const DEFAULT_UNITS = { glucose: 'mg/dL', weight: 'kg', height: 'cm', temperature: '°C' };

function updateUnits({ api }, body) {
  return api.callRoute(routes.updateUnitPreferences, { body });
}

test("an account has the default units, whatever another account's are", async () => {
  await updateUnits(await createSignedInUser(server), { weight: 'lb' });
  const { api } = await createSignedInUser(server);

  expect(await api.callRoute(routes.getUnitPreferences, {})).toEqual(DEFAULT_UNITS);
});

test.each([{ glucose: 'mmol/L' }, {}])('the change %j keeps the other units', async (changes) => {
  const user = await createSignedInUser(server);
  await updateUnits(user, { weight: 'lb' });

  expect(await updateUnits(user, changes)).toEqual({ ...DEFAULT_UNITS, weight: 'lb', ...changes });
});

test("refuses another indicator's unit", async () => {
  const user = await createSignedInUser(server);

  await expect(updateUnits(user, { weight: 'cm' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('the API keeps kilograms for an account that prefers pounds', async () => {
  const user = await createSignedInUser(server);
  await updateUnits(user, { weight: 'lb' });

  const entry = await createIndicatorEntry(server, user, { type: 'weight', value: 81 });

  expect(entry).toMatchObject({ value: 81, unit: 'kg' });
});
