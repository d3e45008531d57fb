import type { PersonalDetails } from '@portal/contract/account';
import { createApiClient } from '@portal/contract/api-client';
import { getCalendarDate } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { createSession, deleteSession, requireSessionById } from '../../src/access/sessions.ts';
import { requireRecord } from '../../src/http/require-record.ts';
import { findSelfProfile } from '../../src/profiles/profile-repository.ts';
import { findUserByPhone, insertUserIfAbsent } from '../../src/profiles/user-repository.ts';
import type { RunningServer } from '../../src/start-server.ts';
import { getToday } from '../../src/time/hospital-time.ts';
import type { SeedContext } from './seed-context.ts';

export const DEMO_PHONE = '+905550000001';
export const DEMO_EMAIL = 'demo@hospital.example';
export const DEMO_DETAILS: PersonalDetails = {
  name: 'Deniz Örnek',
  birthDate: '1979-04-12',
  sex: 'female',
  identityType: 'nationalId',
  identityNumber: '10000000001',
};

/** Creates the demo account if it is missing, and calls `action` with a temporary session for it. */
export async function runAsDemoUser(
  server: RunningServer,
  action: (context: SeedContext) => Promise<void>,
): Promise<void> {
  const { database, clock, configuration } = server.dependencies;

  await insertUserIfAbsent(database, {
    phone: DEMO_PHONE,
    email: DEMO_EMAIL,
    language: 'en',
    createdAt: clock.now().toISOString(),
  });
  const user = requireRecord(await findUserByPhone(database, DEMO_PHONE), 'The demo account');

  // Signing in over HTTP would use up the hourly codes of DEMO_PHONE.
  const token = await createSession(server.dependencies, user.id);
  const { sessionId } = server.dependencies.sessionTokens.readClaims(token);
  const session = await requireSessionById(server.dependencies, sessionId);
  const api = createApiClient({ baseUrl: server.url, token });

  try {
    if (!user.sex) await api.callRoute(routes.savePersonalDetails, { body: DEMO_DETAILS });
    const profile = requireRecord(await findSelfProfile(database, user.id), 'The demo profile');

    await action({
      server,
      backOffice: createApiClient({
        baseUrl: server.url,
        token: configuration.BACK_OFFICE_API_KEY,
      }),
      demoUser: { api, token, userId: user.id, profileId: profile.id },
      today: getToday(server.dependencies),
      firstSeedDate: getCalendarDate(user.createdAt),
    });
  } finally {
    await deleteSession(database, session);
  }
}
