import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createSlot } from '@portal/test-support/appointments';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { beforeAll, expect, test } from 'vitest';
import { listAllFeedEvents } from '../../support/feed-events.ts';
import { getTestServer } from '../../support/test-server.ts';

const REASON = 'Chest pain on stairs';

const server = await getTestServer();

let appointment;
beforeAll(async () => {
  const user = await createSignedInUser(server);
  const slot = await createSlot(server, user, { kind: 'video', startsInMinutes: 60 });

  appointment = await user.api.callRoute(routes.bookSlot, {
    params: { profileId: user.profileId },
    body: { id: randomUUID(), slotId: slot.id, reason: REASON },
  });
});

test("the doctor's page gets the reason", async () => {
  const { linkToken, params } = await createClinician(server, appointment);

  const details = await createTestClient(server.url, linkToken).callRoute(routes.getCallDetails, {
    params,
  });

  expect(details.reason).toBe(REASON);
});

test('the event feed does not contain the reason', async () => {
  expect(JSON.stringify(await listAllFeedEvents(server))).not.toContain(REASON);
});
