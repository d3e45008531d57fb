import type { NewRelative, Profile } from '@portal/contract/family';
import type { PatientImport } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import { linkPatient } from './patients.ts';
import type { TestBackend } from './test-backend.ts';
import {
  createEmailAddress,
  createIdentityNumber,
  createSignedInUser,
  receiveCode,
  type TestProfile,
} from './users.ts';

/** Adds an adult, and returns the code and the link of the consent email with the profile. */
export async function createPendingRelative(
  server: TestBackend,
  { api, token }: TestProfile,
  overrides: Partial<NewRelative> = {},
) {
  const body = {
    relation: 'parent' as const,
    name: 'Mehmet Test',
    birthDate: '1950-02-20',
    identityType: 'nationalId' as const,
    identityNumber: createIdentityNumber(),
    email: createEmailAddress(),
    ...overrides,
  };

  const { result, verificationCode } = await receiveCode(server, body.email, () =>
    api.callRoute(routes.addRelative, { body }),
  );
  const mail = (await server.listMail(body.email)).at(-1)!;
  const revocationUrl = /http\S+$/m.exec(mail.text)![0];

  return { ...body, api, token, profileId: result.id, verificationCode, revocationUrl };
}

export function confirmConsent(
  { api, profileId }: TestProfile,
  verificationCode: string,
): Promise<Profile> {
  return api.callRoute(routes.confirmConsent, {
    params: { profileId },
    body: { verificationCode },
  });
}

/** Resends the code, corrects the address or renews the link, and returns the code. */
export async function requestConsentCode(
  server: TestBackend,
  { api, profileId }: TestProfile,
  email: string,
): Promise<string> {
  const { verificationCode } = await receiveCode(server, email, () =>
    api.callRoute(routes.requestConsent, { params: { profileId }, body: { email } }),
  );
  return verificationCode;
}

/** Adds an adult whose consent is active. */
export async function createRelative(
  server: TestBackend,
  user: TestProfile,
  overrides: Partial<NewRelative> = {},
) {
  const relative = await createPendingRelative(server, user, overrides);
  await confirmConsent(relative, relative.verificationCode);

  return relative;
}

/** Adds a minor by guardian declaration. */
export async function createChild(
  server: TestBackend,
  { api, token }: TestProfile,
  overrides: Partial<NewRelative> = {},
) {
  const body = {
    relation: 'child' as const,
    name: 'Ece Test',
    birthDate: `${server.clock.now().getUTCFullYear() - 8}-05-10`,
    identityType: 'nationalId' as const,
    identityNumber: createIdentityNumber(),
    guardianDeclaration: true,
    ...overrides,
  };

  const { id } = await api.callRoute(routes.addRelative, { body });
  return { ...body, api, token, profileId: id };
}

export function revokeRelative({ api, profileId }: TestProfile): Promise<void> {
  return api.callRoute(routes.revokeConsent, { params: { profileId } });
}

export async function findProfile({ api, profileId }: TestProfile): Promise<Profile | undefined> {
  const { items } = await api.callRoute(routes.listProfiles, {});
  return items.find(({ id }) => id === profileId);
}

/** Creates another account that reads the records of `patient`, an adult, as those of a relative. */
export async function createCaregiver(server: TestBackend, patient: PatientImport) {
  const { name, birthDate, identityNumber } = patient;
  const user = await createSignedInUser(server);
  const relative = await createRelative(server, user, {
    name,
    birthDate,
    identityNumber,
    relation: 'other',
  });
  await linkPatient(server, relative, patient);

  return { ...relative, user };
}
