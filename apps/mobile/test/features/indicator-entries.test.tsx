import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry, waitUntilSynced } from '../support/indicators';
import { enterText, pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const URGENT_HINT = /Urgent: get medical help.*Nobody monitors/;

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openUrl(initialUrl: string) {
  return renderPortal({ user, device, initialUrl });
}

async function openPulseEntry() {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  await openUrl('/indicators/pulse');
  await pressButton(/72 bpm/);
}

test('the list shows an edited value and note', async () => {
  await openPulseEntry();

  await enterText('Pulse (bpm)', '75');
  await enterText('Note (optional)', 'Resting');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /75 bpm.*Resting/ })).toBeOnTheScreen();
});

test('the list shows the meal context of a new glucose entry', async () => {
  await openUrl('/indicators/glucose');
  await pressButton('Add entry');

  await enterText('Blood sugar (mg/dL)', '96');
  await pressControl('radio', 'Fasting');
  await pressButton('Save');

  await waitUntilSynced(/96 mg\/dL.*Fasting/);
});

test('"Not stated" clears a saved meal context', async () => {
  await createIndicatorEntry(server, user, { type: 'glucose', value: 96, mealContext: 'fasting' });
  await openUrl('/indicators/glucose');
  await pressButton(/96 mg\/dL.*Fasting/);

  await pressControl('radio', 'Not stated');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^96 mg\/dL\s*\d\d:\d\d$/ })).toBeOnTheScreen();
});

test('a smaller typed step total stays in the list with its note', async () => {
  await createIndicatorEntry(server, user, { type: 'steps', value: 9000 });
  await createIndicatorEntry(server, user, { type: 'steps', value: 4000, note: 'Park' });

  await openUrl('/indicators/steps');

  expect(
    await screen.findByRole('button', { name: /4,000 steps.*Park.*Not counted/ }),
  ).toBeOnTheScreen();
});

test('entries are grouped by the day of their own UTC offset', async () => {
  for (const measuredAt of [
    '2025-01-10T08:00:00-05:00',
    '2025-01-10T22:30:00-05:00',
    '2025-01-12T08:00:00+03:00',
  ])
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72, measuredAt });

  await openUrl('/indicators/pulse');

  const headings = await screen.findAllByRole('heading', { name: /January 2025/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    '12 January 2025',
    '10 January 2025',
  ]);
});

test('a deleted entry leaves the list', async () => {
  await openPulseEntry();

  await pressButton('Delete entry');

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('shows the urgent hint for 185/95 that was saved offline', async () => {
  await openUrl('/indicators/bloodPressure');
  await screen.findByText('No entries yet');
  await setConnected(device, false);

  await submitEntry({ 'Systolic (mmHg)': '185', 'Diastolic (mmHg)': '95' });
  await screen.findByText('Pending sync');

  expect(screen.getByRole('alert', { name: URGENT_HINT })).toBeOnTheScreen();
});

test('shows the urgent hint beside the error for a glucose of 700', async () => {
  await openUrl('/indicators/glucose');

  await submitEntry({ 'Blood sugar (mg/dL)': '700' });
  await screen.findByText('Enter a number from 20 to 600.');

  expect(screen.getByRole('alert', { name: URGENT_HINT })).toBeOnTheScreen();
});

test('an entry that the server refuses stays in the list as not saved', async () => {
  await openUrl('/indicators/pulse');
  await screen.findByText('No entries yet');
  // The app has compared the clocks already, so it sends a time that is in the server's future.
  device.clock.advanceTime(HOUR_MS);

  await submitEntry({ 'Pulse (bpm)': '72' });

  expect(await screen.findByRole('button', { name: /72 bpm.*Not saved/ })).toBeOnTheScreen();
});

test('Home shows the latest value', async () => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });

  await openUrl('/');

  expect(await screen.findByRole('button', { name: /^Pulse\s*72 bpm/ })).toBeOnTheScreen();
});

test('a touch on the one-year chart reads out the nearest point', async () => {
  const measuredAt = new Date(Date.now() - 300 * DAY_MS).toISOString();
  await createIndicatorEntry(server, user, { type: 'weight', value: 90, measuredAt });
  await createIndicatorEntry(server, user, { type: 'weight', value: 81 });
  await openUrl('/indicators/weight');
  await pressControl('tab', '1 year');
  await screen.findByText('Weight: lowest 81, highest 90 kg.');
  const chart = screen.getByLabelText('Weight chart');

  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });

  expect(chart).toHaveAccessibilityValue({ text: /^90 kg/ });
});
