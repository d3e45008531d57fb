import { routes } from '@portal/contract/route-table';
import { expect, onTestFinished, test } from 'vitest';
import { startUpgradedServer } from '../../support/upgraded-server.ts';

// In the fixture, the same doctor's previous appointment of 2027-01-08 has an attendance report.
const NO_SHOW_APPOINTMENT_ID = 'b7fdca50-d326-473d-8541-ed0cb7c06940';

test.each([
  ['keeps a no-show when the hospital reported that day', '', 'noShow'],
  ['corrects a no-show without evidence', 'delete from public.attendance_records', 'completed'],
])('the upgrade %s', async (_case, setupSql, expectedStatus) => {
  const server = await startUpgradedServer({ setupSql });
  onTestFinished(server.stop);

  const appointment = await server.backOffice.callRoute(routes.getAppointmentAsBackOffice, {
    params: { appointmentId: NO_SHOW_APPOINTMENT_ID },
  });

  expect(appointment).toMatchObject({
    status: expectedStatus,
    isAttendanceUnconfirmed: expectedStatus === 'completed',
  });
});
