import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { findFreePort } from '@portal/test-support/free-port';
import { createTemporaryDatabase, dropDatabase } from '../../apps/server/dev/database-server.ts';
import { startIdentityProvider } from '../../apps/server/dev/identity-provider/start-identity-provider.ts';
import { startTestServer } from '../../apps/server/test/support/start-test-server.ts';

/** `server` has a fake clock and the local provider. Tests share it, so each uses its own names. */
export const test = baseTest.extend({
  // axe would measure the contrast of a dialog that is still fading in.
  contextOptions: { reducedMotion: 'reduce' },
  viewport: { width: 1366, height: 768 },

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const port = await findFreePort();
      const provider = await startIdentityProvider(`http://127.0.0.1:${port}`);
      const databaseUrl = await createTemporaryDatabase();
      const server = await startTestServer({
        databaseUrl,
        environment: { ...provider.environment, PORT: String(port) },
      });

      await provide(server);
      await Promise.all([server.stop(), provider.stop()]);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(`${server.url}/console/`),
});

export function clickButton(scope, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function chooseOption(page, label: string, optionName: string) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).first().click();
}

export function chooseAccount(providerPage, role: string) {
  return providerPage.getByRole('link', { name: role }).click();
}

/** Opens `path` and signs in as the sample staff member who has `role`. */
export async function signIn(page, role: string, path = '/') {
  await page.goto(`#${path}`);
  await clickButton(page, 'Sign in');
  await chooseAccount(page, role);
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function fillDialog(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    await page.getByRole('dialog').getByLabel(label, { exact: true }).fill(text);
}

/** Fills the open dialog's fields by label, submits it and waits until it has closed. */
export async function submitDialog(page, buttonName: string, textByLabel = {}) {
  const dialog = page.getByRole('dialog');
  await fillDialog(page, textByLabel);

  await clickButton(dialog, buttonName);
  await expect(dialog).toBeHidden();
}

/** For a dialog whose button has the name of the button in `scope` that opens it. */
export async function performAction(page, buttonName: string, textByLabel = {}, scope = page) {
  await clickButton(scope, buttonName);
  await submitDialog(page, buttonName, textByLabel);
}

export async function expectNoAxeViolations(page) {
  // The legacy mode opens no second page, which only frames of another origin would need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}
