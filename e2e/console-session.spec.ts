import { expect } from '@playwright/test';
import { createHomeCareRequest, getHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import {
  chooseAccount,
  clickButton,
  expectNoAxeViolations,
  signIn,
  submitDialog,
  test,
} from './support/console-fixtures.ts';

const REASON = 'The address is outside our area.';

async function endSessionDuringCancellation(page, server) {
  const user = await createSignedInUser(server, { name: 'Selim Session' });
  const request = await createHomeCareRequest(server, user);
  await signIn(page, 'homeCare', `/home-care/${request.id}`);
  await clickButton(page, 'Cancel request');
  await page.getByLabel('Reason').fill(REASON);

  await server.database.deleteFrom('staffSessions').execute();
  await clickButton(page.getByRole('dialog'), 'Cancel request');
  await expect(page.getByRole('heading', { name: 'Your session has ended' })).toBeVisible();

  return { user, request };
}

async function signInAgain(page, role: string) {
  const [signInTab] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(page, 'Sign in again'),
  ]);
  await Promise.all([signInTab.waitForEvent('close'), chooseAccount(signInTab, role)]);
}

test('an ended session hides the patient, and keeps typed text for the same person', async ({
  page,
  server,
}) => {
  const { user, request } = await endSessionDuringCancellation(page, server);
  await expect(page.getByText(user.name).filter({ visible: true })).toHaveCount(0);
  await expectNoAxeViolations(page);

  await signInAgain(page, 'homeCare');
  await submitDialog(page, 'Cancel request');

  expect((await getHomeCareRequest(user, request)).history.at(-1).note).toBe(REASON);
});

test("another person's sign-in discards the hidden page", async ({ page, server }) => {
  const { user } = await endSessionDuringCancellation(page, server);

  await signInAgain(page, 'administrator');

  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(page.getByText(user.name)).toHaveCount(0);
});

test('signing out also ends the session in another tab', async ({ page, context }) => {
  await signIn(page, 'homeCare');
  const otherTab = await context.newPage();
  await otherTab.goto('/console');

  await clickButton(otherTab, 'Sign out');

  await expect(page.getByRole('heading', { name: 'Your session has ended' })).toBeVisible();
});
