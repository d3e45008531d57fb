import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getConfig, modifyConfigAsync } from 'expo/config';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readAndroidModuleFiles } from './autolinked-modules.ts';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'app.config.ts',
  'assets',
  'locales',
  'plugins',
];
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
  // "Save Image" in Quick Look and in the share sheet requires it.
  'NSPhotoLibraryAddUsageDescription',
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

function listPermissionElements(manifest: string) {
  return manifest.match(/<uses-permission\s[^>]+>/g) ?? [];
}

function getPermissionName(element: string) {
  return element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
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

test('the Android app and its modules request exactly the expected permissions', async () => {
  const moduleManifests = await readAndroidModuleFiles('src/main/AndroidManifest.xml');
  const elements = [androidManifest, ...moduleManifests].flatMap(listPermissionElements);
  const removals = elements.filter((element) => element.includes('tools:node="remove"'));

  const permissions = new Set(elements.map(getPermissionName)).difference(
    new Set(removals.map(getPermissionName)),
  );

  expect([...permissions].toSorted()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CAMERA',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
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

test('Android declares a foreground service for the camera and the microphone', () => {
  expect(androidManifest).toContain('android:foregroundServiceType="camera|microphone"');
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
  ['ITSAppUsesNonExemptEncryption', false],
  ['NSAllowsArbitraryLoads', false],
  ['NSAllowsLocalNetworking', false],
  ['RCTAsyncStorageExcludeFromBackup', true],
])('iOS sets %s to %s', (key, value) => {
  expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<${value}/>`));
});

test('iOS may query the tel scheme', () => {
  expect(infoPlist).toMatch(/LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</);
});

test.each([
  'NSPrivacyAccessedAPICategoryDiskSpace',
  'NSPrivacyAccessedAPICategoryFileTimestamp',
  'NSPrivacyAccessedAPICategorySystemBootTime',
  'NSPrivacyAccessedAPICategoryUserDefaults',
  'NSPrivacyCollectedDataTypeHealth',
])('the iOS privacy manifest declares %s', async (value) => {
  const privacyManifest = await readProjectFile('ios/PatientServices/PrivacyInfo.xcprivacy');

  expect(privacyManifest).toContain(`<string>${value}</string>`);
});

test('the project id that `eas init` saves is read without an environment variable', async () => {
  await modifyConfigAsync(projectDirectory, { extra: { eas: { projectId: 'project-1' } } });

  expect(getConfig(projectDirectory).exp.extra.eas.projectId).toBe('project-1');
});
