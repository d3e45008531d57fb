import { createAppointment } from '@portal/test-support/appointments';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import { uploadDocument } from '@portal/test-support/documents';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { chooseSchedule } from '../support/home-care';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function dropNextResponse(method: string, pathPattern: RegExp) {
  device.network.injectFault({ method, pathPattern, stage: 'responseLost' });
}

test('shows the link to a child whose addition lost its response', async () => {
  device = await renderPortal({ user, initialUrl: '/add-relative' });
  await pressControl('radio', 'Child');
  await enterText('Full name', 'Can Test');
  await enterText('Day', '3');
  await enterText('Month', '10');
  await enterText('Year', String(new Date().getFullYear() - 5));
  await enterText('National ID number', '11122233344');
  await pressControl('switch', /legal guardian/);
  dropNextResponse('POST', /profiles$/);

  await pressButton('Add as guardian');

  expect(await screen.findByText('The link is active')).toBeOnTheScreen();
});

test('returns to a home care request whose new date lost its response', async () => {
  const request = await createHomeCareRequest(server, user);
  device = await renderPortal({ user, initialUrl: `/home-care/${request.id}` });
  await pressButton(/^Edit|^Change/);
  await chooseSchedule();
  dropNextResponse('PUT', /schedule$/);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Pay / })).toBeOnTheScreen();
});

test('shows a medicine whose edit lost its response', async () => {
  const item = await createClinicalItem(user, 'medication');
  device = await renderPortal({ user, initialUrl: `/clinical-items/${item.id}` });
  await pressButton('Edit');
  await enterText('Medicine', 'Parol');
  dropNextResponse('PATCH', /clinical-items/);

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Parol' })).toBeOnTheScreen();
});

/** The first `lossCount` responses fail, after the live event has replaced the screen's content. */
async function deleteWithLostResponses(pathPattern: RegExp, lossCount: number) {
  const { promise: delay, resolve } = Promise.withResolvers<void>();
  for (let index = 0; index < lossCount; index++)
    device.network.injectFault({ method: 'DELETE', pathPattern, stage: 'responseLost', delay });

  await pressButton(/^Delete/);
  await screen.findByText('This item is no longer available.');
  resolve();
}

test('closes a medicine whose deletion lost its response', async () => {
  await createClinicalItem(user, 'medication', { name: 'Parol' });
  device = await renderPortal({ user, initialUrl: '/clinical-lists/medication' });
  await pressButton(/^Parol/);

  await deleteWithLostResponses(/clinical-items/, 1);

  expect(await screen.findByRole('button', { name: 'Add a medicine' })).toBeOnTheScreen();
});

test('shows a medicine whose new reminder lost two responses', async () => {
  const item = await createClinicalItem(user, 'medication');
  device = await renderPortal({ user, initialUrl: `/clinical-items/${item.id}` });
  await pressButton(/remind/i);
  dropNextResponse('PUT', /reminder$/);
  dropNextResponse('PUT', /reminder$/);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('closes a document whose deletion lost two responses', async () => {
  await uploadDocument(server, user, { title: 'Thyroid tests' });
  await uploadDocument(server, user, { title: 'Chest X-ray' });
  device = await renderPortal({ user, initialUrl: '/records' });
  await pressButton(/Thyroid tests/);

  await deleteWithLostResponses(/documents/, 2);

  expect(await screen.findByRole('button', { name: /Chest X-ray/ })).toBeOnTheScreen();
});

test('shows a sharing selection whose saving lost two responses', async () => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  const appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
  device = await renderPortal({ user, initialUrl: `/appointments/${appointment.id}` });
  await pressButton('Choose what to share');
  await pressControl('switch', 'Pulse');
  dropNextResponse('PUT', /shar/);
  dropNextResponse('PUT', /shar/);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
});
