import { routes } from '@portal/contract/route-table';
import { createDoctor, createUniqueCode, getDirectoryEntry } from '@portal/test-support/directory';
import { createRelative } from '@portal/test-support/family';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient, linkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';

export const DATE = '2027-01-14';

export function buildInstant(time: string) {
  return `${DATE}T${time}:00+03:00`;
}

export async function createLinkedUser(server) {
  const user = await createSignedInUser(server);
  return { ...user, patient: await createLinkedPatient(server, user) };
}

/** Returns the profile through which a new account, whose holder is `holderName`, follows `patient`. */
export async function createCaregiver(server, patient, holderName = 'Deniz Test') {
  const holder = await createSignedInUser(server, { name: holderName, birthDate: '2005-06-01' });
  const { name, birthDate, identityNumber } = patient;
  const profile = await createRelative(server, holder, { name, birthDate, identityNumber });
  await linkPatient(server, profile, patient);

  return profile;
}

/** Publishes a doctor with a slot on `DATE` between each two neighbours of `times`. */
export async function createSchedule(
  server,
  user,
  { times = ['10:00', '10:30', '11:00', '11:30'], kind = 'inPerson', ...doctorFields } = {},
) {
  const doctor = await createDoctor(server, doctorFields);
  const items = times.slice(1).map((endTime, index) => ({
    doctorCode: doctor.code,
    date: DATE,
    startTime: times[index],
    endTime,
    kind,
  }));
  const publishSlots = () => server.backOffice.callRoute(routes.importSlots, { body: { items } });
  await publishSlots();

  const query = { doctorId: (await getDirectoryEntry(user, doctor)).id, kind, date: DATE };
  const listSlots = async () =>
    (await user.api.callRoute(routes.listAvailableSlots, { query })).items;

  return {
    doctor,
    slots: await listSlots(),
    publishSlots,
    listOfferedTimes: async () => (await listSlots()).map(({ startsAt }) => startsAt.slice(11, 16)),
    /** A row for `user` at the time of the first slot. */
    buildRow: (overrides = {}) => ({
      ...items[0],
      code: createUniqueCode(),
      patientNumber: user.patient?.patientNumber,
      ...overrides,
    }),
  };
}

export async function listInboxTitles(user) {
  return (await listInboxItems(user)).map(({ title }) => title);
}
