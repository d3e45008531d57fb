import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  createAppointment,
  createSlot,
  createSlots,
} from '@portal/test-support/appointments';
import { createDoctor, createUnit, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { buildConfirmStepUrl } from '../support/booking';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const BOOKING_REQUEST = { method: 'POST', pathPattern: /appointments$/ };
const RESCHEDULING_REQUEST = { method: 'PUT', pathPattern: /slot$/ };
const CANCELLATION_REQUEST = { method: 'POST', pathPattern: /cancellation$/ };

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function openConfirmStep(slot, answers?) {
  return renderPortal({ user, initialUrl: buildConfirmStepUrl(slot, answers) });
}

async function listBookedSlotIds() {
  const { items } = await user.api.callRoute(routes.listAppointments, {
    params: { profileId: user.profileId },
    query: {},
  });
  return items.map(({ slotId }) => slotId);
}

/** Fails `request` and its repetition. Reading the appointment fails until the result is called. */
function interruptConnection({ network }, request, stage) {
  network.injectFault({ ...request, stage });
  network.injectFault({ ...request, stage: 'requestLost' });

  return network.interceptGets(/appointments\/[\w-]+$/, () =>
    Promise.reject(new TypeError('Network request failed')),
  );
}

describe('without a response', () => {
  test('a booking is confirmed without another tap, and exists once', async () => {
    const slot = await createSlot(server, user);
    const device = await openConfirmStep(slot);
    device.network.injectFault({ ...BOOKING_REQUEST, stage: 'responseLost' });

    await pressButton('Confirm booking');

    await screen.findByText('Appointment booked');
    expect(await listBookedSlotIds()).toEqual([slot.id]);
  });

  describe.each([
    ['responseLost', /Appointment booked/],
    ['requestLost', /nothing was changed/],
  ])('after %s and an outage', (stage, expectedText) => {
    test(`a booking is checked, then shows ${expectedText}`, async () => {
      const device = await openConfirmStep(await createSlot(server, user));
      const restoreConnection = interruptConnection(device, BOOKING_REQUEST, stage);

      await pressButton('Confirm booking');
      await screen.findByText('Checking your booking');
      restoreConnection();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    test(`a new time is checked, then shows ${expectedText}`, async () => {
      const doctor = await createDoctor(server);
      const [oldSlot, newSlot] = await createSlots(server, user, { doctor, slotCount: 2 });
      const { id: appointmentId } = await bookSlot(user, oldSlot);
      const device = await openConfirmStep(newSlot, { appointmentId, doctorId: newSlot.doctorId });
      const restoreConnection = interruptConnection(device, RESCHEDULING_REQUEST, stage);

      await pressButton('Confirm new time');
      await screen.findByText('Checking your booking');
      restoreConnection();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
  });

  test('a cancellation is checked, then shows that it did not arrive', async () => {
    const { id } = await createAppointment(server, user);
    const device = await renderPortal({ user, initialUrl: `/appointments/${id}` });
    await screen.findByRole('button', { name: 'Cancel appointment' });
    const restoreConnection = interruptConnection(device, CANCELLATION_REQUEST, 'requestLost');

    await pressButton('Cancel appointment');
    await screen.findByText('Checking your cancellation');
    restoreConnection();

    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});

describe('when another user takes the slot of a user who chose any doctor', () => {
  let otherSlot, offerLabel;

  beforeEach(async () => {
    const { code: unitCode } = await createUnit(server);
    const startsAt = '2038-03-15T10:00:00+03:00';
    const doctor = await createDoctor(server, { unitCode });
    const otherDoctor = await createDoctor(server, { unitCode });
    const slot = await createSlot(server, user, { doctor, startsAt });
    otherSlot = await createSlot(server, user, { doctor: otherDoctor, startsAt });
    offerLabel = `Book with Dr. ${otherDoctor.name}`;

    await openConfirmStep(slot, { unitId: (await getDirectoryEntry(user, doctor)).unit.id });
    await bookSlot(await createSignedInUser(server), slot);
    await pressButton('Confirm booking');
    await screen.findByRole('button', { name: offerLabel });
  });

  test('one tap books the other doctor at that time', async () => {
    await pressButton(offerLabel);

    await screen.findByText('Appointment booked');
    expect(await listBookedSlotIds()).toEqual([otherSlot.id]);
  });

  test('the slot list opens when the other doctor is taken too', async () => {
    await bookSlot(await createSignedInUser(server), otherSlot);

    await pressButton(offerLabel);

    expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  });
});

test.each([
  [90, /cannot be cancelled/],
  [150, /You can reschedule or cancel/],
])('Confirm for a slot in %i minutes says %s', async (startsInMinutes, expectedText) => {
  await openConfirmStep(await createSlot(server, user, { startsInMinutes }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a booking past the limit offers a call to the doctor's hospital", async () => {
  const doctor = await createDoctor(server);
  const [extraSlot, ...slots] = await createSlots(server, user, { doctor, slotCount: 4 });
  const [{ hospital }] = await Promise.all(slots.map((slot) => bookSlot(user, slot)));
  const device = await openConfirmStep(extraSlot);
  await pressButton('Confirm booking');
  await screen.findByText(/Cancel one, or call the hospital/);

  await pressButton('Call the hospital');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(hospital.phone);
});
