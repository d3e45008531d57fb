import { uploadDocument } from '@portal/test-support/documents';
import { buildCodedConcept, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  await publishLabReport(server, patientNumber, [{ interpretation: [buildCodedConcept('H')] }]);
  await uploadDocument(server, user, { title: 'Discharge report', facility: 'Coast Clinic' });

  device = await renderPortal({ user, initialUrl: '/health' });
});

test('a recent report shows how many values are out of range', async () => {
  expect(
    await screen.findByRole('button', { name: /^Basic metabolic panel.*1 out of range$/ }),
  ).toBeOnTheScreen();
});

test("a section's count follows an upload from another phone", async () => {
  await screen.findByText('1 document');
  await waitForLiveConnection(device);

  await uploadDocument(server, user);

  expect(await screen.findByText('2 documents')).toBeOnTheScreen();
});

test('a search result opens its record', async () => {
  await enterText(/^Search/, 'coast');

  await pressButton(/^Discharge report.*Coast Clinic/);

  expect(await screen.findByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
});
