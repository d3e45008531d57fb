import { createDoctor, createUniqueCode, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const nameSuffix = createUniqueCode();
let user;
let doctor;

beforeAll(async () => {
  user = await createSignedInUser(server);
  doctor = await getDirectoryEntry(
    user,
    await createDoctor(server, { name: `Işıl ${nameSuffix}`, languages: ['tr', 'de'] }),
  );
});

async function openHospital() {
  const device = await renderPortal({ user, initialUrl: '/directory' });
  await pressControl('tab', 'Hospitals');
  await enterText('Search by name', doctor.hospital.name);
  await pressButton(new RegExp(doctor.hospital.name));

  return device;
}

test('finds a doctor by a name typed without Turkish letters', async () => {
  await renderPortal({ user, initialUrl: '/directory' });

  await enterText('Name, unit or language', `isil ${nameSuffix}`);

  expect(await screen.findByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
});

test("leads from a hospital through its unit to a doctor's languages", async () => {
  await openHospital();

  await pressButton(doctor.unit.name);
  await pressButton(new RegExp(doctor.name));

  expect(await screen.findByText('Languages: Turkish, German')).toBeOnTheScreen();
});

test("shows the map at the hospital's coordinates", async () => {
  await openHospital();

  expect(
    await screen.findByTestId('map 39.9,32.86', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("passes the hospital's coordinates to the maps app", async () => {
  const device = await openHospital();

  await pressButton(/^Directions/);

  expect(device.externalApps.openDirections).toHaveBeenCalledWith({
    latitude: 39.9,
    longitude: 32.86,
  });
});
