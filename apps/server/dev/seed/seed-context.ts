import { createHash } from 'node:crypto';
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

/** Returns the same UUID for the same `name`, which makes a repeated create request a no-op. */
export function createSeedId(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
