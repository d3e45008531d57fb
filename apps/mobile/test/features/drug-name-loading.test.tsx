import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

// A test file has one module registry, so no other test may share this file.
function isDrugListLoaded() {
  return require.resolve('../../src/features/documents/drug-names.json') in require.cache;
}

test('loads the drug list only when Prescription is chosen', async () => {
  await renderPortal({ user: await createSignedInUser(server), initialUrl: '/documents/upload' });
  await pressControl('radio', 'Lab');
  expect(isDrugListLoaded()).toBe(false);

  await pressControl('radio', 'Prescription');
  await screen.findByLabelText('Medicine name');

  expect(isDrugListLoaded()).toBe(true);
});
