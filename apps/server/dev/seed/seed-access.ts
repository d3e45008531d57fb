import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import type { RouteDefinition } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import type { Actor } from '@portal/contract/actor';
import { AccessLog } from '../../src/access/log/access-log.ts';
import { listSubjectIds } from '../../src/access/log/subject-repository.ts';
import { insertSession } from '../../src/access/session-repository.ts';
import { upsertStaffMember } from '../../src/access/staff-session-repository.ts';
import { requireRecord } from '../../src/http/require-record.ts';
import { insertProfile } from '../../src/profiles/profile-repository.ts';
import { findUserByPhone, insertUserIfAbsent } from '../../src/profiles/user-repository.ts';
import { addMilliseconds } from '../../src/time/instants.ts';
import type { SeedContext } from './seed-context.ts';
import { DEMO_DETAILS, DEMO_EMAIL } from './seed-demo-account.ts';
import { DEMO_PATIENT_NUMBER } from './seed-family.ts';

const SPOUSE_PHONE = '+905550000002';

/** Returns the id of an account that follows the demo user. */
async function createSpouse({ server, backOffice }: SeedContext): Promise<string> {
  const { database, clock } = server.dependencies;
  const createdAt = addMilliseconds(clock.now(), -40 * DAY_MS);

  await insertUserIfAbsent(database, {
    phone: SPOUSE_PHONE,
    email: 'emre.ornek@hospital.example',
    language: 'en',
    sex: 'male',
    createdAt,
  });
  const { id } = requireRecord(await findUserByPhone(database, SPOUSE_PHONE), 'The spouse');
  const activeProfile = {
    ownerUserId: id,
    consentStatus: 'active',
    consentAt: createdAt,
    createdAt,
  } as const;

  await insertProfile(database, {
    ...activeProfile,
    relation: 'self',
    name: 'Emre Örnek',
    birthDate: '1977-09-21',
    identityType: 'nationalId',
    identityNumber: '10000000004',
  });

  const { name, birthDate, identityType, identityNumber } = DEMO_DETAILS;
  const profileId = await insertProfile(database, {
    ...activeProfile,
    relation: 'spouse',
    name,
    birthDate,
    identityType,
    identityNumber,
    consentEmail: DEMO_EMAIL,
    confirmedEmail: DEMO_EMAIL,
  });
  await backOffice.callRoute(routes.linkPatient, {
    params: { profileId },
    body: { patientNumber: DEMO_PATIENT_NUMBER },
  });

  return id;
}

/** Gives the demo user a follower, a second phone and a few days of access history. */
export async function seedAccess(context: SeedContext): Promise<void> {
  const { server, demoUser } = context;
  const { database, clock } = server.dependencies;
  if (await findUserByPhone(database, SPOUSE_PHONE)) return;

  const getPastTime = (ageHours: number): Date =>
    new Date(clock.now().getTime() - ageHours * HOUR_MS);
  await insertSession(database, { userId: demoUser.userId, deviceName: 'iPad' }, getPastTime(50));

  const { id: staffId } = await upsertStaffMember(database, {
    issuer: 'sample',
    subject: 'reception',
    name: 'Derya Aydın',
    email: null,
    roleNames: [],
  });
  const receptionist: Actor = { kind: 'staff', staffId };
  const spouse: Actor = { kind: 'account', userId: await createSpouse(context) };

  const pastRequests: { ageHours: number; actor: Actor; route: RouteDefinition }[] = [
    { ageHours: 98.6, actor: receptionist, route: routes.getPatientAsBackOffice },
    { ageHours: 26.4, actor: spouse, route: routes.listLabReports },
    { ageHours: 26.3, actor: spouse, route: routes.listAppointments },
    { ageHours: 1.2, actor: receptionist, route: routes.listAppointmentsAsBackOffice },
  ];
  const subjectIds = await listSubjectIds(database, { profileId: [demoUser.profileId] });

  for (const { ageHours, ...requester } of pastRequests) {
    const pastLog = new AccessLog({ now: () => getPastTime(ageHours) });
    await pastLog.addEntries(database, requester, subjectIds);
  }
}
