import type { ExpoConfig } from 'expo/config';

// The development build is made from ../app.config.ts. It opens a project with the same slug and scheme.
const config: ExpoConfig = {
  name: 'Patient Services',
  slug: 'hospital-patient-services',
  scheme: 'patientservices',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
