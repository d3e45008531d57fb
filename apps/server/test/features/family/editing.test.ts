import { routes } from '@portal/contract/route-table';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import {
  confirmConsent,
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
  requestConsentCode,
  revokeRelative,
} from '@portal/test-support/family';
import { publishPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIdentityNumber,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const MINOR_DETAILS = { relation: 'child', birthDate: '2015-01-01', guardianDeclaration: true };

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function updateRelative({ api, profileId }, body) {
  return api.callRoute(routes.updateRelative, { params: { profileId }, body });
}

describe('an adult', () => {
  let relative;
  beforeEach(async () => {
    relative = await createRelative(server, user);
    await publishPatient(server, relative);
  });

  test('stays active and linked after a change of name and relation', async () => {
    const changes = { name: 'Mehmet Kaya', relation: 'other' };

    expect(await updateRelative(relative, changes)).toMatchObject({
      ...changes,
      consentStatus: 'active',
      isLinked: true,
    });
  });

  test.each([{ birthDate: '1951-02-20' }, { identityNumber: 'U12345678' }])(
    'must consent again after the change %j',
    async (changes) => {
      expect(await updateRelative(relative, changes)).toMatchObject({
        consentStatus: 'pending',
        isLinked: false,
      });
    },
  );

  test('has the same appointments after consenting again', async () => {
    const appointment = await createAppointment(server, relative);
    const { verificationCode } = await receiveCode(server, relative.email, () =>
      updateRelative(relative, { birthDate: '1951-02-20' }),
    );

    await confirmConsent(relative, verificationCode);

    expect(await getAppointment(relative, appointment)).toMatchObject({ status: 'booked' });
  });

  test.each([
    ['another address', { birthDate: '1951-02-20', email: createEmailAddress() }],
    ['a guardian declaration', MINOR_DETAILS],
  ])('cannot have consent replaced by %s', async (_case, changes) => {
    await expect(updateRelative(relative, changes)).rejects.toMatchObject({
      code: 'own_consent_required',
    });
  });

  test('cannot be edited after revocation', async () => {
    await revokeRelative(relative);

    await expect(updateRelative(relative, { birthDate: '1951-02-20' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("cannot take another listed profile's identity number", async () => {
    const { identityNumber } = await createPendingRelative(server, user);

    await expect(updateRelative(relative, { identityNumber })).rejects.toMatchObject({
      code: 'duplicate_profile',
    });
  });

  test('cannot become a child who is older than the account holder', async () => {
    await expect(updateRelative(relative, { relation: 'child' })).rejects.toMatchObject({
      code: 'implausible_relation',
    });
  });
});

describe('a pending relative', () => {
  test('cannot be activated with the code from before a change of identity', async () => {
    const relative = await createPendingRelative(server, user);

    await updateRelative(relative, { identityNumber: createIdentityNumber() });

    await expect(confirmConsent(relative, relative.verificationCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('can be corrected to a minor', async () => {
    const relative = await createPendingRelative(server, user);

    expect(await updateRelative(relative, MINOR_DETAILS)).toMatchObject({
      consentStatus: 'active',
      consentEmail: null,
    });
  });

  test('keeps its profile at a resend, after taking the identity of a removed one', async () => {
    const { profileId, identityNumber, email } = await createRelative(server, user);
    await user.api.callRoute(routes.removeRelative, { params: { profileId } });
    const relative = await createRelative(server, user, { email });
    await receiveCode(server, email, () => updateRelative(relative, { identityNumber }));

    await requestConsentCode(server, relative, email);

    expect(await findProfile(relative)).toMatchObject({ consentStatus: 'pending' });
  });
});

describe('a child', () => {
  test('needs a new declaration for another birth date', async () => {
    const child = await createChild(server, user);

    await expect(updateRelative(child, { birthDate: '2015-01-01' })).rejects.toMatchObject({
      code: 'guardian_declaration_required',
    });
  });

  test('is followed until the corrected 18th birthday', async () => {
    const child = await createChild(server, user);

    expect(await updateRelative(child, MINOR_DETAILS)).toMatchObject({
      consentStatus: 'active',
      guardianUntil: '2033-01-01',
    });
  });

  test.each([
    { patientBirthDate: '2015-01-01', isLinked: true },
    { patientBirthDate: '2016-01-01', isLinked: false },
  ])(
    'corrected from 2016 to 2015 has isLinked=$isLinked for a patient born on $patientBirthDate',
    async ({ patientBirthDate: birthDate, isLinked }) => {
      const child = await createChild(server, user, { birthDate: '2016-01-01' });
      await publishPatient(server, { ...child, birthDate, email: user.email });

      expect(await updateRelative(child, MINOR_DETAILS)).toMatchObject({ isLinked });
    },
  );

  test('who has turned 18 cannot be made a minor again', async () => {
    const child = await createChild(server, user, { birthDate: '2009-01-20' });
    await server.clock.setTime('2027-01-20T00:00:00+03:00');
    await requestConsentCode(server, child, createEmailAddress());

    await expect(updateRelative(child, MINOR_DETAILS)).rejects.toMatchObject({
      code: 'own_consent_required',
    });
  });
});

test('the self profile cannot be edited as a relative', async () => {
  await expect(updateRelative(user, { relation: 'other' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
