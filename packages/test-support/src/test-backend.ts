import { createApiClient, type ApiClient } from '@portal/contract/api-client';

// Longer than the app's timeout, because test files share the processor.
const FIXTURE_TIMEOUT_MS = 60_000;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** A running server, as the fixtures of the server, phone and browser tests see it. */
export interface TestBackend {
  url: string;
  backOffice: ApiClient;
  clock: { now: () => Date };
  /** Returns the mail sent to `address`, oldest first. */
  listMail: (address: string) => Promise<ReceivedMail[]>;
  /** Skips the emailed code. A production process has no such function. */
  registerUser?: (contact: {
    phone: string;
    email: string;
    language?: string;
  }) => Promise<{ userId: string; token: string }>;
}

export function createTestClient(url: string, token?: string): ApiClient {
  return createApiClient({ baseUrl: url, token, timeoutMs: FIXTURE_TIMEOUT_MS });
}
