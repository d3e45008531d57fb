import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import {
  buildQuantity,
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  setConnected,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import {
  readPersistedCache,
  waitUntilCached,
  waitUntilRouteCached,
} from '../support/stored-values';

const NEEDS_CONNECTION_TEXT = /Check your connection/;

let user, device;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function restartOffline(initialUrl: string) {
  await setConnected(device, false);
  await restartPortal(device, initialUrl);
}

function failGets(pathPattern: RegExp) {
  device.network.interceptGets(pathPattern, async () =>
    Response.json({ code: 'internal_error', message: '' }, { status: 500 }),
  );
}

describe('a viewed lab result of 90 mg/dL', () => {
  let patientNumber, report, observation, reportUrl;

  beforeEach(async () => {
    ({ patientNumber } = await createLinkedPatient(server, user));
    ({
      report,
      observations: [observation],
    } = await publishLabReport(server, patientNumber));
    reportUrl = `/lab-results/${(await listLabReports(user))[0].id}`;
    device = await renderPortal({ user, initialUrl: reportUrl });
    await waitUntilRouteCached(device, routes.getLabReport, 'Glucose');
    await waitForLiveConnection(device);
  });

  function correctResult(value: number) {
    return publishLabResources(server, patientNumber, [
      report,
      { ...observation, status: 'corrected', valueQuantity: buildQuantity(value) },
    ]);
  }

  test('opens offline with a correction that arrived while it was closed', async () => {
    await restartPortal(device, '/lab-results');
    await waitForLiveConnection(device);
    await correctResult(137.5);
    await waitUntilRouteCached(device, routes.getLabReport, '137.5');

    await restartOffline(reportUrl);

    expect(await screen.findByText(/137\.5/)).toBeOnTheScreen();
  });

  test('leaves its open screen when the correction cannot be fetched', async () => {
    failGets(/lab-reports/);

    await correctResult(137.5);
    await screen.findByText('This could not be loaded');

    expect(screen.queryByText('Glucose')).toBeNull();
  });

  test('needs a connection when the app ends before it has fetched a retraction', async () => {
    device.network.delayGets(/lab-reports/);
    await publishLabResources(server, patientNumber, [
      { ...report, status: 'entered-in-error' },
      observation,
    ]);
    await waitFor(async () => expect(await readPersistedCache(device)).not.toContain('Glucose'));

    await restartOffline(reportUrl);

    expect(await screen.findByText(NEEDS_CONNECTION_TEXT)).toBeOnTheScreen();
  });

  test('stays readable offline after a change of another topic', async () => {
    device.network.delayGets(/./);
    device.network.receiveLiveMessage({
      type: 'changed',
      topic: 'appointments',
      profileId: user.profileId,
    });

    await restartOffline(reportUrl);

    expect(await screen.findByText('Glucose')).toBeOnTheScreen();
  });
});

describe('a listed document', () => {
  let document;

  beforeEach(async () => {
    document = await uploadDocument(server, user);
    device = await renderPortal({ user, initialUrl: '/records' });
    await waitUntilRouteCached(device, routes.listDocuments, document.id);
  });

  test('does not open offline after the user has deleted it', async () => {
    await pressButton(/Test Laboratory/);
    await screen.findByTestId('pdf-view');
    device.network.delayGets(/documents/);
    await pressButton(/^Delete/);
    await screen.findByRole('button', { name: 'Upload document' });

    await restartOffline(`/records/${document.id}`);
    await screen.findByText(NEEDS_CONNECTION_TEXT);

    expect(screen.queryByText('Test Laboratory')).toBeNull();
  });

  test('is not listed offline after its screen has received a 404', async () => {
    device.network.delayGets(/documents$/);
    device.network.interceptGets(/documents\/./, async () =>
      Response.json({ code: 'not_found', message: '' }, { status: 404 }),
    );
    await pressButton(/Test Laboratory/);
    await waitFor(async () => expect(await readPersistedCache(device)).not.toContain(document.id));

    await restartOffline('/records');

    expect(await screen.findByText(NEEDS_CONNECTION_TEXT)).toBeOnTheScreen();
  });

  test('does not start a form from outdated data', async () => {
    await pressButton(/Test Laboratory/);
    await waitUntilCached(device, '"documentId"');
    device.network.delayGets(/documents/);
    device.network.receiveLiveMessage({
      type: 'changed',
      topic: 'documents',
      profileId: user.profileId,
    });

    await pressButton(/^Edit/);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Facility name')).toBeNull();
  });
});

describe('the open form of a pulse of 72 bpm', () => {
  beforeEach(async () => {
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
    device = await renderPortal({ user });
    await waitUntilRouteCached(device, routes.getHomeSummary, '"value":72');
    await restartPortal(device, '/(health)/indicators/pulse');
    await waitUntilCached(device, '"max":72');
    await pressButton(/^72 bpm/);
  });

  async function savePulse(text: string) {
    await enterText('Pulse (bpm)', text);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Add entry' });
  }

  /** Home is closed, so it is fetched in the background. */
  function waitUntilHomeCached(pattern: RegExp) {
    return waitFor(async () => expect(await readPersistedCache(device)).toMatch(pattern));
  }

  test('reopens with the saved value on a slow network', async () => {
    const sendDelayedGets = device.network.delayGets(/indicators/);
    await savePulse('75');

    await pressButton(/^7\d bpm/);
    sendDelayedGets();

    expect(await screen.findByLabelText('Pulse (bpm)')).toHaveDisplayValue('75');
  });

  test('Home shows the edit offline', async () => {
    await savePulse('75');
    await waitUntilHomeCached(/"latestIndicators":\[[^\]]*"value":75/);

    await restartOffline('/');

    expect(await screen.findByRole('button', { name: /75 bpm/ })).toBeOnTheScreen();
  });

  test('Home shows the deletion offline', async () => {
    await pressButton(/^Delete/);
    await waitUntilHomeCached(/"latestIndicators":\[\]/);

    await restartOffline('/');
    await screen.findByText('No appointments yet');

    expect(screen.queryByRole('button', { name: /72 bpm/ })).toBeNull();
  });

  test('the chart needs a connection when it could not be fetched after the edit', async () => {
    failGets(/chart$/);
    await savePulse('75');
    await waitUntilRouteCached(device, routes.listIndicatorEntries, '"value":75');

    await restartOffline('/indicators/pulse');
    await screen.findByRole('button', { name: /^75 bpm/ });

    expect(screen.queryByText(/72/)).toBeNull();
  });
});

test("opens Home's next appointment offline", async () => {
  const appointment = await createAppointment(server, user);
  device = await renderPortal({ user });
  await screen.findByText(new RegExp(appointment.unit.name));
  await setConnected(device, false);

  await pressButton(new RegExp(appointment.unit.name));

  expect(await screen.findByText(appointment.hospital.address, { exact: false })).toBeOnTheScreen();
});

test('keeps the cached profiles and Home after 429 responses', async () => {
  device = await renderPortal({ user });
  await waitUntilCached(device, 'latestIndicators');
  device.network.interceptGets(/profiles/, async () =>
    Response.json({ code: 'rate_limited', message: '' }, { status: 429 }),
  );

  await restartPortal(device);
  await screen.findByText(/could not be updated/);

  expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
});
