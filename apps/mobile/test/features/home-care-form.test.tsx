import { routes } from '@portal/contract/route-table';
import { createRelative } from '@portal/test-support/family';
import {
  createHomeCareRequest,
  createHomeCareService,
  createLabPackage,
  createLabTest,
  quoteHomeCareRequest,
} from '@portal/test-support/home-care';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeDevice } from '../support/fake-device';
import {
  chooseLabTest,
  enterVisitDetails,
  findTimelineEntry,
  loseResponses,
} from '../support/home-care';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function openHomeCare() {
  return renderPortal({ user, initialUrl: '/home-care' });
}

async function listRequests({ api, profileId }) {
  const page = await api.callRoute(routes.listHomeCareRequests, {
    params: { profileId },
    query: {},
  });
  return page.items;
}

async function openAddressStep(openedDevice?) {
  const labTest = await createLabTest(server);
  const device = openedDevice ?? (await openHomeCare());

  await pressButton(/Choose the tests you need/);
  await chooseLabTest(labTest);
  await pressButton('Continue');
  await screen.findByText('Where should we come?');
  return { labTest, device };
}

async function orderItem({ name }) {
  await pressControl('radio', new RegExp(`^${name}`));
  await pressButton('Continue');
  await enterVisitDetails();
  await pressButton(/^Pay ₺1,250\.00$/);
}

test('orders a lab package from the form to its timeline', async () => {
  const labPackage = await createLabPackage(server);
  await openHomeCare();

  await pressButton(/^Lab package/);
  await orderItem(labPackage);

  expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
});

test.each([
  ['doctorVisit', 'Doctor visit'],
  ['nurseVisit', 'Nurse visit'],
  ['device', 'Medical device'],
  ['imaging', 'Imaging'],
])('orders the service type %s from the form to its timeline', async (type, label) => {
  const service = await createHomeCareService(server, { type });
  await openHomeCare();

  await pressButton(/^Care services/);
  await pressButton(new RegExp(`^${label}`));
  await orderItem(service);

  expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
});

test("orders with a doctor's form from the photo through the quote to its timeline", async () => {
  const device = await openHomeCare();
  device.filePicker.setNextFile({ content: createPng(), name: null, mimeType: 'image/png' });
  await pressButton(/^Doctor's request form/);
  await pressButton('Take a photo');
  await pressButton('Continue');
  await enterVisitDetails();
  await pressButton('Send request');
  await findTimelineEntry('Awaiting price');

  const [request] = await listRequests(user);
  await quoteHomeCareRequest(server, request, [{ name: 'Ferritin', price: '480.00' }]);
  await pressButton(/^Pay ₺480\.00$/);

  expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
});

test.each(['Custom test package', "Doctor's request form"])(
  '%s cannot continue while it is empty',
  async (label) => {
    await openHomeCare();

    await pressButton(new RegExp(`^${label}`));

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  },
);

test('stores the request for the relative that the user chose', async () => {
  const relative = await createRelative(server, user);
  const labPackage = await createLabPackage(server);
  await openHomeCare();

  await pressButton(/^Lab package/);
  await pressButton(new RegExp(relative.name));
  await orderItem(labPackage);
  await findTimelineEntry('Submitted');

  expect(await listRequests(relative)).toMatchObject([{ itemNames: [labPackage.name] }]);
});

test('the running total covers tests from several searches', async () => {
  const firstTest = await createLabTest(server, { price: '19.99' });
  const secondTest = await createLabTest(server, { price: '0.10' });
  await openHomeCare();
  await pressButton(/^Custom test package/);

  await chooseLabTest(firstTest);
  await chooseLabTest(secondTest);

  expect(await screen.findByRole('summary', { name: /2 tests/ })).toHaveTextContent(/₺20\.09/);
});

test('prefills the address from the last request', async () => {
  await createHomeCareRequest(server, user, { address: 'Bahar Sokak 9' });

  await openAddressStep();

  expect(await screen.findByDisplayValue('Bahar Sokak 9')).toBeOnTheScreen();
});

test('asks for the address before it continues', async () => {
  await openAddressStep();

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the address for the visit.');
});

test('keeps the address error when empty defaults arrive late', async () => {
  const device = await openHomeCare();
  const releaseDefaults = device.network.delayGets(/defaults$/);
  await openAddressStep(device);
  await pressButton('Continue');
  await screen.findByRole('alert');

  releaseDefaults();

  await expect(
    waitForElementToBeRemoved(() => screen.queryByRole('alert'), { timeout: 1000 }),
  ).rejects.toThrow('Timed out');
});

test('keeps an edited address after going back a step', async () => {
  await createHomeCareRequest(server, user, { address: 'Bahar Sokak 9' });
  await openAddressStep();
  await screen.findByDisplayValue('Bahar Sokak 9');
  await enterText('Address', 'Yeni Sokak 1');

  await act(async () => router.back());
  await screen.findByText('Which tests?');
  await pressButton('Continue');
  await screen.findByText('Where should we come?');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Next month' });
  await act(async () => router.back());

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Yeni Sokak 1');
});

test('asks before it discards the answers', async () => {
  const { device } = await openAddressStep();

  await pressButton('Close');
  await screen.findByText('Start a request');

  expect(device.dialogs.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard your changes?' }),
  );
});

test('does not charge a price that changed after the review', async () => {
  const { labTest } = await openAddressStep();
  await enterVisitDetails();
  await createLabTest(server, { ...labTest, price: '1400.00' });

  await pressButton(/^Pay ₺1,250\.00$/);

  expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Pay ₺1,400\.00$/ })).toBeOnTheScreen();
});

test('does not charge in a currency that changed after the review', async () => {
  const labPackage = await createLabPackage(server);
  await openHomeCare();
  await pressButton(/^Lab package/);
  await pressControl('radio', new RegExp(`^${labPackage.name}`));
  await pressButton('Continue');
  await enterVisitDetails();
  await createLabPackage(server, { ...labPackage, currency: 'EUR' });

  await pressButton(/^Pay ₺1,250\.00$/);

  expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
});

test('checks a request whose responses are lost, and then orders it once', async () => {
  const { device } = await openAddressStep();
  await enterVisitDetails();
  const releaseCheck = loseResponses(device, /home-care-requests$/);

  await pressButton(/^Pay /);
  await screen.findByText('Checking your request');
  releaseCheck();

  expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
  expect(await listRequests(user)).toHaveLength(1);
});

describe('with two saved addresses', () => {
  beforeEach(async () => {
    await createHomeCareRequest(server, user, { address: 'Bahar Sokak 9' });
    await createHomeCareRequest(server, user, { address: 'Yeni Sokak 1' });
    await openAddressStep();
  });

  test('one tap chooses the earlier one', async () => {
    await pressButton(/^Bahar Sokak 9/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Bahar Sokak 9');
  });

  test('one can be removed', async () => {
    await pressButton('Remove: Bahar Sokak 9');

    await waitFor(() => expect(screen.queryByText('Bahar Sokak 9')).toBeNull());
  });
});

test('asks for the district when the hospital has areas, and adds it to the address', async () => {
  // Areas on the shared server would refuse the addresses of other tests.
  const device = createFakeDevice();
  device.network.rewriteResponses(/home-care-form-defaults$/, {
    areas: [{ city: 'İzmir', district: 'Konak' }],
  });
  await renderPortal({ user, device, initialUrl: '/request-home-care/nurseVisit/address' });
  await enterText('Address', 'Bahar Sokak 9');
  await screen.findByRole('radio', { name: 'Konak' });
  await pressButton('Continue');
  await screen.findByRole('alert', { name: /^Choose the city and district/ });

  await pressControl('radio', 'Konak');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Bahar Sokak 9, Konak, İzmir');
});
