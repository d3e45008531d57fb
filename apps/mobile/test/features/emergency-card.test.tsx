import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import { createRelative } from '@portal/test-support/family';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilRouteCached } from '../support/stored-values';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

describe("a relative's card that was never opened", () => {
  let device, father;

  beforeEach(async () => {
    father = await createRelative(server, user);
    await createClinicalItem(father, 'allergy', { name: 'Penicillin' });

    device = await renderPortal({ user });
    await waitUntilRouteCached(device, routes.getEmergencyCard, 'Penicillin');
  });

  async function openCardOffline(elapsedMs = 0) {
    await setConnected(device, false);
    device.clock.advanceTime(elapsedMs);
    await restartPortal(device);

    await pressControl('radio', /Mehmet/);
    await pressButton('Emergency card');
  }

  test('opens offline after a restart, in two taps from Home', async () => {
    await openCardOffline();

    expect(await screen.findByRole('heading', { name: father.name })).toBeOnTheScreen();
    expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  });

  test('has a change that another phone made', async () => {
    await createClinicalItem(father, 'medication', { name: 'Warfarin' });
    await waitUntilRouteCached(device, routes.getEmergencyCard, 'Warfarin');

    await openCardOffline();

    expect(await screen.findByText('Warfarin')).toBeOnTheScreen();
  });

  test("has the relative's corrected name", async () => {
    const params = { profileId: father.profileId };
    await user.api.callRoute(routes.updateRelative, { params, body: { name: 'Mehmet Kaya' } });

    await waitUntilRouteCached(device, routes.getEmergencyCard, 'Mehmet Kaya');
    await openCardOffline();

    expect(await screen.findByRole('heading', { name: 'Mehmet Kaya' })).toBeOnTheScreen();
  });

  test('loses a medicine whose course ends while the phone is offline', async () => {
    const endDate = getHospitalDateTime(new Date()).date;
    await createClinicalItem(father, 'medication', { name: 'Cefuroxime', endDate });
    await waitUntilRouteCached(device, routes.getEmergencyCard, 'Cefuroxime');

    await openCardOffline(DAY_MS);

    await screen.findByText('Penicillin');
    expect(screen.queryByText('Cefuroxime')).toBeNull();
  });

  test('expires after 72 hours offline', async () => {
    await openCardOffline(73 * HOUR_MS);

    await screen.findByRole('tab', { name: 'Türkçe' });
    expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  });
});

test("switches to Turkish without changing the app's language", async () => {
  await renderPortal({ user, initialUrl: '/emergency-card' });

  await pressControl('tab', 'Türkçe');

  expect(await screen.findByRole('heading', { name: 'Kullandığı ilaçlar' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Home tab')).toBeOnTheScreen();
  expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({ language: 'en' });
});

test('calls the contact that the user has entered', async () => {
  const device = await renderPortal({ user, initialUrl: '/emergency-card' });
  await pressButton('Edit blood group and contact');
  await enterText('Name of the contact', 'Ayşe');
  await enterText('Phone number of the contact', '0532 123 45 67');
  await pressButton('Save');

  await pressButton('Call: Ayşe');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith('+905321234567');
});
