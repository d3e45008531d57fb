import { bookSlot, cancelAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor, createUnit, getDirectoryEntry } from '@portal/test-support/directory';
import { createRelative } from '@portal/test-support/family';
import {
  listAppointments,
  publishAbsence,
  publishAppointment,
} from '@portal/test-support/hospital-appointments';
import { createLinkedPatient, linkPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const FEE_PATTERN = /₺1,500(?!\.)/;

let user, patient, doctor, slot;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  const unit = await createUnit(server, { location: 'Block B', preparation: 'Avoid coffee.' });
  doctor = await createDoctor(server, { unitCode: unit.code, fee: '1500', currency: 'TRY' });
  slot = await createSlot(server, user, { doctor, startsAt: '2038-03-15T10:00:00+03:00' });
});

test("the hospital's appointment opens with its instructions", async () => {
  await publishAppointment(server, patient, { instructions: 'Do not eat.' });
  await renderPortal({ user, initialUrl: '/appointments' });

  await pressButton(/Booked by the hospital/);

  expect(await screen.findByText('Do not eat.')).toBeOnTheScreen();
});

test('the list names the caregiver who booked', async () => {
  const holder = await createSignedInUser(server, { name: 'Deniz Kaya', birthDate: '2005-06-01' });
  const { name, birthDate, identityNumber } = patient;
  const relative = await createRelative(server, holder, { name, birthDate, identityNumber });
  await linkPatient(server, relative, patient);
  await bookSlot(relative, slot);

  await renderPortal({ user, initialUrl: '/appointments' });

  expect(await screen.findByText('Booked by Deniz Kaya')).toBeOnTheScreen();
});

test("an unlinked profile's list offers to connect hospital records", async () => {
  await unlinkPatient(server, user);

  await renderPortal({ user, initialUrl: '/appointments' });

  expect(
    await screen.findByRole('button', { name: /^Connect hospital records/ }),
  ).toBeOnTheScreen();
});

test("a doctor's row has the fee", async () => {
  const { unit } = await getDirectoryEntry(user, doctor);

  await renderPortal({ user, initialUrl: `/book/doctor?kind=inPerson&unitId=${unit.id}` });

  expect(await screen.findByRole('button', { name: FEE_PATTERN })).toBeOnTheScreen();
});

test.each([
  ['Confirm', () => `/book/confirm?kind=inPerson&slotId=${slot.id}`],
  ['the appointment', async () => `/appointments/${(await bookSlot(user, slot)).id}`],
])('%s shows the fee, the preparation and the location', async (_screenName, buildUrl) => {
  await renderPortal({ user, initialUrl: await buildUrl() });

  for (const text of [FEE_PATTERN, 'Avoid coffee.', 'Block B']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("after an absence, the doctor's next free time can be booked from the appointment", async () => {
  const { id } = await bookSlot(user, slot);
  const nextSlot = await createSlot(server, user, {
    doctor,
    startsAt: '2038-03-16T11:00:00+03:00',
  });
  await publishAbsence(server, { doctorCode: doctor.code, startDate: '2038-03-15' });
  await renderPortal({ user, initialUrl: `/appointments/${id}` });

  await pressButton(/^Tue 16 Mar 2038, 11:00/);
  await pressButton('Confirm booking');

  await screen.findByText('Appointment booked');
  expect(await listAppointments(user)).toMatchObject([{ slotId: nextSlot.id }]);
});

test("Book again offers the unit's other doctors when the doctor has left", async () => {
  await cancelAppointment(user, await bookSlot(user, slot));
  await createDoctor(server, { ...doctor, active: false });
  const colleague = await createDoctor(server, { unitCode: doctor.unitCode });
  await renderPortal({ user, initialUrl: '/appointments?period=past' });

  await pressButton(/^Book again/);

  expect(await screen.findByText(`Dr. ${colleague.name}`)).toBeOnTheScreen();
});

test("booking from a visit offers the unit's other doctors when the doctor has left", async () => {
  await publishVisit(server, patient, { doctorCode: doctor.code });
  await createDoctor(server, { ...doctor, active: false });
  const colleague = await createDoctor(server, { unitCode: doctor.unitCode });
  const [visit] = await listVisits(user);
  await renderPortal({ user, initialUrl: `/visits/${visit.id}` });

  await pressButton('Book again');
  await screen.findByText(`Dr. ${doctor.name} is not taking appointments at the moment.`);
  await pressButton('Choose another doctor');

  expect(await screen.findByText(`Dr. ${colleague.name}`)).toBeOnTheScreen();
});
