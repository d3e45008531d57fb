import { createAppointment } from '@portal/test-support/appointments';
import { listClinicalItems, publishClinicalItem } from '@portal/test-support/clinical-lists';
import { createAcceptingUnit, startConversation } from '@portal/test-support/conversations';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import {
  buildAttachment,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { createBadge } from '@portal/test-support/library';
import { createHospitalCancellation } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { joinWaitlist } from '@portal/test-support/waitlist';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry, waitForIndicatorValues } from '../support/indicators';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

const NEW_VALUE = 'addedLater';

let user, device;
beforeEach(() => {
  device = createFakeDevice();
});

function openUrl(initialUrl: string) {
  return renderPortal({ user, device, initialUrl });
}

describe('unknown values', () => {
  const ENUM_NAMES = [
    'category',
    'flag',
    'kind',
    'ruleType',
    'source',
    'status',
    'subjectKind',
    'timeWindow',
    'type',
  ];
  let ids;

  beforeAll(async () => {
    user = await createSignedInUser(server);
    const patient = await createLinkedPatient(server, user);
    await publishLabReport(server, patient.patientNumber, [{}], {
      presentedForm: [buildAttachment(createPdf())],
    });
    await publishClinicalItem(server, patient, 'medication');
    await publishClinicalItem(server, patient, 'condition', { name: 'Epilepsy' });
    await publishFollowUp(server, await publishVisit(server, patient));
    await createHospitalCancellation(server, user);
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
    await createBadge(server, { threshold: 50 });
    const [visit] = await listVisits(user);
    const { subject } = await createAcceptingUnit(server, {
      ...user,
      patientNumber: patient.patientNumber,
    });

    ids = {
      appointments: (await createAppointment(server, user)).id,
      'clinical-items': (await listClinicalItems(user, 'medication'))[0].id,
      conversations: (await startConversation(user, subject)).id,
      'home-care': (await createHomeCareRequest(server, user)).id,
      'lab-results': (await listLabReports(user))[0].id,
      records: (await uploadDocument(server, user)).id,
      visits: visit.id,
      waitlist: (await joinWaitlist(user, await createDoctor(server))).id,
    };
  });

  beforeEach(() => {
    device.network.rewriteResponses(/^\/v1\/(profiles\/|agenda|notifications|badges)/, {
      ...Object.fromEntries(ENUM_NAMES.map((name) => [name, NEW_VALUE])),
      earnedAt: '2027-01-05T08:00:00+03:00',
      link: '/added-later/1',
      mimeType: 'image/tiff',
    });
  });

  async function expectNeutralLabels() {
    await screen.findAllByText(/^Other(,|$)/);
    expect(screen.queryByText(new RegExp(NEW_VALUE))).toBeNull();
  }

  test.each([
    '/',
    '/agenda',
    '/health',
    '/appointments',
    '/clinical-lists/medication',
    '/conversations',
    '/home-care',
    '/lab-results',
    '/quizzes/badges',
    '/timeline',
  ])('get neutral labels at %s', async (url) => {
    await openUrl(url);

    await expectNeutralLabels();
  });

  test.each([
    'appointments',
    'clinical-items',
    'home-care',
    'lab-results',
    'records',
    'visits',
    'waitlist',
  ])('get neutral labels at /%s/{id}', async (collection) => {
    await openUrl(`/${collection}/${ids[collection]}`);

    await expectNeutralLabels();
  });

  test('leave a conversation readable', async () => {
    await openUrl(`/conversations/${ids.conversations}`);

    expect(await screen.findByText('Can I exercise again?')).toBeOnTheScreen();
  });

  test('keep a condition on the emergency card', async () => {
    await openUrl('/emergency-card');

    expect(await screen.findByText(/Epilepsy/)).toBeOnTheScreen();
  });

  test('leave an inbox item readable, and its link says that it opens no page', async () => {
    await openUrl('/notifications');

    await pressButton(/The hospital cancelled your appointment/);

    expect(await screen.findByText('This link does not open a page')).toBeOnTheScreen();
  });
});

describe('with a new account', () => {
  beforeEach(async () => {
    user = await createSignedInUser(server);
  });

  test('an unknown live event topic refetches the open screen', async () => {
    await uploadDocument(server, user);
    await openUrl('/records');
    await screen.findByText('Test Laboratory');
    device.network.rewriteResponses(/documents$/, { facility: 'City Clinic' });

    device.network.receiveLiveMessage({ type: 'changed', topic: NEW_VALUE });

    expect(await screen.findByText('City Clinic')).toBeOnTheScreen();
  });

  test('an unknown error code keeps the cached data', async () => {
    await openUrl('/');
    await screen.findByText('No appointments yet');
    device.network.interceptGets(/home-summary$/, async () =>
      Response.json({ code: NEW_VALUE, message: '' }, { status: 409 }),
    );

    device.network.receiveLiveMessage({ type: 'ready' });
    await screen.findByText(/could not be updated/);

    expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
  });

  test('a version below the minimum offers the store', async () => {
    device.network.rewriteResponses(/app-configuration$/, { minimumAppVersion: '1.1.0' });
    await openUrl('/');

    await pressButton('Update the app');

    expect(device.externalApps.openAppStore).toHaveBeenCalled();
  });

  test('an entry that waited behind the update screen is sent after the update', async () => {
    await openUrl('/indicators/pulse');
    await screen.findByText('No entries yet');
    await setConnected(device, false);
    await submitEntry({ 'Pulse (bpm)': '72' });
    await screen.findByText('Pending sync');
    device.network.injectFault({
      method: 'POST',
      pathPattern: /indicator-entries$/,
      stage: 'requestLost',
      isPending: true,
    });
    device.network.rewriteResponses(/app-configuration$/, { minimumAppVersion: '1.1.0' });
    await setConnected(device, true);
    await screen.findByText('Update the app to continue');

    device.appVersion = '1.1.0';
    await restartPortal(device);

    await waitForIndicatorValues(user, 'pulse', [72]);
  });
});
