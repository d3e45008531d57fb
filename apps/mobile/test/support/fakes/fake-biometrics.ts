import type { AuthenticationOutcome } from '../../../src/ports/biometrics';

class FakeBiometrics {
  /** The outcome of every prompt. */
  outcome: AuthenticationOutcome = 'authenticated';

  authenticateUser = jest.fn(async () => this.outcome);
}

export function createFakeBiometrics() {
  return new FakeBiometrics();
}
