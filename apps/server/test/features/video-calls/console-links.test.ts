import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { expect, test } from 'vitest';
import { credentialCleanupJob } from '../../../src/features/sign-in/sign-in-jobs.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

async function openLinkFromConsole(startsInMinutes) {
  const staff = await createStaffMember(server, ['clinician']);
  const appointment = await createAppointment(server, await createSignedInUser(server), {
    doctor: await createDoctor(server, { email: staff.email }),
    kind: 'video',
    startsInMinutes,
    durationMinutes: 60,
  });

  return { staff, call: await createClinician({ ...server, backOffice: staff.api }, appointment) };
}

test('a link stops working when its clinician signs out of the console', async () => {
  const { staff, call } = await openLinkFromConsole(5);

  await staff.api.callRoute(routes.deleteStaffSession, {});

  await expect(call.listSharedItems()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a link stops working when its session times out before the call window', async () => {
  const { call } = await openLinkFromConsole(120);

  await server.clock.advanceTime({ minutes: 120 });

  await expect(call.listSharedItems()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a link outlasts the console's idle timeout during the call", async () => {
  const { call } = await openLinkFromConsole(5);

  await server.clock.advanceTime({ minutes: 55 });
  await server.runJob(credentialCleanupJob);

  expect(await call.requestCredentials()).toHaveProperty('roomToken');
});

test('a link stops working when its clinician signs in again after the call, and out', async () => {
  const { staff, call } = await openLinkFromConsole(5);
  await server.clock.advanceTime({ minutes: 55 });
  const { api } = await createStaffMember(server, ['clinician'], staff.email);

  await api.callRoute(routes.deleteStaffSession, {});

  await expect(call.listSharedItems()).rejects.toMatchObject({ code: 'unauthenticated' });
});
