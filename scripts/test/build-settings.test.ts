import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const ADDRESS_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'];

beforeEach(() => {
  vi.stubEnv('EAS_BUILD', 'true');
  vi.stubEnv('APP_VARIANT', undefined);
  for (const name of ADDRESS_VARIABLES) vi.stubEnv(name, 'https://hospital.example');
});

afterEach(() => vi.unstubAllEnvs());

async function loadAppConfiguration() {
  vi.resetModules();
  const { default: buildConfig } = await import('../../apps/mobile/app.config.ts');
  return buildConfig({ config: {} });
}

test('a release build accepts https addresses', async () => {
  await expect(loadAppConfiguration()).resolves.toHaveProperty('name');
});

test.each(ADDRESS_VARIABLES)('a release build fails without %s', async (name) => {
  vi.stubEnv(name, undefined);

  await expect(loadAppConfiguration()).rejects.toThrow(name);
});

test.each(ADDRESS_VARIABLES)('a release build refuses an http address in %s', async (name) => {
  vi.stubEnv(name, 'http://hospital.example');

  await expect(loadAppConfiguration()).rejects.toThrow(name);
});

test('a development build needs no address', async () => {
  vi.stubEnv('APP_VARIANT', 'development');
  for (const name of ADDRESS_VARIABLES) vi.stubEnv(name, undefined);

  await expect(loadAppConfiguration()).resolves.toHaveProperty('name');
});
