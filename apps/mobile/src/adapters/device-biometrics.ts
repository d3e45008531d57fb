import type { Biometrics } from '../ports/biometrics';

export const deviceBiometrics: Biometrics = {};
