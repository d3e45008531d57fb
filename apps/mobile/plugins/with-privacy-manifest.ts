import type { ConfigPlugin } from 'expo/config-plugins';

// What the server stores for an account. The position for the pharmacy list is not stored.
const COLLECTED_DATA_TYPES = [
  'DeviceID', // The push token
  'EmailAddress',
  'Fitness',
  'Health',
  'Name',
  'OtherDataTypes', // The identity number and birth date
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'ProductInteraction', // Quiz results
  'PurchaseHistory',
  'UserID',
];

// Native modules use these APIs, and some, such as HealthKit's, have no manifest of their own.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'], // Checking for space before a write
  FileTimestamp: ['C617.1', '3B52.1'], // The app's own files, and files that the user picks
  SystemBootTime: ['35F9.1'], // Measuring elapsed time
  UserDefaults: ['CA92.1'], // The app's own settings
};

/** Sets the content of the iOS app's PrivacyInfo.xcprivacy. */
const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
});

export default withPrivacyManifest;
