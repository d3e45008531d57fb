import { addDays } from '@portal/contract/calendar-dates';
import type { Identity } from '@portal/contract/identity';
import { routes } from '@portal/contract/route-table';
import { insertProfile } from '../../src/profiles/profile-repository.ts';
import { updateUser } from '../../src/profiles/user-repository.ts';
import type { SeedContext } from './seed-context.ts';
import { DEMO_DETAILS, DEMO_EMAIL, DEMO_PHONE } from './seed-demo-account.ts';

export const DEMO_PATIENT_NUMBER = 'P-1001';
export const PARENT_PATIENT_NUMBER = 'P-1002';
export const CHILD_PATIENT_NUMBER = 'P-1003';

const CHILD_AGE_DAYS = 3400;
const PARENT_EMAIL = 'demo-parent@hospital.example';
const PARENT: Identity = {
  name: 'Kemal Örnek',
  birthDate: '1948-10-03',
  identityType: 'nationalId',
  identityNumber: '10000000002',
};

async function hasProfile(
  { backOffice }: SeedContext,
  { identityNumber }: Identity,
): Promise<boolean> {
  const { items } = await backOffice.callRoute(routes.searchProfiles, { body: { identityNumber } });
  return items.some(({ accountPhone }) => accountPhone === DEMO_PHONE);
}

export async function seedFamily(context: SeedContext): Promise<void> {
  const { server, backOffice, demoUser, firstSeedDate } = context;
  const { database, clock } = server.dependencies;
  const now = clock.now().toISOString();
  const child: Identity = {
    name: 'Ada Örnek',
    birthDate: addDays(firstSeedDate, -CHILD_AGE_DAYS),
    identityType: 'nationalId',
    identityNumber: '10000000003',
  };

  // The seed reads no mail, so it stores what entering the sign-in and consent codes would store.
  await updateUser(database, demoUser.userId, { confirmedEmail: DEMO_EMAIL });
  if (!(await hasProfile(context, PARENT))) {
    await insertProfile(database, {
      ...PARENT,
      ownerUserId: demoUser.userId,
      relation: 'parent',
      consentStatus: 'active',
      consentEmail: PARENT_EMAIL,
      confirmedEmail: PARENT_EMAIL,
      consentAt: now,
      createdAt: now,
    });
  }

  if (!(await hasProfile(context, child))) {
    await demoUser.api.callRoute(routes.addRelative, {
      body: { ...child, relation: 'child', guardianDeclaration: true },
    });
  }

  const items = [
    { ...DEMO_DETAILS, patientNumber: DEMO_PATIENT_NUMBER, email: DEMO_EMAIL },
    { ...PARENT, patientNumber: PARENT_PATIENT_NUMBER, email: PARENT_EMAIL },
    { ...child, patientNumber: CHILD_PATIENT_NUMBER, email: DEMO_EMAIL },
  ];
  await backOffice.callRoute(routes.importPatients, { body: { items } });
}
