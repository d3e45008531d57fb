import { HOUR_MS } from '@portal/contract/durations';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createPharmacy } from '@portal/test-support/pharmacies';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { formatDistance } from '../../src/features/pharmacies/format-distance';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, setAppStatus, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { readPersistedCache, waitUntilCached } from '../support/stored-values';

const CITY = 'Çanakkale';
const POSITION = { latitude: 40, longitude: 26 };

let user;
let nearPharmacy;
let farPharmacy;
beforeAll(async () => {
  user = await createSignedInUser(server);
  const area = { ...POSITION, city: CITY };

  farPharmacy = await createPharmacy(server, { ...area, district: 'Lapseki', latitude: 40.02 });
  nearPharmacy = await createPharmacy(server, {
    ...area,
    district: 'Ayvacık',
    latitude: 40.0036,
    note: 'Open until midnight',
  });
});

function openPharmacies(geolocationState = {}, device = createFakeDevice()) {
  Object.assign(device.geolocation, { position: POSITION, ...geolocationState });
  return renderPortal({ user, device, initialUrl: '/pharmacies' });
}

async function listPharmacyNames() {
  const names = await screen.findAllByText(/^Pharmacy /);
  return names.map((name) => name.props.children);
}

test('gives the reason before it requests the location permission', async () => {
  const device = await openPharmacies();

  expect(await screen.findByText(/used only to sort pharmacies/)).toBeOnTheScreen();
  expect(device.geolocation.requestPermission).not.toHaveBeenCalled();
});

test('lists the nearest pharmacy first, with its distance', async () => {
  await openPharmacies();

  await pressButton('Use my location');

  expect((await listPharmacyNames()).slice(0, 2)).toEqual([nearPharmacy.name, farPharmacy.name]);
  expect(screen.getByText('400 m')).toBeOnTheScreen();
});

test('shows the note of a duty beside a warning', async () => {
  await openPharmacies({ permission: 'granted' });

  const note = await screen.findByText(nearPharmacy.note);

  expect(note.parent).toHaveTextContent(/^Hours may be limited, call first/);
});

test('shows when a duty ends', async () => {
  await openPharmacies({ permission: 'granted' });

  const [dutyHours] = await screen.findAllByText(/^Duty ends/);

  expect(dutyHours).toHaveTextContent(new RegExp(`, ${nearPharmacy.endTime}$`));
});

test('marks a duty that has not started', async () => {
  const device = createFakeDevice();
  device.clock.advanceTime(-2 * HOUR_MS);
  await openPharmacies({ permission: 'granted' }, device);

  const [status] = await screen.findAllByText(/^Duty starts/);

  expect(status).toHaveTextContent(new RegExp(`, ${nearPharmacy.startTime}$`));
});

test('lists an open pharmacy before a nearer one whose duty has not begun', async () => {
  const position = { latitude: 37, longitude: 43 };
  const { date, time } = getHospitalDateTime(Date.now() - 3 * HOUR_MS);
  const later = await createPharmacy(server, position);
  const open = await createPharmacy(server, {
    ...position,
    latitude: 37.01,
    dutyDate: date,
    startTime: time,
    endTime: time,
  });
  const device = createFakeDevice();
  device.clock.advanceTime(-2 * HOUR_MS);

  await openPharmacies({ permission: 'granted', position }, device);

  expect((await listPharmacyNames()).slice(0, 2)).toEqual([open.name, later.name]);
});

describe('the saved list', () => {
  let device;
  beforeEach(async () => {
    device = await openPharmacies({ permission: 'granted' });
    await waitUntilCached(device, nearPharmacy.name);
    await setConnected(device, false);
  });

  test('is shown after an offline restart', async () => {
    await restartPortal(device, '/pharmacies');

    expect(await listPharmacyNames()).toEqual([nearPharmacy.name, farPharmacy.name]);
  });

  test('has no distance from the position', async () => {
    expect(await readPersistedCache(device)).not.toMatch(/"distanceMeters":\d/);
  });

  test('is not shown after its duties have ended', async () => {
    device.clock.advanceTime(24 * HOUR_MS);

    await restartPortal(device, '/pharmacies');

    expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  });
});

test('shows when the list was updated', async () => {
  await openPharmacies({ permission: 'granted' });

  expect(await screen.findByText(/^Last update: (Just now|\d+ minutes? ago)$/)).toBeOnTheScreen();
});

test('Call dials the pharmacy', async () => {
  const device = await openPharmacies({ permission: 'granted' });

  await pressButton(`Call: ${nearPharmacy.name}`);

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(nearPharmacy.phone);
});

test("Directions opens the pharmacy's coordinates", async () => {
  const device = await openPharmacies({ permission: 'granted' });

  await pressButton(`Directions: ${farPharmacy.name}`);

  expect(device.externalApps.openDirections).toHaveBeenCalledWith({ ...POSITION, latitude: 40.02 });
});

test('hides a duty that has ended since the server listed it', async () => {
  const device = createFakeDevice();
  device.clock.advanceTime(24 * HOUR_MS);

  await openPharmacies({ permission: 'granted' }, device);

  expect(await screen.findByText('No on-duty pharmacies are listed')).toBeOnTheScreen();
});

test('lists the chosen district when the location permission is refused', async () => {
  await openPharmacies({ permissionAfterRequest: 'requestable' });
  await pressButton('Use my location');
  await screen.findByText('Location access is off');

  await pressButton(CITY);
  await pressButton('Ayvacık');

  expect(await listPharmacyNames()).toEqual([nearPharmacy.name]);
});

test('lists pharmacies after the user grants the permission in system settings', async () => {
  const device = await openPharmacies({ permission: 'denied' });
  device.externalApps.openSystemSettings.mockImplementation(async () => {
    device.geolocation.permission = 'granted';
  });

  await pressButton('Open settings');
  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');

  expect(await screen.findByText(nearPharmacy.name)).toBeOnTheScreen();
});

test('offers the cities when the phone finds no position', async () => {
  await openPharmacies({ permission: 'granted', position: null });

  expect(await screen.findByText('Your location could not be found')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: CITY })).toBeOnTheScreen();
});

test.each([
  [994, '990 m'],
  [996, '1.0 km'],
  [2240, '2.2 km'],
  [48_600, '49 km'],
])('formats %i meters as %s', (meters, expectedText) => {
  expect(formatDistance(meters, (value, digits) => value.toFixed(digits))).toBe(expectedText);
});
