import { routes } from '@portal/contract/route-table';
import { createLabTest, getHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import {
  chooseLabTest,
  enterVisitDetails,
  findTimelineEntry,
  setPaymentMode,
} from '../support/home-care';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
let request;

beforeEach(async () => {
  user = await createSignedInUser(server);
  const firstTest = await createLabTest(server, { price: '320.00' });
  const secondTest = await createLabTest(server, { price: '180.50' });

  await renderPortal({ user, initialUrl: '/home-care' });
  await pressButton(/^Custom test package/);
  await chooseLabTest(firstTest);
  await chooseLabTest(secondTest);
  await pressButton('Continue');
  await enterVisitDetails();
  await pressButton('Save and pay later');
  await screen.findByText('Not paid yet');

  const params = { profileId: user.profileId };
  [request] = (await user.api.callRoute(routes.listHomeCareRequests, { params, query: {} })).items;
  await setPaymentMode(request, 'decline');
  await pressButton(/^Pay ₺500\.50$/);
  await screen.findByText('The payment did not go through');
});

test('a declined request stays in awaitingPayment with a Retry option', async () => {
  expect(await screen.findByRole('button', { name: 'Retry payment' })).toBeOnTheScreen();
  expect(await getHomeCareRequest(user, request)).toMatchObject({ status: 'awaitingPayment' });
});

test('an approved retry submits the request', async () => {
  await setPaymentMode(request, 'approve');

  await pressButton('Retry payment');

  expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
});
