import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Patient Services',
  slug: 'hospital-patient-services',
  scheme: 'patientservices',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
