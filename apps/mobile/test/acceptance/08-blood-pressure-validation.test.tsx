import { listIndicatorEntries } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { submitEntry } from '../support/indicators';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

const EXPECTED_ERROR = 'Diastolic must be lower than systolic.';

let user, device;

beforeEach(async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  user = await createSignedInUser(server);
  device = await renderPortal({ user, initialUrl: '/indicators/bloodPressure' });

  await submitEntry({ 'Systolic (mmHg)': '120', 'Diastolic (mmHg)': '130' });
});

test('shows a validation error for 120/130', async () => {
  expect(await screen.findByRole('alert', { name: EXPECTED_ERROR })).toBeOnTheScreen();
});

test('announces the error for 120/130 to a screen reader', async () => {
  await screen.findByText(EXPECTED_ERROR);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(EXPECTED_ERROR);
});

test('saves nothing for 120/130, on the phone or on the server', async () => {
  await screen.findByText(EXPECTED_ERROR);

  await restartPortal(device, '/indicators/bloodPressure');

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  expect(await listIndicatorEntries(user, 'bloodPressure')).toEqual([]);
});
