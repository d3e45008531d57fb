import { routes } from '@portal/contract/route-table';
import { cancelAppointment, createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { storeNewSession } from '../../src/session/stored-credentials';
import { pressTab, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import {
  waitUntilCached,
  waitUntilPrefetched,
  waitUntilRouteCached,
} from '../support/stored-values';

let user;
let appointment;
let device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  appointment = await createAppointment(server, user);
  device = await renderPortal({ user });
  await waitUntilRouteCached(device, routes.getHomeSummary, appointment.id);
});

function respondToHomeSummary(response: Response) {
  const passRequest = device.network.fetch;
  device.network.fetch = async (url, init) =>
    url.endsWith('/home-summary') ? response.clone() : passRequest(url, init);
}

test('opens Home from the cache with the offline banner after a restart', async () => {
  await setConnected(device, false);

  await restartPortal(device);

  expect(await screen.findByText(new RegExp(appointment.unit.name))).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('draws Home before any response', async () => {
  device.network.fetch = () => new Promise(() => {});

  await restartPortal(device);

  expect(await screen.findByText(new RegExp(appointment.unit.name))).toBeOnTheScreen();
});

test('updates Home with one summary request after a restart', async () => {
  await waitUntilPrefetched(device, user);
  await screen.unmount();
  await cancelAppointment(user, appointment);
  device.network.muteLiveEvents();
  device.network.requests.length = 0;

  await renderPortal({ device });
  await screen.findByText('No appointments yet');

  expect(
    device.network.requests.filter((request) => request.endsWith('/home-summary')),
  ).toHaveLength(1);
});

test('opens a listed appointment offline although its detail was never fetched', async () => {
  await pressTab('Appointments');
  await waitUntilCached(device, '"period":"upcoming"');
  await setConnected(device, false);

  await restartPortal(device, `/appointments/${appointment.id}`);

  expect(await screen.findByText(appointment.hospital.address, { exact: false })).toBeOnTheScreen();
});

test('keeps cached data after a 500 response', async () => {
  respondToHomeSummary(Response.json({ code: 'internal_error', message: '' }, { status: 500 }));

  await restartPortal(device);
  await screen.findByText(/could not be updated/);

  expect(screen.getByText(new RegExp(appointment.unit.name))).toBeOnTheScreen();
});

test('hides cached data after a 404 response', async () => {
  respondToHomeSummary(Response.json({ code: 'not_found', message: '' }, { status: 404 }));

  await restartPortal(device);
  await screen.findByText('This item is no longer available.');

  expect(screen.queryByText(new RegExp(appointment.doctor.name))).toBeNull();
});

test('stores no readable patient data', () => {
  const storedText = [...device.keyValueStorage.values.values()]
    .map((value) => value + Buffer.from(value, 'base64'))
    .join();

  expect(storedText).not.toMatch(new RegExp(`${user.name}|${appointment.unit.name}`));
});

test("erases the previous account's values when another account signs in", async () => {
  const otherUser = await createSignedInUser(server);
  await screen.unmount();

  await storeNewSession(device, otherUser);

  const remainingKeys = await device.keyValueStorage.getAllKeys();
  expect(['app-configuration', 'installed', 'language']).toEqual(
    expect.arrayContaining(remainingKeys),
  );
});
