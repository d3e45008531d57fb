import { routes } from '@portal/contract/route-table';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

test.each([
  ['the server ends the session', (user) => user.api.callRoute(routes.deleteSession, {})],
  ['the records link ends', (user) => unlinkPatient(server, user)],
])('a downloaded export is deleted when %s', async (_cause, endAccess) => {
  const user = await createSignedInUser(server);
  await createLinkedPatient(server, user);
  const device = await renderPortal({ user });
  await screen.findByText('No appointments yet');
  await waitForLiveConnection(device);

  const { localFiles } = device;
  const location = { area: 'downloads', profileId: user.profileId, fileName: 'record.zip' };
  const uri = localFiles.prepareFileUri(location);
  await localFiles.writeFile(uri, new Uint8Array(1));

  await endAccess(user);

  await waitFor(() => expect(localFiles.hasFile(uri)).toBe(false));
});
