import { routes } from '@portal/contract/route-table';
import { listDocuments, uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

// `user.api` is the other phone.
let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test("a document edit keeps the other phone's note", async () => {
  const { id: documentId } = await uploadDocument(server, user);
  await renderPortal({ user, initialUrl: `/documents/${documentId}/edit` });
  await enterText('Facility name', 'City Clinic');
  await user.api.callRoute(routes.updateDocument, {
    params: { profileId: user.profileId, documentId },
    body: { note: 'Fasting' },
  });

  await pressButton('Save');

  await waitFor(async () =>
    expect(await listDocuments(user)).toMatchObject([{ facility: 'City Clinic', note: 'Fasting' }]),
  );
});

test("a profile edit keeps the other phone's birth date", async () => {
  const { personalDetails } = await user.api.callRoute(routes.getAccount, {});
  await renderPortal({ user, initialUrl: '/edit-profile' });
  await enterText('Full name', 'Ayşe Yılmaz');
  await user.api.callRoute(routes.savePersonalDetails, {
    body: { ...personalDetails, birthDate: '1970-02-03' },
  });

  await pressButton('Save');

  await waitFor(async () =>
    expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({
      personalDetails: { name: 'Ayşe Yılmaz', birthDate: '1970-02-03' },
    }),
  );
});

test('a preference switch keeps the type that the other phone muted', async () => {
  const device = await renderPortal({ user, initialUrl: '/settings/notifications' });
  await screen.findByRole('switch', { name: /Show details/ });
  device.network.delayGets(/notification-preferences$/);
  await user.api.callRoute(routes.saveNotificationPreferences, {
    body: { mutedTypes: ['result-ready'], showsDetails: false },
  });

  await pressControl('switch', /Show details/);
  await screen.findByRole('switch', { name: /Show details/, checked: true });

  expect(await user.api.callRoute(routes.getNotificationPreferences, {})).toEqual({
    mutedTypes: ['result-ready'],
    showsDetails: true,
  });
});

test("an English phone adopts the account's Turkish without overwriting it", async () => {
  await user.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  await renderPortal({ user, initialUrl: '/settings' });
  await screen.findByRole('button', { name: 'Çıkış yap' });

  expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({ language: 'tr' });
});

test('an open app follows the language that the other phone chooses', async () => {
  await renderPortal({ user, initialUrl: '/settings' });
  await screen.findByRole('button', { name: 'Sign out' });

  await user.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  expect(await screen.findByRole('button', { name: 'Çıkış yap' })).toBeOnTheScreen();
});
