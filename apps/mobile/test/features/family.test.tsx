import { HOUR_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import {
  createChild,
  createPendingRelative,
  createRelative,
  revokeRelative,
} from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIdentityNumber,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  setAppStatus,
  setConnected,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { readPersistedCache, waitUntilRouteCached } from '../support/stored-values';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function submitCode(verificationCode: string) {
  await enterText('6-digit code', verificationCode);
  await pressButton('Confirm code');
}

describe('adding a relative', () => {
  async function fillIdentity(relation: string, ageYears: number) {
    await renderPortal({ user, initialUrl: '/family' });
    await pressButton('Add a relative');

    await pressControl('radio', relation);
    await enterText('Full name', 'Deniz Test');
    await enterText('Day', '3');
    await enterText('Month', '10');
    await enterText('Year', String(new Date().getFullYear() - ageYears));
    await enterText('National ID number', createIdentityNumber());
  }

  test("asks for an adult's consent code", async () => {
    await fillIdentity('Parent', 70);
    await enterText("Relative's email address", createEmailAddress());

    await pressButton('Send consent code');

    expect(await screen.findByText('Ask Deniz Test for the code')).toBeOnTheScreen();
  });

  test("refuses the account's own address", async () => {
    await fillIdentity('Parent', 70);
    await enterText("Relative's email address", user.email);

    await pressButton('Send consent code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/own email address, not yours/);
  });

  test('links a child by guardian declaration', async () => {
    await fillIdentity('Child', 8);
    await pressControl('switch', /legal guardian/);

    await pressButton('Add as guardian');

    expect(await screen.findByText('The link is active')).toBeOnTheScreen();
  });

  test('offers a call to HELP_PHONE when the family list is full', async () => {
    await fillIdentity('Child', 8);
    await pressControl('switch', /legal guardian/);
    await Promise.all(Array.from({ length: 20 }, () => createChild(server, user)));

    await pressButton('Add as guardian');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Remove a relative/);
    expect(screen.getByRole('button', { name: 'Call the hospital' })).toBeOnTheScreen();
  });

  test('requires the declaration for a child', async () => {
    await fillIdentity('Child', 8);

    await pressButton('Add as guardian');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Confirm the declaration/);
  });
});

describe('managing a link', () => {
  test('accepts a resent code', async () => {
    const relative = await createPendingRelative(server, user);
    await renderPortal({ user, initialUrl: `/relative-consent/${relative.profileId}` });

    const { verificationCode } = await receiveCode(server, relative.email, async () => {
      await pressButton('Send a new code');
      await screen.findByText(/We sent another email/);
    });
    await submitCode(verificationCode);

    expect(await screen.findByText('The link is active')).toBeOnTheScreen();
  });

  test('revokes an active link', async () => {
    const relative = await createRelative(server, user);
    await renderPortal({ user, initialUrl: `/family/${relative.profileId}` });

    await pressButton('Revoke link');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  test('renews a revoked link with a new address', async () => {
    const relative = await createRelative(server, user);
    await revokeRelative(relative);
    const email = createEmailAddress();
    await renderPortal({ user, initialUrl: '/family' });

    await pressButton(/Mehmet Test.*Revoked/);
    await pressButton('Renew link');
    await enterText("Relative's email address", email);
    const { verificationCode } = await receiveCode(server, email, async () => {
      await pressButton('Send consent code');
      await screen.findByLabelText('6-digit code');
    });
    await submitCode(verificationCode);
    await pressButton('Done');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('Switch shows Home for the relative', async () => {
    const relative = await createRelative(server, user);
    await renderPortal({ user, initialUrl: `/family/${relative.profileId}` });

    await pressButton(`Switch to ${relative.name}`);

    expect(
      await screen.findByRole('radio', { name: relative.name, checked: true }),
    ).toBeOnTheScreen();
  });

  test('the profile switcher omits a pending relative', async () => {
    const relative = await createPendingRelative(server, user);
    await renderPortal({ user });

    await screen.findByRole('radio', { name: user.name });

    expect(screen.queryByRole('radio', { name: relative.name })).toBeNull();
  });
});

describe("a relative's data", () => {
  const DIAGNOSIS = 'Type 2 diabetes';
  let relative;
  let device;

  async function openRelativeVisits() {
    await pressControl('radio', relative.name);
    await pressTab('Health');
    await pressButton(/^Visits/);
  }

  beforeEach(async () => {
    relative = await createRelative(server, user);
    await publishVisit(server, await createLinkedPatient(server, relative), { summary: DIAGNOSIS });

    device = await renderPortal({ user });
    await openRelativeVisits();
    await screen.findByText(DIAGNOSIS);
    await waitUntilRouteCached(device, routes.listVisits, DIAGNOSIS);
  });

  test('leaves every screen when the relative revokes', async () => {
    await fetch(relative.revocationUrl, { method: 'POST' });

    await screen.findByRole('radio', { name: user.name, checked: true });
    expect(screen.queryByText(DIAGNOSIS, { includeHiddenElements: true })).toBeNull();
  });

  test('leaves the persisted cache when the relative revokes', async () => {
    await fetch(relative.revocationUrl, { method: 'POST' });

    await waitFor(async () => expect(await readPersistedCache(device)).not.toContain(DIAGNOSIS));
  });

  test('is removed at the next connection after a revocation while offline', async () => {
    await setConnected(device, false);
    await fetch(relative.revocationUrl, { method: 'POST' });

    await setConnected(device, true);

    await waitFor(async () => expect(await readPersistedCache(device)).not.toContain(DIAGNOSIS));
  });

  test.each([
    { hours: 71, expectedText: DIAGNOSIS },
    { hours: 73, expectedText: 'This could not be loaded' },
  ])(
    'shows "$expectedText" on a start after $hours hours offline',
    async ({ hours, expectedText }) => {
      await setConnected(device, false);
      device.clock.advanceTime(hours * HOUR_MS);

      await restartPortal(device);
      await openRelativeVisits();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('leaves the screen on a return from the background after 73 hours offline', async () => {
    await setConnected(device, false);
    await setAppStatus(device, 'background');
    device.clock.advanceTime(73 * HOUR_MS);

    await setAppStatus(device, 'active');

    await screen.findByText('This could not be loaded');
    expect(screen.queryByText(DIAGNOSIS)).toBeNull();
  });
});
