import { createAppointment } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

// Matches a row's subtitle, as in "5 October · Visit".
const SUBTITLE_PATTERN = / · /;

let user;

beforeAll(async () => {
  user = await createSignedInUser(server);
  const patient = await createLinkedPatient(server, user);

  await publishFollowUp(server, await publishVisit(server, patient), {
    description: 'Pressure review',
  });
  await publishLabReport(server, patient.patientNumber);
  await uploadDocument(server, user, {
    category: 'prescription',
    rxNames: ['metformin'],
    date: '2024-12-05',
  });
  await createAppointment(server, user);
  await createHomeCareRequest(server, user, { address: 'Çınar Sokak 12' });
});

beforeEach(() => renderPortal({ user, initialUrl: '/timeline' }));

test.each([
  [/ · Visit/, /Pressure review/],
  [/ · Lab result/, /90 mg\/dL/],
  [/ · Prescription/, /^Medicines/],
  [/ · Appointment/, /Cancel appointment/],
  [/ · Home care/, /Çınar Sokak 12/],
])('the item %s opens its record', async (itemName, expectedText) => {
  await pressButton(itemName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['glucose', /Lab result$/],
  ['Pressure review', /Visit$/],
  ['December 2024', /Prescription$/],
])('a search for %s finds only %s', async (search, expectedSubtitle) => {
  await enterText('Search the timeline', search);

  await waitFor(() =>
    expect(screen.getByText(SUBTITLE_PATTERN)).toHaveTextContent(expectedSubtitle),
  );
});

test('shows only the chosen kind of record', async () => {
  await pressControl('radio', 'Documents');

  await waitFor(() =>
    expect(screen.getByText(SUBTITLE_PATTERN)).toHaveTextContent(/Prescription$/),
  );
});
