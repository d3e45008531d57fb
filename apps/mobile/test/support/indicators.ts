import { listIndicatorValues } from '@portal/test-support/indicators';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from './interactions';

/** Opens the form from an indicator's screen, types `textByLabel` and presses Save. */
export async function submitEntry(textByLabel: Record<string, string>) {
  await pressButton('Add entry');
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
  await pressButton('Save');
}

/** Waits until the list shows `reading` without the "Pending sync" mark. */
export async function waitUntilSynced(reading: RegExp) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: reading })).not.toHaveTextContent(/Pending sync/),
  );
}

/** Waits until the server lists exactly `expectedValues` for `profile` and `type`. */
export function waitForIndicatorValues(profile, type, expectedValues) {
  return waitFor(async () =>
    expect(await listIndicatorValues(profile, type)).toEqual(expectedValues),
  );
}
