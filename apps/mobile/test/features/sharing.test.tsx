import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { screen } from '@testing-library/react-native';
import { failRefetch, pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

/** Opens a video appointment of a user who has a pulse, a weight and a lab document. */
async function renderAppointment(savedSelection?) {
  const user = await createSignedInUser(server);
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  await createIndicatorEntry(server, user, { type: 'weight', value: 81 });
  const document = await uploadDocument(server, user, { title: 'Thyroid tests' });
  const appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
  if (savedSelection) await saveSharingSelection({ user, appointment }, savedSelection);

  const clinician = await createClinician(server, appointment);
  const device = await renderPortal({ user, initialUrl: `/appointments/${appointment.id}` });
  return { user, device, document, clinician };
}

test('selects nothing by default', async () => {
  await renderAppointment();

  await pressButton('Choose what to share');

  await screen.findByRole('switch', { name: 'Pulse' });
  await screen.findByRole('switch', { name: 'Thyroid tests' });
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
});

test('shares the selected indicator and document with the doctor', async () => {
  const { clinician, document } = await renderAppointment();
  await pressButton('Choose what to share');

  await pressControl('switch', 'Pulse');
  await pressControl('switch', 'Thyroid tests');
  await pressButton('Save');

  await screen.findByText('1 document');
  expect(await clinician.listSharedItems()).toMatchObject({
    indicators: [{ type: 'pulse' }],
    documents: [{ id: document.id }],
  });
});

test('withdraws an item that is switched off', async () => {
  const { clinician } = await renderAppointment({ indicatorTypes: ['weight', 'pulse'] });
  await pressButton('Change what is shared');

  await pressControl('switch', 'Weight');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Stop sharing' });
  expect(await clinician.listSharedItems()).toMatchObject({ indicators: [{ type: 'pulse' }] });
});

test('withdraws a shared indicator that has no entries', async () => {
  const { clinician } = await renderAppointment({ indicatorTypes: ['temperature', 'pulse'] });
  await pressButton('Change what is shared');

  await pressControl('switch', /temperature/i);
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Stop sharing' });
  expect(await clinician.listSharedItems()).toMatchObject({ indicators: [{ type: 'pulse' }] });
});

test('withdraws everything on "Stop sharing"', async () => {
  const { clinician } = await renderAppointment({
    indicatorTypes: ['pulse'],
    summaryPeriod: 'month',
  });

  await pressButton('Stop sharing');

  await screen.findByText(/^Nothing is shared/);
  expect(await clinician.listSharedItems()).toEqual({
    summaries: [],
    indicators: [],
    documents: [],
    labReports: [],
  });
});

test('keeps the selection when saving fails offline', async () => {
  const { device } = await renderAppointment();
  await pressButton('Choose what to share');
  await pressControl('switch', 'Pulse');
  await setConnected(device, false);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  expect(screen.getByRole('switch', { name: 'Pulse' })).toBeChecked();
});

test('tells documents of the same day and facility apart by their titles', async () => {
  const { user, clinician } = await renderAppointment();
  await uploadDocument(server, user, { title: 'Blood count' });
  await pressButton('Choose what to share');

  await pressControl('switch', 'Blood count');
  await pressButton('Save');

  await screen.findByText('1 document');
  expect(await clinician.listSharedItems()).toMatchObject({
    documents: [{ title: 'Blood count' }],
  });
});

test('saves a selection whose shared document has been deleted meanwhile', async () => {
  const { user, document } = await renderAppointment();
  await pressButton('Choose what to share');
  await pressControl('switch', 'Thyroid tests');
  await pressButton('Save');
  await pressButton(/^Change/);
  await pressControl('switch', 'Pulse');
  await user.api.callRoute(routes.deleteDocument, {
    params: { profileId: user.profileId, documentId: document.id },
  });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
});

test('keeps the unsaved selection when a refetch fails', async () => {
  const { user, device } = await renderAppointment();
  await pressButton('Choose what to share');
  await pressControl('switch', 'Pulse');

  await failRefetch(device, { topic: 'documents', profileId: user.profileId });

  expect(screen.getByRole('switch', { name: 'Pulse', checked: true })).toBeOnTheScreen();
});

test('shares a lab result without leaving the call', async () => {
  const { user, device, clinician } = await renderAppointment();
  await publishLabReport(server, (await createLinkedPatient(server, user)).patientNumber);
  await pressButton('Join');
  await screen.findByText('Connected');
  const { activeCall } = device.videoCalls;

  await pressButton('Share with the doctor');
  await pressControl('switch', 'Basic metabolic panel');
  await pressButton('Save');

  await screen.findByText('Connected');
  expect(device.videoCalls.activeCall).toBe(activeCall);
  expect(await clinician.listSharedItems()).toMatchObject({
    labReports: [{ name: 'Basic metabolic panel' }],
  });
});
