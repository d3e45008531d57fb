import type { Biometrics } from '../../src/ports/biometrics';

export const previewBiometrics: Biometrics = {
  authenticateUser: ({ promptMessage }) =>
    Promise.resolve(window.confirm(promptMessage) ? 'authenticated' : 'refused'),
};
