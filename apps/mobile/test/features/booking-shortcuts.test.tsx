import { routes } from '@portal/contract/route-table';
import { bookSlot, cancelAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildConfirmStepUrl } from '../support/booking';
import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, doctor, firstSlot;
beforeEach(async () => {
  user = await createSignedInUser(server);
  doctor = await createDoctor(server);
  firstSlot = await createSlot(server, user, { doctor, startsAt: '2038-03-15T10:00:00+03:00' });
  await createSlot(server, user, { doctor, startsAt: '2038-03-15T11:00:00+03:00' });
  await publishVisit(server, await createLinkedPatient(server, user), {
    doctorCode: doctor.code,
    date: '2025-12-17',
  });
});

describe('the doctor step', () => {
  let device;
  beforeEach(async () => {
    await createDoctor(server, { unitCode: doctor.unitCode, name: 'Ada Acar' });
    const { unit } = await getDirectoryEntry(user, doctor);
    device = await renderPortal({
      user,
      initialUrl: `/book/doctor?kind=inPerson&unitId=${unit.id}`,
    });
  });

  test("shows a doctor's languages and the last visit", async () => {
    expect(
      await screen.findByRole('button', { name: new RegExp(`${doctor.name}.*Turkish`) }),
    ).toHaveTextContent(/Turkish, English.*Your last visit: 17 December 2025/);
  });

  test('lists a doctor without free times last', async () => {
    const rows = await screen.findAllByRole('button', { name: /Turkish/ });

    expect(rows.at(-1)).toHaveTextContent(/Ada Acar/);
  });

  test('opens Confirm from a free time', async () => {
    await pressButton(`Mon 15 Mar 2038, 11:00: Dr. ${doctor.name}`);

    await screen.findByRole('button', { name: 'Confirm booking' });
    expect(screen.getByText('Monday, 11:00')).toBeOnTheScreen();
  });

  test('sends no request per doctor', async () => {
    await screen.findByText('No free times');

    expect(device.network.requests).not.toContainEqual(expect.stringContaining(firstSlot.doctorId));
  });
});

describe('Book again', () => {
  async function bookEarliestSlotAgain() {
    await pressButton(/Book again/);
    await pressButton(/^Earliest available/);
    await pressButton('Confirm booking');
    await screen.findByText('Appointment booked');
  }

  test.each([
    ['Book', () => pressButton('Book')],
    ['the Appointments tab', () => pressTab('Appointments')],
  ])('takes 4 taps from Home through %s', async (_entryPoint, pressEntryPoint) => {
    await renderPortal({ user });
    const pressSpy = jest.spyOn(fireEvent, 'press').mockClear();

    await pressEntryPoint();
    await bookEarliestSlotAgain();

    expect(pressSpy).toHaveBeenCalledTimes(4);
  });

  test("on a visit books the visit's doctor", async () => {
    const [visit] = await listVisits(user);
    await renderPortal({ user, initialUrl: `/visits/${visit.id}` });

    await bookEarliestSlotAgain();

    expect(screen.getByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
  });

  test('on the Past tab ends under Upcoming', async () => {
    await cancelAppointment(user, await bookSlot(user, firstSlot));
    await renderPortal({ user, initialUrl: '/appointments' });
    await pressControl('tab', 'Past');
    await screen.findByText('Cancelled');
    await bookEarliestSlotAgain();

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
  });
});

describe('a typed reason', () => {
  const REASON = 'Cough & fever, 50% worse?';

  let device;
  beforeEach(async () => {
    device = await renderPortal({ user, initialUrl: buildConfirmStepUrl(firstSlot) });
    await enterText('Reason for the visit', REASON);
  });

  test('reaches the back office', async () => {
    await pressButton('Confirm booking');
    await screen.findByText('Appointment booked');

    const { items } = await user.api.callRoute(routes.listAppointments, {
      params: { profileId: user.profileId },
      query: {},
    });
    const appointment = await server.backOffice.callRoute(routes.getAppointmentAsBackOffice, {
      params: { appointmentId: items[0].id },
    });
    expect(appointment.reason).toBe(REASON);
    expect(device.dialogs.confirmAction).not.toHaveBeenCalled();
  });

  test('is kept when the slot is taken', async () => {
    await bookSlot(await createSignedInUser(server), firstSlot);

    await pressButton('Confirm booking');
    await pressButton('11:00');

    expect(await screen.findByLabelText('Reason for the visit')).toHaveDisplayValue(REASON);
  });

  test('is not discarded without a question', async () => {
    device.dialogs.confirmAction.mockResolvedValue(false);

    await pressButton('Close');

    expect(device.dialogs.confirmAction).toHaveBeenCalled();
    expect(screen.getByLabelText('Reason for the visit')).toHaveDisplayValue(REASON);
  });
});
