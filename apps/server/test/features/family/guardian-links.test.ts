import {
  createChild,
  createRelative,
  findProfile,
  revokeRelative,
} from '@portal/test-support/family';
import { publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { guardianExpiryJob, guardianNoticeJob } from '../../../src/features/family/family-jobs.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('a declaration activates a link until the 18th birthday', async () => {
  const child = await createChild(server, user, { birthDate: '2015-05-10' });

  expect(await findProfile(child)).toMatchObject({
    consentStatus: 'active',
    guardianUntil: '2033-05-10',
  });
});

test.each([
  { overrides: { guardianDeclaration: false }, code: 'guardian_declaration_required' },
  { overrides: { birthDate: '2009-01-11' }, code: 'guardian_not_allowed' },
  { overrides: { birthDate: '2027-01-12' }, code: 'invalid_birth_date' },
  { overrides: { birthDate: '2025-01-01', relation: 'parent' }, code: 'implausible_relation' },
])('refuses $overrides with $code', async ({ overrides, code }) => {
  await expect(createChild(server, user, overrides)).rejects.toMatchObject({ code });
});

test('a minor cannot be a guardian', async () => {
  const minor = await createSignedInUser(server, { birthDate: '2011-01-01' });

  await expect(createChild(server, minor)).rejects.toMatchObject({ code: 'guardian_not_allowed' });
});

test('a new declaration reopens a profile that the guardian revoked', async () => {
  const child = await createChild(server, user);
  await revokeRelative(child);

  const renewed = await createChild(server, user, { identityNumber: child.identityNumber });

  expect(renewed.profileId).toBe(child.profileId);
});

test.each([
  { remainingDays: 31, birthDate: '2009-02-11', expectedCount: 0 },
  { remainingDays: 30, birthDate: '2009-02-10', expectedCount: 1 },
])(
  'two job runs send $expectedCount notices $remainingDays days before expiry',
  async ({ birthDate, expectedCount }) => {
    const child = await createChild(server, user, { birthDate });

    await server.runJob(guardianNoticeJob);
    await server.runJob(guardianNoticeJob);

    const notifications = await server.database
      .selectFrom('notifications')
      .select('id')
      .where('profileId', '=', child.profileId)
      .where('type', '=', 'guardian-expiry')
      .execute();
    expect(notifications).toHaveLength(expectedCount);
  },
);

describe('at the 18th birthday', () => {
  const BIRTHDAY_START = '2027-01-20T00:00:00+03:00';

  let child;
  beforeEach(async () => {
    child = await createChild(server, user, { birthDate: '2009-01-20' });
    await publishPatient(server, { ...child, email: user.email });
  });

  function renewLinkWithCode() {
    return createRelative(server, user, {
      identityNumber: child.identityNumber,
      birthDate: child.birthDate,
      relation: 'child',
    });
  }

  test('access lasts until midnight in hospital time', async () => {
    await server.clock.setTime('2027-01-19T23:59:59+03:00');

    expect(await listVisits(child)).toEqual([]);
  });

  test('access ends without waiting for the job', async () => {
    await server.clock.setTime(BIRTHDAY_START);

    await expect(listVisits(child)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the link is listed as revoked', async () => {
    await server.clock.setTime(BIRTHDAY_START);

    expect(await findProfile(child)).toMatchObject({
      consentStatus: 'revoked',
      revocationCause: 'adulthood',
    });
  });

  test('the job publishes a live event', async () => {
    const { messages } = await openLiveEventSocket(server, user.token);
    await server.clock.setTime(BIRTHDAY_START);

    await server.runJob(guardianExpiryJob);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'profiles', profileId: child.profileId });
  });

  test('a consent code renews the same profile without an end date', async () => {
    await server.clock.setTime(BIRTHDAY_START);

    await renewLinkWithCode();

    expect(await findProfile(child)).toMatchObject({
      consentStatus: 'active',
      guardianUntil: null,
    });
  });

  test("the guardian's address no longer opens the hospital records", async () => {
    await server.clock.setTime(BIRTHDAY_START);

    await renewLinkWithCode();

    expect(await findProfile(child)).toMatchObject({ isLinked: false });
  });
});
