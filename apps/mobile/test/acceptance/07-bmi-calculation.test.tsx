import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { submitEntry, waitUntilSynced } from '../support/indicators';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

beforeEach(async () => {
  const user = await createSignedInUser(server);
  await createIndicatorEntry(server, user, { type: 'height', value: 180 });
  await renderPortal({ user, initialUrl: '/indicators' });

  await pressButton(/^Weight/);
  await submitEntry({ 'Weight (kg)': '81' });
  await waitUntilSynced(/81 kg/);
});

test('shows a BMI of 25.0 after a weight of 81 kg at a height of 180 cm', async () => {
  await act(async () => router.back());

  expect(await screen.findByRole('button', { name: /^BMI\s*25\.0/ })).toBeOnTheScreen();
});

test('shows the new weight on the chart', async () => {
  expect(await screen.findByLabelText('Weight chart')).toHaveAccessibilityValue({ text: /^81 kg/ });
});
