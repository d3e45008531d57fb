import { routes } from '@portal/contract/route-table';
import { createSlot } from '@portal/test-support/appointments';
import { createDoctor, createUniqueCode, createUnit } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { chooseSlot } from '../support/booking';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let doctor;
let slot;

beforeEach(async () => {
  const user = await createSignedInUser(server);
  // The name sorts before the units of other tests, so the virtualized list renders it.
  const unit = await createUnit(server, { name: `Allergy ${createUniqueCode()}` });
  doctor = await createDoctor(server, { unitCode: unit.code, videoEnabled: true });
  slot = await createSlot(server, user, { doctor, kind: 'video' });

  await renderPortal({ user });
  await pressButton('Book');
  await pressButton(/^Video call/);
  await pressButton(unit.name);
  await pressButton(new RegExp(`Dr. ${doctor.name}.*Turkish`));
  await chooseSlot(slot);
  await pressButton('Confirm booking');
  await screen.findByText('Appointment booked');
});

test('a booked video appointment shows under Upcoming', async () => {
  await pressButton('Done');

  expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
  expect(await screen.findByRole('button', { name: new RegExp(doctor.name) })).toHaveTextContent(
    /Video call.*Booked/,
  );
});

test('a booked video slot is not offered to another user', async () => {
  const otherUser = await createSignedInUser(server);

  const response = await otherUser.api.callRoute(routes.findEarliestSlot, {
    query: { doctorId: slot.doctorId, kind: 'video' },
  });

  expect(response.slot).toBeNull();
});
