import { DAY_MS } from '@portal/contract/durations';
import { listDocuments, uploadDocument } from '@portal/test-support/documents';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { fillUploadForm, submitUploadForm } from '../support/documents';
import { enterText, pickDateTime, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openUploadedDocument() {
  await uploadDocument(server, user, { facility: 'City Clinic' });
  await renderPortal({ user, initialUrl: '/records' });
  await pressButton(/City Clinic/);
}

test('a 3 MB lab PDF dated yesterday appears under Lab', async () => {
  const sizeBytes = 3 * 1024 * 1024;
  const { date } = getHospitalDateTime(Date.now() - DAY_MS);
  const device = await renderPortal({ user, initialUrl: '/records' });
  await screen.findByText('No documents yet');

  await pressButton('Upload document');
  await fillUploadForm(device, { category: 'Lab', file: { content: createPdf({ sizeBytes }) } });
  await pickDateTime('Date of the document', date);
  await submitUploadForm();
  await pressControl('radio', 'Lab');

  expect(await screen.findByRole('button', { name: /City Clinic/ })).toBeOnTheScreen();
  expect(await listDocuments(user, { category: 'lab' })).toMatchObject([{ date, sizeBytes }]);
});

test('an edited note persists', async () => {
  await openUploadedDocument();

  await pressButton('Edit details');
  await enterText('Note (optional)', 'Fasting sample');
  await pressButton('Save');

  expect(await screen.findByText('Fasting sample')).toBeOnTheScreen();
  expect(await listDocuments(user)).toMatchObject([{ note: 'Fasting sample' }]);
});

test('deleting a document removes it from the list', async () => {
  await openUploadedDocument();

  await pressButton('Delete document');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
