import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createChild, createRelative, revokeRelative } from '@portal/test-support/family';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { buildCodedConcept, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import {
  readPersistedCache,
  waitUntilPrefetched,
  waitUntilRouteCached,
} from '../support/stored-values';

const RESULT_TITLE = 'New result: Kidney panel';
const today = getHospitalDateTime(Date.now()).date;

let user, father, patient;

beforeEach(async () => {
  user = await createSignedInUser(server, { name: 'Deniz Test' });
  father = await createRelative(server, user, { name: 'Kemal Test' });
  patient = await createLinkedPatient(server, father);
  await publishLabReport(
    server,
    patient.patientNumber,
    [{ interpretation: [buildCodedConcept('HH')] }],
    {
      code: { text: 'Kidney panel' },
      effectiveDateTime: today,
    },
  );
});

test('Home shows what each family member needs with 0 taps', async () => {
  await createHomeCareRequest(server, await createChild(server, user, { name: 'Ece Test' }));

  await renderPortal({ user });

  expect(
    await screen.findByRole('button', { name: /Kidney panel.*Kemal.*Critical/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Ece · .* to pay$/)).toBeOnTheScreen();
});

test("with a relative selected, Home shows only that relative's items", async () => {
  await createHomeCareRequest(server, user);
  await renderPortal({ user });
  await screen.findByText(/to pay$/);

  await pressControl('radio', father.name);

  expect(await screen.findByText(RESULT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/to pay$/)).toBeNull();
});

test("warns when two relatives' appointments overlap", async () => {
  const { startsAt } = await createAppointment(server, user);
  await createAppointment(server, father, { startsAt });

  await renderPortal({ user });

  expect(await screen.findByText('Overlaps with the appointment of Kemal')).toBeOnTheScreen();
});

test("a relative's video call is joined with 1 tap", async () => {
  await createAppointment(server, father, { kind: 'video', startsInMinutes: 5 });
  await renderPortal({ user });

  await pressButton(/^Join: Video call/);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test("Book on a relative's follow-up books for that relative with the visit's doctor", async () => {
  const doctor = await createDoctor(server, { videoEnabled: false });
  const visit = await publishVisit(server, patient, { doctorCode: doctor.code });
  await publishFollowUp(server, visit, { dueDate: today, description: 'HbA1c check' });
  await createSlot(server, user, { doctor });
  await renderPortal({ user });

  await pressButton('Book: HbA1c check');
  await pressButton(/^Earliest available/);

  expect(await screen.findByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
  expect(screen.getByText(`Acting for ${father.name}`)).toBeOnTheScreen();
});

test.each([
  ['/', /Kidney panel/, ['document']],
  ['/lab-results', /Kidney panel/, ['document']],
  ['/timeline', /Chest X-ray/, ['labReport']],
])('opening a result from %s marks it as read', async (path, rowName, expectedKinds) => {
  await publishFacilityDocument(server, patient, { date: today, note: 'Chest X-ray' });
  await renderPortal({ user, initialUrl: `${path}?profileId=${father.profileId}` });

  await pressButton(rowName);

  await waitFor(async () => {
    const { items } = await user.api.callRoute(routes.listAgenda, {});
    expect(items.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

test("the selected profile's request stays on Home when the agenda fails", async () => {
  await createHomeCareRequest(server, user);
  const device = createFakeDevice();
  device.network.interceptGets(/agenda$/, async () =>
    Response.json({ code: 'internal_error', message: '' }, { status: 500 }),
  );

  await renderPortal({ user, device });
  await screen.findByText(/could not be checked/);

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

describe('a cached agenda', () => {
  let device;

  beforeEach(async () => {
    device = await renderPortal({ user });
    await waitUntilRouteCached(device, routes.listAgenda, 'Kidney panel');
  });

  test('is drawn before any response', async () => {
    device.network.delayGets(/./);

    await restartPortal(device);

    expect(await screen.findByText(RESULT_TITLE)).toBeOnTheScreen();
  });

  test("is updated with Home's summary in two parallel requests for patient data", async () => {
    const patientDataPattern = /profiles\/|agenda|notifications/;
    await waitUntilPrefetched(device, father);
    await screen.unmount();
    device.network.muteLiveEvents();
    device.network.delayGets(patientDataPattern);
    device.network.requests.length = 0;

    await renderPortal({ device });

    await waitFor(() =>
      expect(
        device.network.requests.filter((request) => patientDataPattern.test(request)).sort(),
      ).toEqual(['GET /v1/agenda', `GET /v1/profiles/${user.profileId}/home-summary`]),
    );
  });

  test.each([
    ['revocation', () => revokeRelative(father)],
    ['unlinking', () => unlinkPatient(server, father)],
  ])("loses a relative's result after %s while the app was closed", async (_name, endAccess) => {
    await screen.unmount();
    await endAccess();
    device.network.delayGets(/agenda$/);

    await renderPortal({ device });

    await waitFor(async () =>
      expect(await readPersistedCache(device)).not.toContain('Kidney panel'),
    );
  });

  test("hides a relative's result after 4 days offline", async () => {
    await setConnected(device, false);
    device.clock.now = () => new Date(Date.now() + 4 * DAY_MS);

    await restartPortal(device);
    await screen.findByText(/could not be checked/);

    expect(screen.queryByText(RESULT_TITLE)).toBeNull();
  });
});
