import { routes } from '@portal/contract/route-table';
import {
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
} from '@portal/test-support/family';
import { createLinkedPatient, linkPatient, publishPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIdentityNumber,
  createSession,
  createSignedInUser,
} from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

async function isLinked(profile) {
  return (await findProfile(profile)).isLinked;
}

function pickIdentity({ identityNumber, birthDate }) {
  return { identityNumber, birthDate };
}

test.each([
  {
    role: 'self',
    birthDate: '1970-09-03',
    createProfile: (identity) => createSignedInUser(server, identity),
  },
  {
    role: 'an adult relative',
    birthDate: '1970-09-03',
    createProfile: async (identity) =>
      createRelative(server, await createSignedInUser(server), identity),
  },
  {
    role: 'a child',
    birthDate: '2019-09-03',
    createProfile: async (identity) =>
      createChild(server, await createSignedInUser(server), identity),
  },
])(
  "typing another person's identity as $role shows none of their visits",
  async ({ birthDate, createProfile }) => {
    const patient = await publishPatient(server, { birthDate, email: createEmailAddress() });
    await publishVisit(server, patient);

    const profile = await createProfile(pickIdentity(patient));

    expect(await listVisits(profile)).toEqual([]);
  },
);

describe('the sign-in code', () => {
  test('links a patient who was published before registration', async () => {
    const patient = await publishPatient(server, { email: createEmailAddress() });

    expect(await isLinked(await createSignedInUser(server, patient))).toBe(true);
  });

  test('links a patient who is published later', async () => {
    const user = await createSignedInUser(server);

    await publishPatient(server, { ...user, email: user.email.toUpperCase() });

    expect(await isLinked(user)).toBe(true);
  });

  test.each([{ birthDate: '1985-06-16' }, { identityNumber: 'X1234567' }, { email: null }])(
    'does not link a patient with %o',
    async (difference) => {
      const user = await createSignedInUser(server);

      await publishPatient(server, { ...user, ...difference });

      expect(await isLinked(user)).toBe(false);
    },
  );

  test('does not link an identity that has two patient records', async () => {
    const patient = await publishPatient(server, { email: createEmailAddress() });
    await publishPatient(server, pickIdentity(patient));

    expect(await isLinked(await createSignedInUser(server, patient))).toBe(false);
  });

  test("does not link an adult relative who is held under the account's address", async () => {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);

    await publishPatient(server, { ...relative, email: user.email });

    expect(await isLinked(relative)).toBe(false);
  });
});

describe('an address that the back office gives an account', () => {
  async function createUserWithChangedEmail() {
    const user = { ...(await createSignedInUser(server)), email: createEmailAddress() };
    await server.backOffice.callRoute(routes.changeAccountEmail, {
      body: { phone: user.phone, email: user.email },
    });
    await publishPatient(server, user);
    return user;
  }

  test('links nothing before a code is entered', async () => {
    const { identityNumber } = await createUserWithChangedEmail();

    expect(
      await server.backOffice.callRoute(routes.searchProfiles, { body: { identityNumber } }),
    ).toMatchObject({ items: [{ patientNumber: null }] });
  });

  test('links at the next sign-in', async () => {
    const user = await createUserWithChangedEmail();

    const session = await createSession(server, user);

    expect(await isLinked({ ...user, ...session })).toBe(true);
  });
});

describe('the consent code', () => {
  test('links a patient who was published before consent', async () => {
    const patient = await publishPatient(server, { email: createEmailAddress() });

    const relative = await createRelative(server, await createSignedInUser(server), patient);

    expect(await isLinked(relative)).toBe(true);
  });

  test.each([
    { state: 'entered', createProfile: createRelative, expected: true },
    { state: 'only sent', createProfile: createPendingRelative, expected: false },
  ])(
    'when $state gives isLinked=$expected for a patient published later',
    async ({ createProfile, expected }) => {
      const relative = await createProfile(server, await createSignedInUser(server));

      await publishPatient(server, relative);

      expect(await isLinked(relative)).toBe(expected);
    },
  );
});

describe('a shared address', () => {
  test.each([
    {
      self: 'an adult',
      birthDate: '1985-06-15',
      other: 'an adult',
      otherBirthDate: '2009-01-11',
      expected: false,
    },
    {
      self: 'an adult',
      birthDate: '1985-06-15',
      other: 'a minor',
      otherBirthDate: '2009-01-12',
      expected: true,
    },
    {
      self: 'a minor',
      birthDate: '2011-06-15',
      other: 'an adult',
      otherBirthDate: '1980-01-01',
      expected: false,
    },
  ])(
    'of $self and $other gives isLinked=$expected for the first',
    async ({ birthDate, otherBirthDate, expected }) => {
      const user = await createSignedInUser(server, { birthDate });
      await publishPatient(server, { email: user.email, birthDate: otherBirthDate });

      await publishPatient(server, user);

      expect(await isLinked(user)).toBe(expected);
    },
  );

  test('links a minor to a guardian', async () => {
    const user = await createSignedInUser(server);
    await publishPatient(server, user);
    const patient = await publishPatient(server, { email: user.email, birthDate: '2019-09-03' });

    expect(await isLinked(await createChild(server, user, pickIdentity(patient)))).toBe(true);
  });
});

describe.each([
  { change: { identityNumber: createIdentityNumber() }, field: 'identityNumber', expected: false },
  { change: { birthDate: '1985-06-16' }, field: 'birthDate', expected: false },
  { change: { name: 'Ayşe Nur Test' }, field: 'name', expected: true },
])('a change of $field gives isLinked=$expected', ({ change, expected }) => {
  test('when the user edits the profile', async () => {
    const user = await createSignedInUser(server);
    await createLinkedPatient(server, user);

    await user.api.callRoute(routes.savePersonalDetails, { body: { ...user, ...change } });

    expect(await isLinked(user)).toBe(expected);
  });

  test('when the hospital corrects the patient', async () => {
    const user = await createSignedInUser(server);
    const patient = await createLinkedPatient(server, user);

    await publishPatient(server, { ...patient, ...change });

    expect(await isLinked(user)).toBe(expected);
  });
});

describe("when the hospital changes a patient's address", () => {
  test.each([
    { change: 'a corrected address', email: createEmailAddress() },
    { change: 'a removed address', email: null },
  ])('$change hides the visits from the holder of the old one', async ({ email }) => {
    const user = await createSignedInUser(server);
    const patient = await publishPatient(server, user);
    await publishVisit(server, patient);

    await publishPatient(server, { ...patient, email });

    expect(await listVisits(user)).toEqual([]);
  });

  test('a link that staff confirmed stays', async () => {
    const user = await createSignedInUser(server);
    const patient = await publishPatient(server, user);
    await linkPatient(server, user, patient);

    await publishPatient(server, { ...patient, email: createEmailAddress() });

    expect(await isLinked(user)).toBe(true);
  });
});
