import type { ApiClient } from '@portal/contract/api-client';
import type { RunningServer } from '../../src/start-server.ts';

interface DemoUser {
  api: ApiClient;
  token: string;
  userId: string;
  profileId: string;
}

/** Every seed function must leave the data unchanged when it runs again. */
export interface SeedContext {
  server: RunningServer;
  backOffice: ApiClient;
  demoUser: DemoUser;
  today: string;
  /** The date of the first seed. History is dated relative to it, so that it stays fixed. */
  firstSeedDate: string;
}
