import { createChild, createPendingRelative, createRelative } from '@portal/test-support/family';
import { createEmailAddress, createSignedInUser, receiveCode } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const RELATION_ERROR = /birth date does not fit the relationship/;

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('marks a relative whose hospital records are not connected', async () => {
  await createRelative(server, user);

  await renderPortal({ user, initialUrl: '/family' });

  expect(
    await screen.findByRole('button', { name: /Mehmet Test.*Records not connected/ }),
  ).toBeOnTheScreen();
});

describe('adding a parent', () => {
  async function enterParent(birthYear: number) {
    await renderPortal({ user, initialUrl: '/add-relative' });
    await pressControl('radio', 'Parent');
    await enterText('Full name', 'Fatma Test');
    await enterText('Day', '3');
    await enterText('Month', '10');
    await enterText('Year', String(birthYear));
  }

  async function submitTwoYearOld() {
    await enterParent(new Date().getFullYear() - 2);
    await pressButton('Add as guardian');
  }

  test('shows a field error for a two-year-old', async () => {
    await submitTwoYearOld();

    expect(await screen.findByText(RELATION_ERROR)).toBeOnTheScreen();
  });

  test('removes that error when the relationship is corrected', async () => {
    await submitTwoYearOld();
    await screen.findByText(RELATION_ERROR);

    await pressControl('radio', 'Child');

    await waitFor(() => expect(screen.queryByText(RELATION_ERROR)).toBeNull());
  });

  test("refuses a pending relative's ID number", async () => {
    const { identityNumber } = await createPendingRelative(server, user);
    await enterParent(1955);
    await enterText('National ID number', identityNumber);
    await enterText("Relative's email address", createEmailAddress());

    await pressButton('Send consent code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has this ID number/);
  });
});

describe('editing the selected relative', () => {
  async function openEditForm({ profileId }) {
    await renderPortal({ user, initialUrl: `/family/${profileId}?profileId=${profileId}` });
    await pressButton('Edit details');
  }

  test('corrects a name without new consent', async () => {
    await openEditForm(await createRelative(server, user));

    await enterText('Full name', 'Mehmet Kaya');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Switch to Mehmet Kaya' })).toBeOnTheScreen();
  });

  test("corrects an adult's birth date with a new code", async () => {
    const relative = await createRelative(server, user);
    await openEditForm(relative);

    await enterText('Year', '1951');
    const { verificationCode } = await receiveCode(server, relative.email, async () => {
      await pressButton('Save');
      await screen.findByLabelText('6-digit code');
    });
    await enterText('6-digit code', verificationCode);
    await pressButton('Confirm code');
    await pressButton('Done');

    expect(await screen.findByText('20 February 1951')).toBeOnTheScreen();
  });

  test("corrects a child's birth date with a new declaration", async () => {
    const child = await createChild(server, user);
    await openEditForm(child);

    await enterText('Day', '11');
    await pressControl('switch', /legal guardian/);
    await pressButton('Save');

    expect(await screen.findByText(`11 May ${child.birthDate.slice(0, 4)}`)).toBeOnTheScreen();
  });
});

describe('the end of a link', () => {
  let relative, device;
  beforeEach(async () => {
    relative = await createRelative(server, user);
    device = await renderPortal({ user, initialUrl: `/family/${relative.profileId}` });
    await screen.findByText('Active');
  });

  test('is explained when the relative withdraws consent', async () => {
    await fetch(relative.revocationUrl, { method: 'POST' });
    await screen.findByText('Revoked');

    expect(device.dialogs.showMessage.mock.calls).toEqual([
      ['Mehmet Test withdrew consent, so you can no longer see their records.'],
    ]);
  });

  test('needs no message when the account holder revokes', async () => {
    await pressButton('Revoke link');
    await screen.findByText('Revoked');

    expect(device.dialogs.showMessage).not.toHaveBeenCalled();
  });
});
