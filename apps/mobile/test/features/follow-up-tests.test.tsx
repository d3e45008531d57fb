import { createCaregiver } from '@portal/test-support/family';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  createLabTest,
  orderFollowUpTests,
} from '@portal/test-support/home-care';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { fireEvent, screen } from '@testing-library/react-native';
import { chooseSchedule } from '../support/home-care';
import { enterText, pressButton, waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const PAY_LABEL = /^Pay ₺360\.00$/;

let user, caregiver, followUp;

beforeEach(async () => {
  user = await createSignedInUser(server, { name: 'Kemal Örnek' });
  const patient = await createLinkedPatient(server, user);
  caregiver = await createCaregiver(server, patient);

  const { code } = await createLabTest(server, { price: '360.00', preparation: 'Do not eat.' });
  await publishFollowUp(server, await publishVisit(server, patient), {
    description: 'HbA1c check',
    dueDate: getHospitalDateTime(server.clock.now()).date,
    testCodes: [code],
  });
  [followUp] = await listPlannedFollowUps(user);

  const earlierRequest = await createHomeCareRequest(server, caregiver, {
    address: 'Bahar Sokak 9',
  });
  await cancelHomeCareRequest(caregiver, earlierRequest);
});

test('a caregiver goes from Home to paid in at most five taps, with another day and time', async () => {
  await renderPortal({ user: caregiver.user });
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Order: HbA1c check');
  await pressButton('Change: Preferred time');
  await chooseSchedule();
  await pressButton(PAY_LABEL);
  await screen.findByText('Paid');

  expect(pressSpy).toHaveBeenCalledTimes(5);
  expect(await listPlannedFollowUps(user)).toMatchObject([{ request: { status: 'submitted' } }]);
});

test('shows the preparation and the last address before payment', async () => {
  await renderPortal({ user: caregiver.user });

  await pressButton('Order: HbA1c check');

  expect(await screen.findByText('Do not eat.')).toBeOnTheScreen();
  expect(await screen.findByText('Bahar Sokak 9')).toBeOnTheScreen();
});

test('a first order takes an address and a contact number', async () => {
  await renderPortal({ user, initialUrl: '/visits' });
  await pressButton('Have these tests at home');
  await pressButton(PAY_LABEL);
  await screen.findByRole('alert', { name: 'Enter the address for the visit.' });

  await enterText('Address', 'Yeni Sokak 1');
  await enterText(/^Contact number/, '0532 123 45 67');
  await pressButton(PAY_LABEL);

  expect(await screen.findByText('+905321234567')).toBeOnTheScreen();
});

test("Home replaces Order with another account's order as soon as it is made", async () => {
  const device = await renderPortal({ user: caregiver.user });
  await screen.findByRole('button', { name: 'Order: HbA1c check' });
  await waitForLiveConnection(device);

  await orderFollowUpTests(server, user, followUp);

  expect(await screen.findByText(/Ordered by Kemal Örnek/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order: HbA1c check' })).toBeNull();
});

test('Pay is refused when another account has ordered meanwhile', async () => {
  await renderPortal({ user: caregiver.user });
  await pressButton('Order: HbA1c check');
  await screen.findByRole('button', { name: PAY_LABEL });
  await orderFollowUpTests(server, user, followUp);

  await pressButton(PAY_LABEL);

  expect(await screen.findByRole('alert', { name: /already been ordered/ })).toBeOnTheScreen();
});
