import { listDocuments } from '@portal/test-support/documents';
import { createLabPackage } from '@portal/test-support/home-care';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterVisitDetails, findTimelineEntry } from '../support/home-care';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function sendRequestWithFault(fault) {
  const device = await renderPortal({ user, initialUrl: '/home-care' });
  device.network.injectFault({ method: 'POST', pathPattern: /documents$/, ...fault });
  device.filePicker.setNextFile({ content: createPng(), name: null, mimeType: 'image/png' });

  await pressButton(/^Doctor's request form/);
  await pressButton('Take a photo');
  await pressButton('Continue');
  await enterVisitDetails();
  await pressButton('Send request');
  return device;
}

test('asks the user to keep the app open during the upload', async () => {
  await sendRequestWithFault({ stage: 'requestLost', isPending: true });

  expect(await screen.findByText(/Keep the app open/)).toBeOnTheScreen();
});

test.each(['requestLost', 'responseLost'])(
  'sending again stores the photo once after a failure with stage=%s',
  async (stage) => {
    await sendRequestWithFault({ stage });
    await screen.findByRole('alert');

    await pressButton('Send request');
    await findTimelineEntry('Awaiting price');

    expect(await listDocuments(user)).toHaveLength(1);
  },
);

test('removes the uploaded photo of a request that was discarded offline', async () => {
  const device = await sendRequestWithFault({
    pathPattern: /home-care-requests$/,
    stage: 'requestLost',
    isPending: true,
  });
  await waitFor(async () => expect(await listDocuments(user)).toHaveLength(1));
  await setConnected(device, false);

  await pressButton('Close');
  await screen.findByText('Start a request');
  await setConnected(device, true);

  await waitFor(async () => expect(await listDocuments(user)).toEqual([]));
});

test('removes the uploaded photo at the next launch when the app is killed with the form open', async () => {
  const device = await sendRequestWithFault({
    pathPattern: /home-care-requests$/,
    stage: 'requestLost',
    isPending: true,
  });
  await waitFor(async () => expect(await listDocuments(user)).toHaveLength(1));
  // A killed app sends nothing, but an unmounted one could.
  await setConnected(device, false);

  await restartPortal(device);
  await setConnected(device, true);

  await waitFor(async () => expect(await listDocuments(user)).toEqual([]));
});

test("a request without a form does not take over another screen's interrupted photo", async () => {
  const { name } = await createLabPackage(server);
  const device = await renderPortal({ user, initialUrl: '/home-care' });

  await pressButton(/^Lab package/);
  await screen.findByRole('radio', { name: new RegExp(`^${name}`) });

  expect(device.filePicker.recoverPickedFiles).not.toHaveBeenCalled();
});
