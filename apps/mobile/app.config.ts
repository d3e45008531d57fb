import type { ConfigContext, ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';

const BRAND_COLOR = '#1446A8';
const DARK_HEADER_COLOR = '#14264D';

// A hospital group sets its own values in the build environment. See docs/phone-builds.md.
const {
  APPLICATION_ID = 'com.example.patientservices',
  GOOGLE_SERVICES_FILE,
  EXPO_PUBLIC_PRIVACY_POLICY_URL,
  APP_VARIANT,
} = process.env;

const isDevelopmentBuild = APP_VARIANT === 'development';

// Only a development build may use plain HTTP, to reach `npm run dev` on the local network.
const allowsCleartext = isDevelopmentBuild;

if (process.env.EAS_BUILD && !isDevelopmentBuild) {
  for (const name of ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'] as const) {
    if (!process.env[name]?.startsWith('https://'))
      throw new Error(`A release build needs an https address in ${name}`);
  }
}

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'WAKE_LOCK',
  'health.READ_BLOOD_GLUCOSE',
  'health.READ_BLOOD_PRESSURE',
  'health.READ_BODY_FAT',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE',
  'health.READ_STEPS',
  'health.READ_WEIGHT',
];

// Libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_NOTIFICATION_POLICY',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
];

// Autolinking includes devDependencies. Only dev/ uses expo-camera, which brings in Google ML Kit.
const RELEASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['./plugins/with-excluded-modules.ts', { packageNames: ['expo-camera'] }],
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const appConfig: Partial<ExpoConfig> = {
  name: englishStrings.ios.CFBundleDisplayName,
  scheme: 'patientservices',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './locales/en.json', tr: './locales/tr.json' },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The app uses standard algorithms for a medical purpose. See docs/phone-builds.md.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishStrings.ios,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: allowsCleartext,
      },
      // Keeps the sound of a video call while the patient opens another app.
      UIBackgroundModes: ['audio'],
      RCTAsyncStorageExcludeFromBackup: true,
      // Linking.canOpenURL rejects for a scheme that is not listed.
      LSApplicationQueriesSchemes: ['tel'],
    },
  },

  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/symbol.png',
      monochromeImage: './assets/symbol.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26, usesCleartextTraffic: allowsCleartext } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/symbol.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/symbol.png', backgroundColor: DARK_HEADER_COLOR },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['@kingstinct/react-native-healthkit', { background: false }],
    'expo-image-picker',
    'expo-local-authentication',
    'expo-secure-store',
    EXPO_PUBLIC_PRIVACY_POLICY_URL
      ? ['./plugins/with-privacy-policy-activity.ts', { url: EXPO_PUBLIC_PRIVACY_POLICY_URL }]
      : 'react-native-health-connect',
    '@config-plugins/react-native-webrtc',
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['camera', 'microphone'] } } },
    ],
    '@maplibre/maplibre-react-native',
    './plugins/with-privacy-manifest.ts',
    ...(isDevelopmentBuild ? [] : RELEASE_PLUGINS),
  ],
};

/** `config` is app.json, in which `eas init` saves the project's id and owner. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, ...appConfig };
}
