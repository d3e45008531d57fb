import { randomUUID } from 'node:crypto';
import type { Appointment } from '@portal/contract/appointments';
import type { DoctorImport } from '@portal/contract/directory';
import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { getCallWindowState, JOIN_LEAD_MINUTES } from '@portal/contract/video-calls';
import { Temporal } from 'temporal-polyfill';
import { requireRecord } from '../../src/http/require-record.ts';
import type { RunningServer } from '../../src/start-server.ts';
import { SAMPLE_CLINICIAN_EMAIL } from '../identity-provider/sample-staff.ts';
import type { SeedContext } from '../seed/seed-context.ts';
import { runAsDemoUser } from '../seed/seed-demo-account.ts';
import { isConsoleInUse, startSimulator, type Simulator } from './simulator.ts';

const STEP_INTERVAL_MS = MINUTE_MS;

// The seed publishes no slot for this doctor, so the simulator's slots overlap none.
const ON_CALL_DOCTOR: DoctorImport = {
  code: 'IST-INT-VIDEO',
  unitCode: 'IST-INT',
  name: 'Leyla Erkmen',
  title: 'Dr.',
  biography: 'Leyla Erkmen sees patients by video at short notice. This profile is sample data.',
  languages: ['tr', 'en'],
  videoEnabled: true,
  email: SAMPLE_CLINICIAN_EMAIL,
};

/** Slots lie on a grid of JOIN_LEAD_MINUTES, so the next one can always be joined. Returns its date. */
async function publishNextSlot({ server, backOffice }: SeedContext): Promise<string> {
  const { clock, configuration } = server.dependencies;
  const start = Temporal.Instant.fromEpochMilliseconds(clock.now().getTime())
    .toZonedDateTimeISO(configuration.TIME_ZONE)
    .round({ smallestUnit: 'minute', roundingIncrement: JOIN_LEAD_MINUTES, roundingMode: 'floor' })
    .add({ minutes: JOIN_LEAD_MINUTES });
  const end = start.add({ minutes: JOIN_LEAD_MINUTES });

  const slot = {
    doctorCode: ON_CALL_DOCTOR.code,
    kind: 'video' as const,
    date: start.toPlainDate().toString(),
    startTime: start.toPlainTime().toString({ smallestUnit: 'minute' }),
    endTime: end.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
  await backOffice.callRoute(routes.importDoctors, { body: { items: [ON_CALL_DOCTOR] } });
  await backOffice.callRoute(routes.importSlots, { body: { items: [slot] } });
  return slot.date;
}

async function bookNextSlot(context: SeedContext): Promise<Appointment> {
  const { api, profileId } = context.demoUser;
  const date = await publishNextSlot(context);

  const doctors = await api.callRoute(routes.listDoctors, {
    query: { search: ON_CALL_DOCTOR.name },
  });
  const slots = await api.callRoute(routes.listAvailableSlots, {
    query: { doctorId: doctors.items[0]?.id, kind: 'video', date },
  });
  const slot = requireRecord(slots.items[0], `A slot of doctorCode=${ON_CALL_DOCTOR.code}`);
  const appointment = await api.callRoute(routes.bookSlot, {
    params: { profileId },
    body: { id: randomUUID(), slotId: slot.id },
  });
  if (await isConsoleInUse(context.server.dependencies)) return appointment;

  // Without attendance, every unused call would end as a cancellation in the demo account's inbox.
  await context.backOffice.callRoute(routes.reportAttendance, {
    params: { appointmentId: appointment.id },
  });
  return appointment;
}

/** Returns a video appointment that is open at the next step, and books one if there is none. */
export async function ensureJoinableAppointment(context: SeedContext): Promise<Appointment> {
  const { api, profileId } = context.demoUser;
  const nextStepAt = new Date(context.server.dependencies.clock.now().getTime() + STEP_INTERVAL_MS);

  const { items } = await api.callRoute(routes.listAppointments, {
    params: { profileId },
    query: {},
  });
  const joinableAppointment = items.find(
    (appointment) =>
      appointment.kind === 'video' && getCallWindowState(appointment, nextStepAt) === 'open',
  );
  return joinableAppointment ?? bookNextSlot(context);
}

export function startVideoAppointmentSimulator(server: RunningServer): Simulator {
  let printedAppointmentId: string | undefined;

  return startSimulator(STEP_INTERVAL_MS, () =>
    runAsDemoUser(server, async (context) => {
      const { id: appointmentId } = await ensureJoinableAppointment(context);
      if (appointmentId === printedAppointmentId) return;

      const link = await context.backOffice.callRoute(routes.createCallLink, {
        params: { appointmentId },
      });
      // Over HTTP, a browser grants the camera to localhost only.
      const url = new URL(link.url);
      url.hostname = 'localhost';

      console.log(`Doctor's page for the demo video appointment:\n  ${url.href}\n`);
      printedAppointmentId = appointmentId;
    }),
  );
}
