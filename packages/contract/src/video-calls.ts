import { z } from 'zod';
import { APPOINTMENT_GRACE_MINUTES, type Appointment } from './appointments.ts';
import { MINUTE_MS } from './durations.ts';

export const JOIN_LEAD_MINUTES = 10;

type AppointmentTimes = Pick<Appointment, 'startsAt' | 'endsAt'>;

/** A call can be joined from `opensAt`, inclusive, to `closesAt`, exclusive. */
export function getCallWindow({ startsAt, endsAt }: AppointmentTimes): {
  opensAt: Date;
  closesAt: Date;
} {
  return {
    opensAt: new Date(Date.parse(startsAt) - JOIN_LEAD_MINUTES * MINUTE_MS),
    closesAt: new Date(Date.parse(endsAt) + APPOINTMENT_GRACE_MINUTES * MINUTE_MS),
  };
}

export function getCallWindowState(
  appointment: AppointmentTimes,
  now: Date,
): 'early' | 'open' | 'closed' {
  const { opensAt, closesAt } = getCallWindow(appointment);

  if (now < opensAt) return 'early';
  return now < closesAt ? 'open' : 'closed';
}

const iceConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export const videoCallRoutes = {};
