/** `unavailable`: the phone has no passcode, and therefore no biometrics either. */
export type AuthenticationOutcome = 'authenticated' | 'refused' | 'unavailable';

export interface Biometrics {
  /** Asks for the face or fingerprint, with the device passcode as the fallback. */
  authenticateUser: (prompt: {
    promptMessage: string;
    cancelLabel: string;
  }) => Promise<AuthenticationOutcome>;
}
