import { requestPatientCredentials } from '@portal/test-support/video-calls';
import { expect, test } from 'vitest';
import { runAsDemoUser } from '../../../dev/seed/seed-demo-account.ts';
import { seedDirectory } from '../../../dev/seed/seed-directory.ts';
import { ensureJoinableAppointment } from '../../../dev/simulators/video-appointment-simulator.ts';
import { getTestServer } from '../../support/test-server.ts';
import { setClockTime } from './call-fixtures.ts';

const server = await getTestServer();
await runAsDemoUser(server, seedDirectory);

test.each(['09:00:00', '09:49:30', '23:45:00', '23:59:00'])(
  'gives the demo account a call that it can join at %s',
  async (time) => {
    await setClockTime(server, time);

    await runAsDemoUser(server, async (context) => {
      const appointment = await ensureJoinableAppointment(context);

      expect(await requestPatientCredentials(context.demoUser, appointment)).toHaveProperty(
        'roomToken',
      );
    });
  },
);

test('books no second call while one can be joined', async () => {
  await setClockTime(server, '15:00:00');

  await runAsDemoUser(server, async (context) => {
    const { id } = await ensureJoinableAppointment(context);
    await setClockTime(server, '15:30:00');

    expect(await ensureJoinableAppointment(context)).toMatchObject({ id });
  });
});
