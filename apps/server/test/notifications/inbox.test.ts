import { routes } from '@portal/contract/route-table';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createHospitalCancellation, listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createIdentityNumber, createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function getUnreadCount() {
  return (await user.api.callRoute(routes.countUnreadNotifications, {})).unreadCount;
}

test("a relative's item links to the record and names the profile", async () => {
  const relative = await createRelative(server, user);

  const appointment = await createHospitalCancellation(server, relative);

  expect(await listInboxItems(user)).toMatchObject([
    {
      type: 'appointment-cancelled',
      profileId: relative.profileId,
      link: `/appointments/${appointment.id}?profileId=${relative.profileId}`,
      readAt: null,
    },
  ]);
});

test('pages through items of the same time, latest first', async () => {
  for (const reason of ['first', 'second', 'third'])
    await createHospitalCancellation(server, user, reason);

  const firstPage = await user.api.callRoute(routes.listNotifications, { query: { limit: 2 } });
  const secondPage = await user.api.callRoute(routes.listNotifications, {
    query: { limit: 2, cursor: firstPage.nextCursor },
  });

  const reasons = [...firstPage.items, ...secondPage.items].map(({ body }) =>
    body.split(' ').at(-1),
  );
  expect(reasons).toEqual(['third', 'second', 'first']);
});

test('marking a link as read leaves the other items unread', async () => {
  await createHospitalCancellation(server, user);
  await createHospitalCancellation(server, user);
  const [{ link }] = await listInboxItems(user);

  await user.api.callRoute(routes.markNotificationsRead, { body: { link } });

  expect(await getUnreadCount()).toBe(1);
});

test('marks every item as read when link is omitted', async () => {
  await createHospitalCancellation(server, user);
  await createHospitalCancellation(server, user);

  await user.api.callRoute(routes.markNotificationsRead, { body: {} });

  expect(await getUnreadCount()).toBe(0);
});

test("does not list another account's items", async () => {
  await createHospitalCancellation(server, await createSignedInUser(server));

  expect(await listInboxItems(user)).toEqual([]);
});

test('another account cannot mark an item as read', async () => {
  await createHospitalCancellation(server, user);
  const [{ link }] = await listInboxItems(user);
  const otherUser = await createSignedInUser(server);

  await otherUser.api.callRoute(routes.markNotificationsRead, { body: { link } });

  expect(await getUnreadCount()).toBe(1);
});

describe("after a relative's revocation", () => {
  beforeEach(async () => {
    const relative = await createRelative(server, user);
    await createHospitalCancellation(server, relative);
    await revokeRelative(relative);
  });

  test("the list omits the relative's items", async () => {
    expect(await listInboxItems(user)).toEqual([]);
  });

  test("unreadCount omits the relative's items", async () => {
    expect(await getUnreadCount()).toBe(0);
  });
});

test('lists a new result of the linked patient', async () => {
  await publishFacilityDocument(server, await createLinkedPatient(server, user), {
    date: '2027-01-10',
  });

  expect(await listInboxItems(user)).toMatchObject([{ type: 'result-ready' }]);
});

test('hides a result after the profile is unlinked from its patient', async () => {
  await publishFacilityDocument(server, await createLinkedPatient(server, user), {
    date: '2027-01-10',
  });

  await user.api.callRoute(routes.savePersonalDetails, {
    body: { ...user, identityNumber: createIdentityNumber() },
  });

  expect(await listInboxItems(user)).toEqual([]);
});

test("an item follows a change of the account's language", async () => {
  await createHospitalCancellation(server, user);

  await user.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  expect(await listInboxItems(user)).toMatchObject([{ title: 'Hastane randevunuzu iptal etti' }]);
});

test('an item names its time as hospital time', async () => {
  await createHospitalCancellation(server, user);

  const [{ body }] = await listInboxItems(user);
  expect(body).toContain('09:00 (hospital time)');
});
