import {
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import {
  createClinician,
  openCallSocket,
  requestPatientCredentials,
} from '@portal/test-support/video-calls';
import { onTestFinished } from 'vitest';

/** Sets the clock to `time` (`HH:MM:SS`) on the day of the test appointments. */
export function setClockTime(server, time: string) {
  return server.clock.setTime(`2027-01-11T${time}+03:00`);
}

/** Books a video appointment from 10:00 to 10:20, and sets the clock to 09:55. */
export async function createOpenCall(server, profile?) {
  const user = profile ?? (await createSignedInUser(server));
  const appointment = await createAppointment(server, user, {
    kind: 'video',
    startsAt: '2027-01-11T10:00:00+03:00',
    durationMinutes: 20,
  });
  const clinician = await createClinician(server, appointment);
  await setClockTime(server, '09:55:00');

  function requestCredentials(role) {
    return role === 'patient'
      ? requestPatientCredentials(user, appointment)
      : clinician.requestCredentials();
  }

  async function openSocket(credentials, socketServer = server) {
    const socket = await openCallSocket(socketServer, appointment, credentials);
    onTestFinished(socket.close);
    return socket;
  }

  return {
    user,
    appointment,
    clinician,
    requestCredentials,
    openSocket,
    joinRoom: async (role, socketServer = server) =>
      openSocket(await requestCredentials(role), socketServer),
    cancelAppointment: () => cancelAppointmentAsBackOffice(server, appointment),
  };
}
