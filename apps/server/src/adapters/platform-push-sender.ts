import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Configuration } from '../configuration.ts';
import type { PushSender } from '../ports/push-sender.ts';
import { createFcmPushSender, FCM_TIMEOUT_MS } from './fcm-push-sender.ts';
import { systemClock } from './system-clock.ts';

const FCM_BASE_URL = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

async function readServiceAccount(filePath: string): Promise<z.infer<typeof serviceAccountSchema>> {
  const text = await readFile(filePath, 'utf8');

  try {
    return serviceAccountSchema.parse(JSON.parse(text));
  } catch {
    // The original error can quote the file, which holds a private key.
    throw new Error(
      'FCM_SERVICE_ACCOUNT_FILE: Expected JSON with project_id, client_email and private_key',
    );
  }
}

async function createIosSender(configuration: Configuration): Promise<PushSender | null> {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = configuration;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_BUNDLE_ID) return null;

  const { createApnsPushSender } = await import('./apns-push-sender.ts');
  const providerOptions = {
    token: { key: await readFile(APNS_KEY_FILE), keyId: APNS_KEY_ID, teamId: APNS_TEAM_ID },
    production: configuration.APNS_ENVIRONMENT === 'production',
  };

  return createApnsPushSender(providerOptions, APNS_BUNDLE_ID);
}

async function createAndroidSender(configuration: Configuration): Promise<PushSender | null> {
  if (!configuration.FCM_SERVICE_ACCOUNT_FILE) return null;

  const serviceAccount = await readServiceAccount(configuration.FCM_SERVICE_ACCOUNT_FILE);
  const { JWT } = await import('google-auth-library');
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [FCM_SCOPE],
    transporterOptions: { timeout: FCM_TIMEOUT_MS },
  });

  return createFcmPushSender({
    baseUrl: FCM_BASE_URL,
    projectId: serviceAccount.project_id,
    getAuthorizationHeaders: () => authClient.getRequestHeaders(),
    clock: systemClock,
  });
}

/** Sends through APNs or FCM. A platform's library is loaded only when it is configured. */
export async function createPlatformPushSender(configuration: Configuration): Promise<PushSender> {
  const senderByPlatform = {
    ios: await createIosSender(configuration),
    android: await createAndroidSender(configuration),
  };

  return {
    sendPush: async (device, message) =>
      senderByPlatform[device.platform]?.sendPush(device, message) ?? 'unavailable',
  };
}
