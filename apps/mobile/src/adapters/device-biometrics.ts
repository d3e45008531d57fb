import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from '../ports/biometrics';

export const deviceBiometrics: Biometrics = {
  authenticateUser: async (prompt) => {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return 'unavailable';

    const { success } = await LocalAuthentication.authenticateAsync({
      ...prompt,
      disableDeviceFallback: false,
    });
    return success ? 'authenticated' : 'refused';
  },
};
