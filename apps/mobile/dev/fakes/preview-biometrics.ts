import type { Biometrics } from '../../src/ports/biometrics';

export const previewBiometrics: Biometrics = {};
