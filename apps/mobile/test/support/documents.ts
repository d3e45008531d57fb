import { createPdf } from '@portal/test-support/pdf';
import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from './fake-device';
import { enterText, pressButton, pressControl } from './interactions';

/** Fills the required fields of the open upload form, with the facility `City Clinic`. */
export async function fillUploadForm(
  device: FakeDevice,
  { file = { content: createPdf() }, source = 'Choose a file', category = 'Lab' } = {},
) {
  device.filePicker.setNextFile(file);
  await pressButton(source);
  await pressControl('radio', category);
  await enterText('Facility name', 'City Clinic');
}

/** Returns the card of the document, once the server lists it. */
export async function submitUploadForm() {
  await pressButton('Upload');
  return screen.findByRole('button', { name: /City Clinic/ });
}

export function listUploadRequests(device: FakeDevice) {
  return device.network.requests.filter((request) => /^POST .*\/documents$/.test(request));
}

export function expectNoLocalFiles(device: FakeDevice) {
  return waitFor(() => expect([...device.files.keys()]).toEqual([]));
}
