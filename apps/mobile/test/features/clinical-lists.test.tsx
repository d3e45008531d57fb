import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
  updateClinicalItem,
} from '@portal/test-support/clinical-lists';
import { uploadDocument } from '@portal/test-support/documents';
import { createChild } from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test("lists the hospital's medicine on hold apart, with every step of its dosage", async () => {
  const patient = await createLinkedPatient(server, user);
  await publishClinicalItem(server, patient, 'medication', {
    name: 'Prednisolone',
    status: 'onHold',
    dosage: '4 tablets\n2 tablets',
  });
  await renderPortal({ user, initialUrl: '/health' });

  await pressButton(/^Medicines/);

  expect(
    await screen.findByRole('button', {
      name: /^Prednisolone.*On hold.*• 4 tablets.• 2 tablets.*From the hospital$/s,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Not current' })).toBeOnTheScreen();
});

test("a search opens the hospital's allergy, which cannot be edited", async () => {
  await publishClinicalItem(server, await createLinkedPatient(server, user), 'allergy');
  await renderPortal({ user, initialUrl: '/timeline' });

  await enterText(/^Search/, 'penic');
  await pressButton(/^Penicillin/);

  await screen.findByText(/^Only the hospital can change/);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('adds a suggested medicine once although the response is lost', async () => {
  const device = await renderPortal({ user, initialUrl: '/clinical-lists/medication' });
  await pressButton('Add a medicine');
  await enterText('Medicine', 'metfo');
  await pressButton('Add metformin');
  device.network.injectFault({
    method: 'POST',
    pathPattern: /clinical-items$/,
    stage: 'responseLost',
  });

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'metformin' });
  expect(await listClinicalItems(user, 'medication')).toMatchObject([{ name: 'metformin' }]);
});

test('an edit takes a year alone, and keeps what another phone has changed', async () => {
  const item = await createClinicalItem(user, 'condition');
  await renderPortal({ user, initialUrl: `/clinical-items/${item.id}` });
  await pressButton('Edit');
  await enterText('Year', '1998');
  await updateClinicalItem(user, item, { note: 'Worse in spring' });

  await pressButton('Save');

  expect(await screen.findByText('1998')).toBeOnTheScreen();
  expect(screen.getByText('Worse in spring')).toBeOnTheScreen();
});

test('an empty allergy list says "None recorded" until the user states that there is none', async () => {
  await renderPortal({ user, initialUrl: '/clinical-lists/allergy' });
  await screen.findByRole('heading', { name: 'None recorded' });

  await pressButton('Record “No known allergies”');

  expect(await screen.findByRole('heading', { name: 'No known allergies' })).toBeOnTheScreen();
});

test('refuses "none" as the name of an allergy', async () => {
  await renderPortal({ user, initialUrl: '/add-clinical-item/allergy' });
  await enterText('Allergic to', 'None');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^If there are no allergies/);
});

test("adds a prescription's medicines in one step", async () => {
  const rxNames = ['Aspirin', 'Coraspin'];
  const { id } = await uploadDocument(server, user, { category: 'prescription', rxNames });
  await renderPortal({ user, initialUrl: `/records/${id}` });

  await pressButton('Add to current medicines');

  expect(
    await screen.findByText('Added to current medicines: Aspirin, Coraspin'),
  ).toBeOnTheScreen();
});

test('a link that selects a relative empties the open form', async () => {
  const child = await createChild(server, user);
  await renderPortal({ user, initialUrl: '/add-clinical-item/allergy' });
  await enterText('Allergic to', 'Penicillin');

  await act(async () => router.setParams({ profileId: child.profileId }));

  await screen.findByText(`Acting for ${child.name}`);
  expect(screen.queryByDisplayValue('Penicillin')).toBeNull();
});
