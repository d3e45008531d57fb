import { randomBytes } from 'node:crypto';
import type { Appointment } from '@portal/contract/appointments';
import type { DeviceToken, InboxItem } from '@portal/contract/notifications';
import { routes } from '@portal/contract/route-table';
import { cancelAppointmentAsBackOffice, createAppointment } from './appointments.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

export async function listInboxItems(user: Pick<TestProfile, 'api'>): Promise<InboxItem[]> {
  const { items } = await user.api.callRoute(routes.listNotifications, { query: {} });
  return items;
}

/** Binds a new device token to the session of `user`. */
export async function registerDevice(user: Pick<TestProfile, 'api'>): Promise<DeviceToken> {
  const device = { platform: 'ios' as const, token: randomBytes(32).toString('hex') };
  await user.api.callRoute(routes.saveDeviceToken, { body: device });
  return device;
}

/** Books an appointment and cancels it as the hospital, which creates one notification. */
export async function createHospitalCancellation(
  server: TestBackend,
  profile: TestProfile,
  reason = 'The doctor is ill',
): Promise<Appointment> {
  const appointment = await createAppointment(server, profile);
  await cancelAppointmentAsBackOffice(server, appointment, { reason });
  return appointment;
}
