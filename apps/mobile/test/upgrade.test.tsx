import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { routes } from '@portal/contract/route-table';
import { listDocuments } from '@portal/test-support/documents';
import { listIndicatorEntries } from '@portal/test-support/indicators';
import { createTestClient } from '@portal/test-support/test-backend';
import installation from '@portal/test-support/version-1/installation.json';
import phone from '@portal/test-support/version-1/phone.json';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from './support/fake-device';
import { waitForIndicatorValues } from './support/indicators';
import { pressButton } from './support/interactions';
import { renderPortal, restartPortal } from './support/render-portal';

const SERVER_SCRIPT = path.join(__dirname, '../../server/test/support/upgraded-server-process.ts');

const getSystemTimeMs = Date.now;

let device;

/** The clock runs from `stoppedAt`, because the query cache compares its times with `Date.now`. */
beforeAll(() => {
  const offsetMs = Date.parse(installation.stoppedAt) - getSystemTimeMs();
  Date.now = () => getSystemTimeMs() + offsetMs;
});

afterAll(() => {
  Date.now = getSystemTimeMs;
});

beforeEach(async () => {
  device = createFakeDevice();

  for (const name of ['secureStorage', 'keyValueStorage']) {
    for (const [key, value] of Object.entries(phone[name])) await device[name].setItem(key, value);
  }
  for (const [uri, text] of Object.entries(phone.files)) device.files.set(uri, Buffer.from(text));
});

describe('offline, with the phone storage of version 1', () => {
  beforeEach(() => device.network.setConnected(false));

  test.each([
    ['/', /128\/82/],
    ['/appointments', /Cardiology/],
    ['/records', /Test Hospital/],
    ['/indicators/pulse', /64 bpm/],
  ])('%s opens from the cache', async (initialUrl, name) => {
    await renderPortal({ device, initialUrl });

    expect(await screen.findAllByRole('button', { name })).not.toEqual([]);
  });

  test('the queued entry is pending', async () => {
    await renderPortal({ device, initialUrl: '/indicators/pulse' });

    expect(await screen.findByRole('button', { name: /72 bpm/ })).toHaveTextContent(/Pending sync/);
  });

  test('the app lock is on', async () => {
    device.biometrics.outcome = 'refused';

    await renderPortal({ device });

    expect(await screen.findByText('The app is locked')).toBeOnTheScreen();
  });

  test("the chosen language overrides the phone's", async () => {
    device.deviceLanguageCode = 'tr';

    await renderPortal({ device, initialUrl: '/settings' });

    expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();
  });
});

describe('online, with the phone storage and server data of version 1', () => {
  let serverProcess, user;

  beforeEach(async () => {
    serverProcess = fork(SERVER_SCRIPT);
    const [url] = await once(serverProcess, 'message');

    device.apiBaseUrl = url;
    user = { ...installation.user, api: createTestClient(url, installation.user.token) };
  });

  afterEach(async () => {
    await screen.unmount();
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  test('the queued entry is sent with its time and note', async () => {
    await renderPortal({ device });
    await waitForIndicatorValues(user, 'pulse', [72, 64]);

    expect((await listIndicatorEntries(user, 'pulse'))[0]).toMatchObject({
      measuredAt: '2027-01-11T08:55:09.579+03:00',
      note: 'Yürüyüşten sonra',
    });
  });

  test('Retry sends the saved upload with its details and file, also after a restart', async () => {
    await renderPortal({ device, initialUrl: '/records' });
    await screen.findByText('Not uploaded');
    await restartPortal(device, '/records');

    await pressButton('Retry');
    await screen.findByRole('button', { name: /City Clinic/ });

    const [document] = await listDocuments(user, { search: 'City Clinic' });
    const { url } = await user.api.callRoute(routes.getDocumentDownloadUrl, {
      params: { profileId: user.profileId, documentId: document.id },
    });
    expect(document).toMatchObject({
      category: 'lab',
      date: '2027-01-11',
      note: 'Açlık kan şekeri',
    });
    expect(await (await fetch(url)).text()).toBe(Object.values(phone.files)[0]);
  });

  test('health sync applies the changes since its checkpoint', async () => {
    device.healthStore.dailySteps = [
      { date: '2027-01-08', stepCount: 5000 },
      { date: '2027-01-10', stepCount: 8000 },
      { date: '2027-01-11', stepCount: 300 },
    ];

    await renderPortal({ device });

    await waitForIndicatorValues(user, 'steps', [300, 8000, 5000]);
  });
});
