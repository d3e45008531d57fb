import { expect, test } from 'vitest';
import { LOCAL_ENVIRONMENT } from '../dev/local-environment.ts';
import { loadConfiguration } from '../src/configuration.ts';

const VALID_ENVIRONMENT = {
  ...LOCAL_ENVIRONMENT,
  DATABASE_URL: 'postgres://127.0.0.1/portal',
  SMTP_URL: 'smtp://127.0.0.1',
  PUBLIC_URL: 'https://portal.hospital.example/',
  STORAGE_DIRECTORY: 'files',
};

test.each(Object.keys(VALID_ENVIRONMENT))('names %s when the environment is empty', (name) => {
  expect(() => loadConfiguration({})).toThrow(`${name}: Required`);
});

test.each([
  ['TIME_ZONE', '+03:00'],
  ['TIME_ZONE', 'Europe/Nowhere'],
  ['SIGNING_SECRET', 'short'],
  ['PHONE_NUMBER_REGION', 'XX'],
  ['PORT', 'http'],
  ['OIDC_ISSUER', 'http://sign-in.hospital.example'],
  ['EMERGENCY_PHONE', '112 or 911'],
  ['MINIMUM_APP_VERSION', 'v2'],
  ['DATABASE_URL', 'postgres://127.0.0.1/portal?options=-cjit%3Don'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadConfiguration({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name}:`);
});

test('requires TURN_SECRET when TURN_URL is set', () => {
  expect(() => loadConfiguration({ ...VALID_ENVIRONMENT, TURN_URL: 'turn:127.0.0.1' })).toThrow(
    'TURN_SECRET: Required when TURN_URL is set',
  );
});

test('requires credentials when S3_BUCKET is set', () => {
  const environment = { ...VALID_ENVIRONMENT, STORAGE_DIRECTORY: '', S3_BUCKET: 'files' };

  expect(() => loadConfiguration(environment)).toThrow(
    'S3_ACCESS_KEY_ID: Required when S3_BUCKET is set',
  );
});

test('rejects STORAGE_DIRECTORY together with S3_BUCKET', () => {
  expect(() => loadConfiguration({ ...VALID_ENVIRONMENT, S3_BUCKET: 'files' })).toThrow(
    'STORAGE_DIRECTORY: Not allowed',
  );
});

test('treats an empty optional variable as unset', () => {
  expect(loadConfiguration({ ...VALID_ENVIRONMENT, PAYMENT_URL: '' }).PAYMENT_URL).toBeUndefined();
});

test('defaults EMERGENCY_PHONE to 112', () => {
  expect(loadConfiguration(VALID_ENVIRONMENT).EMERGENCY_PHONE).toBe('112');
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfiguration(VALID_ENVIRONMENT).PUBLIC_URL).toBe('https://portal.hospital.example');
});
