import { routes } from '@portal/contract/route-table';
import {
  confirmConsent,
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
  requestConsentCode,
  revokeRelative,
} from '@portal/test-support/family';
import {
  createEmailAddress,
  createIncorrectCode,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let relative;
beforeEach(async () => {
  user = await createSignedInUser(server);
  relative = await createPendingRelative(server, user);
});

function resendCode() {
  return user.api.callRoute(routes.requestConsent, {
    params: { profileId: relative.profileId },
    body: {},
  });
}

function submitIncorrectCodes(attemptCount: number) {
  const incorrectCode = createIncorrectCode(relative.verificationCode);
  return countOutcomes(
    Array.from({ length: attemptCount }, () => confirmConsent(relative, incorrectCode)),
  );
}

function addRelativeAgain(overrides = {}) {
  const { identityNumber, email } = relative;
  return createPendingRelative(server, user, { identityNumber, email, ...overrides });
}

describe('adding an adult', () => {
  test('creates a pending profile', async () => {
    expect(await findProfile(relative)).toMatchObject({ consentStatus: 'pending' });
  });

  test('names the requester in the email', async () => {
    const [mail] = await server.listMail(relative.email);

    expect(mail.text).toContain(`${user.name} (${user.email})`);
  });

  test("refuses the account's own address in any letter case", async () => {
    await expect(
      createPendingRelative(server, user, { email: user.email.toUpperCase() }),
    ).rejects.toMatchObject({ code: 'relative_email_is_own' });
  });

  test("refuses the account holder's own identity number", async () => {
    await expect(
      createPendingRelative(server, user, { identityNumber: user.identityNumber }),
    ).rejects.toMatchObject({ code: 'duplicate_profile' });
  });

  test('refuses a relative who is already active', async () => {
    await confirmConsent(relative, relative.verificationCode);

    await expect(addRelativeAgain()).rejects.toMatchObject({ code: 'duplicate_profile' });
  });

  test.each([{ name: 'Fatma Test' }, { birthDate: '1952-01-01' }, { email: createEmailAddress() }])(
    "refuses a pending relative's identity number with %j",
    async (overrides) => {
      await expect(addRelativeAgain(overrides)).rejects.toMatchObject({
        code: 'duplicate_profile',
      });
    },
  );

  test("refuses a revoked relative's identity number with another birth date", async () => {
    await revokeRelative(relative);

    await expect(addRelativeAgain({ birthDate: '1952-01-01' })).rejects.toMatchObject({
      code: 'duplicate_profile',
    });
  });

  test('returns the same profile when the request is repeated', async () => {
    expect(await addRelativeAgain()).toMatchObject({ profileId: relative.profileId });
  });

  test('refuses a 21st relative', async () => {
    await Promise.all(Array.from({ length: 19 }, () => createChild(server, user)));

    await expect(createPendingRelative(server, user)).rejects.toMatchObject({
      code: 'listed_relative_limit',
    });
  });
});

describe('the consent code', () => {
  test('activates the link', async () => {
    expect(await confirmConsent(relative, relative.verificationCode)).toMatchObject({
      consentStatus: 'active',
    });
  });

  test.each([
    { event: '10 minutes', applyEvent: () => server.clock.advanceTime({ minutes: 10 }) },
    {
      event: 'its first use',
      applyEvent: () => confirmConsent(relative, relative.verificationCode),
    },
    {
      event: 'a change of address',
      applyEvent: () => requestConsentCode(server, relative, createEmailAddress()),
    },
    {
      event: 'a change of address and back',
      applyEvent: async () => {
        await requestConsentCode(server, relative, createEmailAddress());
        await requestConsentCode(server, relative, relative.email);
      },
    },
    {
      event: 'a revocation and a new request',
      applyEvent: async () => {
        await fetch(relative.revocationUrl, { method: 'POST' });
        await receiveCode(server, relative.email, resendCode);
      },
    },
  ])('is refused after $event', async ({ applyEvent }) => {
    await applyEvent();

    await expect(confirmConsent(relative, relative.verificationCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('is sent at most 5 times an hour to one address', async () => {
    expect(await countOutcomes(Array.from({ length: 6 }, resendCode))).toEqual({
      success: 4,
      too_many_codes: 2,
    });
  });
});

describe('the limit of 3 failed attempts', () => {
  test('holds for concurrent attempts', async () => {
    expect(await submitIncorrectCodes(50)).toEqual({ invalid_code: 3, too_many_attempts: 47 });
  });

  test('is not reset by resending', async () => {
    await submitIncorrectCodes(3);

    const { verificationCode } = await receiveCode(server, relative.email, resendCode);

    await expect(confirmConsent(relative, verificationCode)).rejects.toMatchObject({
      code: 'too_many_attempts',
    });
  });

  test('is not reset by removing the relative and adding them again', async () => {
    await submitIncorrectCodes(3);
    await user.api.callRoute(routes.removeRelative, { params: { profileId: relative.profileId } });

    await expect(
      createRelative(server, user, { identityNumber: relative.identityNumber }),
    ).rejects.toMatchObject({ code: 'too_many_attempts' });
  });

  test('ends after an hour', async () => {
    await submitIncorrectCodes(3);
    await server.clock.advanceTime({ hours: 1 });

    const { verificationCode } = await receiveCode(server, relative.email, resendCode);

    expect(await confirmConsent(relative, verificationCode)).toMatchObject({
      consentStatus: 'active',
    });
  });

  test('does not count a correct code', async () => {
    await confirmConsent(relative, relative.verificationCode);
    await revokeRelative(relative);

    expect(await submitIncorrectCodes(3)).toEqual({ invalid_code: 3 });
  });
});
