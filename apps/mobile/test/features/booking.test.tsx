import {
  bookSlot,
  cancelAppointment,
  createAppointment,
  createSlot,
  getAppointment,
} from '@portal/test-support/appointments';
import {
  createDoctor,
  createHospital,
  createUniqueCode,
  createUnit,
} from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { chooseSlot } from '../support/booking';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openConfirmStep() {
  const slot = await createSlot(server, user, {
    doctor: await createDoctor(server, { videoEnabled: false }),
  });
  const device = await renderPortal({ user, initialUrl: `/directory/doctors/${slot.doctorId}` });

  await pressButton('Book');
  await pressButton(/^Earliest available/);
  await screen.findByRole('button', { name: 'Confirm booking', disabled: false });
  return { slot, device };
}

async function openRescheduleConfirmStep(device = createFakeDevice()) {
  const doctor = await createDoctor(server);
  const appointment = await createAppointment(server, user, {
    doctor,
    startsAt: '2038-03-15T10:00:00+03:00',
  });
  const newSlot = await createSlot(server, user, { doctor, startsAt: '2038-03-16T10:00:00+03:00' });
  await renderPortal({ user, device, initialUrl: `/appointments/${appointment.id}` });

  await pressButton('Reschedule');
  await chooseSlot(newSlot);
  await screen.findByRole('button', { name: 'Confirm new time', disabled: false });
  return { appointment, doctor, newSlot };
}

test('names the doctor before confirmation when the user chose any doctor', async () => {
  // The name sorts before the hospitals of other tests, so the virtualized list renders it.
  const hospital = await createHospital(server, { name: `Ada ${createUniqueCode()}` });
  const unit = await createUnit(server, { hospitalCode: hospital.code });
  const doctor = await createDoctor(server, { unitCode: unit.code });
  const slot = await createSlot(server, user, { doctor });

  await renderPortal({ user, initialUrl: '/book/kind' });
  await pressButton(/^In person/);
  await pressButton(new RegExp(hospital.name));
  await pressButton(unit.name);
  await pressButton(/^Any doctor/);
  await chooseSlot(slot);

  await screen.findByRole('button', { name: 'Confirm booking' });
  expect(screen.getByRole('progressbar', { name: 'Step 7 of 7' })).toBeOnTheScreen();
  expect(screen.getByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
});

test('keeps the answer after going back', async () => {
  await renderPortal({ user, initialUrl: '/book/kind' });
  await pressButton(/^Video call/);
  await screen.findByText('Which unit?');

  await act(async () => router.back());

  expect(await screen.findByRole('button', { name: /^Video call/ })).toBeSelected();
});

test('returns to the slot list when the slot was taken meanwhile', async () => {
  const { slot } = await openConfirmStep();
  await bookSlot(await createSignedInUser(server), slot);

  await pressButton('Confirm booking');

  expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  expect(screen.getByText('What time?')).toBeOnTheScreen();
});

test('a double tap sends one booking request', async () => {
  const { device } = await openConfirmStep();
  device.network.injectFault({
    method: 'POST',
    pathPattern: /appointments$/,
    stage: 'requestLost',
    isPending: true,
  });
  const button = screen.getByRole('button', { name: 'Confirm booking' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(device.network.requests.filter((request) => request.startsWith('POST'))).toHaveLength(1);
});

test('says "You\'re offline" when confirming without a connection', async () => {
  const { device } = await openConfirmStep();
  await setConnected(device, false);

  await pressButton('Confirm booking');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('reschedules an appointment', async () => {
  const { appointment, newSlot } = await openRescheduleConfirmStep();

  await pressButton('Confirm new time');
  await screen.findByText('Appointment booked');

  expect(await getAppointment(user, appointment)).toMatchObject({ slotId: newSlot.id });
});

test('returns to the slot list when the new slot is taken during rescheduling', async () => {
  const { newSlot } = await openRescheduleConfirmStep();
  await bookSlot(await createSignedInUser(server), newSlot);

  await pressButton('Confirm new time');

  expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  expect(screen.getByText('What time?')).toBeOnTheScreen();
});

test('moves the same appointment to another slot after the first choice is taken', async () => {
  const { appointment, doctor, newSlot } = await openRescheduleConfirmStep();
  const laterSlot = await createSlot(server, user, {
    doctor,
    startsAt: '2038-03-16T11:00:00+03:00',
  });
  await bookSlot(await createSignedInUser(server), newSlot);
  await pressButton('Confirm new time');
  await screen.findByText('Slot no longer available');

  await pressButton('11:00');
  await pressButton('Confirm new time');
  await screen.findByText('Appointment booked');

  expect(await getAppointment(user, appointment)).toMatchObject({ slotId: laterSlot.id });
});

test('confirms the new time when the refetch after rescheduling fails', async () => {
  const device = createFakeDevice();
  // A live event that arrives after the response would mark that response as outdated.
  device.network.openWebSocket = () => ({ close: () => {} });
  const fetchSpy = jest.spyOn(device.network, 'fetch');
  await openRescheduleConfirmStep(device);
  fetchSpy.mockImplementation((url, init) =>
    init.method === 'GET'
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(url, init),
  );

  await pressButton('Confirm new time');
  await screen.findByText('Appointment booked');

  expect(screen.getByText(/16 March 2038/)).toBeOnTheScreen();
});

test('replaces the confirmation when the appointment is cancelled', async () => {
  const appointment = await createAppointment(server, user);
  await renderPortal({ user, initialUrl: `/appointments/${appointment.id}/confirmation` });
  await screen.findByText('Appointment booked');

  await cancelAppointment(user, appointment);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('lists the doctors of a video unit whose name has URL punctuation', async () => {
  const unit = await createUnit(server, { name: `A&E / ENT (50%) + #${createUniqueCode()}?` });
  const doctor = await createDoctor(server, { unitCode: unit.code, videoEnabled: true });
  await renderPortal({ user, initialUrl: '/book/unit?kind=video' });

  await pressButton(unit.name);

  expect(await screen.findByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
});

test('Close returns from the last step to the screen that started the booking', async () => {
  await openConfirmStep();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});
