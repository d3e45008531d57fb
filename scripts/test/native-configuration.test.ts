import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'locales', 'plugins'];
const PRIVACY_POLICY_URL = 'https://hospital.example/privacy';

const EXPECTED_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  // App Store validation requires this key of every app that links HealthKit's write functions.
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let projectDirectory;
let androidManifest;
let infoPlist;

function readProjectFile(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

function listUsageKeys(text: string) {
  return text.match(/NS\w+UsageDescription/g).toSorted();
}

// Prebuild edits its project, so it runs on a copy. The copy is inside the repository to find node_modules.
beforeAll(async () => {
  await mkdir(path.join(REPOSITORY_DIRECTORY, '.data'), { recursive: true });
  projectDirectory = await mkdtemp(path.join(REPOSITORY_DIRECTORY, '.data/prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(
      path.join(REPOSITORY_DIRECTORY, 'apps/mobile', name),
      path.join(projectDirectory, name),
      { recursive: true },
    );
  }

  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APP_VARIANT: '',
      APPLICATION_ID: 'example.hospital.app',
      EXPO_PUBLIC_PRIVACY_POLICY_URL: PRIVACY_POLICY_URL,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  androidManifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  infoPlist = await readProjectFile('ios/PatientServices/Info.plist');
});

afterAll(() => rm(projectDirectory, { recursive: true }));

test('Android requests exactly the expected permissions', () => {
  const permissions = androidManifest
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1]);

  expect(permissions.toSorted()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    // The camera picker requires it on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_BLOOD_GLUCOSE',
    'health.READ_BLOOD_PRESSURE',
    'health.READ_BODY_FAT',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
    'health.READ_STEPS',
    'health.READ_WEIGHT',
  ]);
});

test.each(['allowBackup', 'usesCleartextTraffic'])('Android sets %s to false', (attribute) => {
  expect(androidManifest).toContain(`android:${attribute}="false"`);
});

test.each([
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
])('only PrivacyPolicyActivity handles %s', (action) => {
  const activities = androidManifest.split('<activity').filter((text) => text.includes(action));

  expect(activities).toEqual([expect.stringContaining('".PrivacyPolicyActivity"')]);
});

test('PrivacyPolicyActivity has the configured URL', async () => {
  const source = await readProjectFile(
    'android/app/src/main/java/example/hospital/app/PrivacyPolicyActivity.kt',
  );

  expect(source).toContain(`PRIVACY_POLICY_URL = "${PRIVACY_POLICY_URL}"`);
});

test.each([
  ['android/settings.gradle', 'expoAutolinking.exclude = ["expo-camera"]'],
  ['ios/Podfile', 'use_expo_modules!(exclude: ["expo-camera"])'],
])('%s excludes expo-camera from autolinking', async (relativePath, expectedLine) => {
  expect(await readProjectFile(relativePath)).toContain(expectedLine);
});

test('iOS declares exactly the expected usage descriptions', () => {
  // A build phase of expo-dev-client removes this key from a release build.
  const releaseKeys = listUsageKeys(infoPlist).filter(
    (key) => key !== 'NSLocalNetworkUsageDescription',
  );

  expect(releaseKeys).toEqual(EXPECTED_USAGE_KEYS);
});

test.each(['en', 'tr'])('iOS has every usage description in the language %s', async (language) => {
  const strings = await readProjectFile(
    `ios/PatientServices/Supporting/${language}.lproj/InfoPlist.strings`,
  );

  expect(listUsageKeys(strings)).toEqual(EXPECTED_USAGE_KEYS);
});

test('iOS has exactly the push and HealthKit entitlements', async () => {
  const entitlements = await readProjectFile('ios/PatientServices/PatientServices.entitlements');

  expect(entitlements.match(/(?<=<key>)[^<]+/g).toSorted()).toEqual([
    'aps-environment',
    'com.apple.developer.healthkit',
  ]);
});

test.each([
  ['NSAllowsArbitraryLoads', false],
  ['NSAllowsLocalNetworking', false],
  ['RCTAsyncStorageExcludeFromBackup', true],
])('iOS sets %s to %s', (key, value) => {
  expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<${value}/>`));
});
