declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_APP_STORE_URL?: string;
    EXPO_PUBLIC_MAP_STYLE_URL?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
  }
}
