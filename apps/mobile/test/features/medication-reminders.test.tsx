import { addDays } from '@portal/contract/calendar-dates';
import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
  updateClinicalItem,
} from '@portal/test-support/clinical-lists';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { getDoseHistory, saveDose, saveReminder } from '@portal/test-support/medication-reminders';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import {
  pickDateTime,
  pressButton,
  pressTab,
  setAppStatus,
  setConnected,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

let user, device, today;
beforeEach(async () => {
  today = getHospitalDateTime(new Date()).date;
  user = await createSignedInUser(server);
  device = createFakeDevice();
  device.pushNotifications.permission = 'granted';
});

async function createReminder(profile, settings = {}, medicationFields = {}) {
  const medication = await createClinicalItem(profile, 'medication', medicationFields);
  await saveReminder(profile, medication, settings);
  return medication;
}

function waitForNotifications(expected: object[]) {
  return waitFor(() =>
    expect(device.reminderNotifications.scheduledNotifications).toMatchObject(expected),
  );
}

/** Resolves to the one notification that the app schedules. */
async function openPortal(initialUrl?: string) {
  await renderPortal({ user, device, initialUrl });
  await waitForNotifications([{}]);
  await waitForLiveConnection(device);

  return device.reminderNotifications.scheduledNotifications[0];
}

function waitForDoses(profile, expected: object[]) {
  return waitFor(async () => expect((await getDoseHistory(profile)).doses).toMatchObject(expected));
}

async function reopenApp() {
  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
}

describe('a reminder', () => {
  test('is scheduled at the times that the user sets, with the permission', async () => {
    const { id } = await createClinicalItem(user, 'medication');
    device.pushNotifications.permission = 'requestable';
    await renderPortal({ user, device, initialUrl: `/clinical-items/${id}` });
    await pressButton('Set a reminder');
    await pickDateTime('Time 1', '07:30');
    await pressButton('Add a time');
    await pickDateTime('Time 2', '19:45');

    await pressButton('Save');

    await waitForNotifications([{ trigger: { time: '07:30' } }, { trigger: { time: '19:45' } }]);
    expect(device.pushNotifications.permission).toBe('granted');
  });

  test('names the medicine only after the user has allowed details', async () => {
    await createReminder(user);
    const notification = await openPortal();

    await user.api.callRoute(routes.updateNotificationPreferences, {
      body: { showsDetails: true },
    });

    expect(JSON.stringify(notification)).not.toContain('Ramipril');
    await waitForNotifications([{ body: expect.stringContaining('Ramipril') }]);
  });

  test('keeps its time on the clock after a time zone change offline', async () => {
    const date = addDays(today, 2);
    await createReminder(user, {}, { startDate: date, endDate: date });
    await openPortal();
    await setConnected(device, false);

    device.clock.timeZone = 'Asia/Tokyo';
    await reopenApp();

    await waitForNotifications([{ trigger: { instant: new Date(`${date}T08:00:00+09:00`) } }]);
  });

  test('is dismissed after delivery when its medicine is stopped', async () => {
    const medication = await createReminder(user);
    const { subject } = await openPortal();
    device.reminderNotifications.deliveredSubjects = [subject];

    await updateClinicalItem(user, medication, { status: 'stopped' });

    await waitFor(() => expect(device.reminderNotifications.deliveredSubjects).toEqual([]));
  });

  test('warns until Android allows exact alarms', async () => {
    await createReminder(user);
    device.reminderNotifications.isExactAlarmGranted = false;
    await openPortal('/health');

    await pressButton('Allow alarms');

    await waitFor(() => expect(screen.queryByText(/an hour late/)).toBeNull());
  });
});

describe('a reminder ends when', () => {
  test('the user turns it off', async () => {
    const { id } = await createReminder(user);
    await openPortal(`/reminders/${id}`);

    await pressButton('Turn off this reminder');

    await waitForNotifications([]);
  });

  test('the user stops the medicine, also without a further response', async () => {
    const { id } = await createReminder(user);
    await openPortal(`/clinical-items/${id}`);
    device.network.delayGets(/medication-schedule/);

    await pressButton('Stop this medicine');

    await waitForNotifications([]);
  });

  test('the hospital stops the medicine', async () => {
    const patient = await createLinkedPatient(server, user);
    const { code } = await publishClinicalItem(server, patient, 'medication');
    await saveReminder(user, (await listClinicalItems(user, 'medication'))[0]);
    await openPortal();

    await publishClinicalItem(server, patient, 'medication', { code, status: 'stopped' });

    await waitForNotifications([]);
  });

  test('the course ends while the phone is offline', async () => {
    const date = addDays(today, 1);
    await createReminder(user, {}, { startDate: date, endDate: date });
    await openPortal();
    await setConnected(device, false);

    device.clock.advanceTime(2 * DAY_MS);
    await reopenApp();

    await waitForNotifications([]);
  });

  test('consent is revoked while the app is closed', async () => {
    const father = await createRelative(server, user);
    await createReminder(father);
    await openPortal();
    await screen.unmount();

    await revokeRelative(father);
    await renderPortal({ device });

    await waitForNotifications([]);
  });

  test('the user signs out offline', async () => {
    await createReminder(user);
    await openPortal('/settings');
    await setConnected(device, false);

    await pressButton('Sign out');

    await waitForNotifications([]);
  });
});

describe('a dose', () => {
  test('that is taken offline is shown after a restart, and sent on reconnection', async () => {
    await createReminder(user);
    await openPortal('/health');
    await waitUntilCached(device, '"times"');
    await setConnected(device, false);

    await pressButton('Mark taken: Ramipril 5 mg');
    await screen.findByText('Taken');
    await restartPortal(device, '/health');
    await screen.findByText('Taken');
    await setConnected(device, true);

    await waitForDoses(user, [{ date: today, time: '08:00', status: 'taken' }]);
  });

  test('that the server refuses is reported, and can be marked again', async () => {
    await createReminder(user);
    await openPortal('/health');
    device.network.injectFault({ method: 'POST', pathPattern: /doses/, stage: 'refused' });

    await pressButton('Mark taken: Ramipril 5 mg');
    await screen.findByText(/^Your change to the 08:00 dose of Ramipril 5 mg on .* was not saved/);
    await pressButton('Mark taken: Ramipril 5 mg');

    await waitForDoses(user, [{ status: 'taken' }]);
  });

  test('that is not sent yet is named in the sign-out warning', async () => {
    await createReminder(user);
    await openPortal('/health');
    await setConnected(device, false);
    await pressButton('Mark taken: Ramipril 5 mg');
    await screen.findByText('Taken');

    await pressTab('More');
    await pressButton(/^Settings/);
    await pressButton('Sign out');

    await screen.findByLabelText('Phone number');
    expect(device.dialogs.confirmAction.mock.lastCall[0].message).toMatch(
      /^1 dose that you marked/,
    );
  });

  test("is recorded for the notification's day and relative when its button launches the app", async () => {
    const father = await createRelative(server, user);
    await createReminder(father, { times: ['23:50'] });
    const { subject } = await openPortal();
    await screen.unmount();

    // Android delivered it late, after midnight.
    const deliveredAt = new Date(`${today}T00:20:00+03:00`);
    device.reminderNotifications.sendResponse({ status: 'skipped', subject, deliveredAt });
    await renderPortal({ device });

    await waitForDoses(father, [{ date: addDays(today, -1), status: 'skipped' }]);
    expect(await screen.findByRole('button', { name: /^Ramipril.*Skipped$/ })).toBeOnTheScreen();
  });

  test('stays taken when Skip launches the app before the record was sent', async () => {
    await createReminder(user);
    const { subject } = await openPortal('/health');
    await setConnected(device, false);
    await pressButton('Mark taken: Ramipril 5 mg');
    await screen.findByText('Taken');
    await screen.unmount();

    const deliveredAt = new Date(`${today}T08:00:00+03:00`);
    device.reminderNotifications.sendResponse({ status: 'skipped', subject, deliveredAt });
    device.network.setConnected(true);
    await renderPortal({ device });

    await waitForDoses(user, [{ status: 'taken' }]);
  });

  test("of a relative is marked on the agenda without leaving the family's Home", async () => {
    const father = await createRelative(server, user);
    await createReminder(father, { times: [getHospitalDateTime(new Date()).time] });
    await openPortal();

    await pressButton('Mark taken: Ramipril 5 mg');

    await waitForDoses(father, [{ status: 'taken' }]);
    expect(screen.queryByText(/^Acting for/)).toBeNull();
  });

  test('that another phone recorded is in the history, where it can be undone', async () => {
    const medication = await createReminder(user);
    await openPortal('/doses');
    await saveDose(server, user, medication, { date: addDays(today, -20) });

    await pressButton(/^Ramipril.*Taken$/);
    await pressButton(/^Undo/);

    await waitForDoses(user, []);
  });
});
