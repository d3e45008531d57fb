import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { findFreePort } from '@portal/test-support/free-port';
import { waitUntil } from '@portal/test-support/wait-until';
import { createTemporaryDatabase, dropDatabase } from '../apps/server/dev/database-server.ts';

// The first page load makes Metro compile the whole app.
const STARTUP_TIMEOUT_MS = 300_000;

let output = '';
let previewUrl;
let stopDevCommand;

test.beforeAll(async () => {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  const [serverPort, metroPort] = await Promise.all([findFreePort(), findFreePort()]);
  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
  previewUrl = `http://localhost:${metroPort}`;

  const child = spawn('npm', ['run', 'dev', '--', '--localhost'], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: String(serverPort),
      RCT_METRO_PORT: String(metroPort),
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${serverPort}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  child.stdout.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');

  stopDevCommand = async () => {
    // Ctrl-C sends SIGINT to the whole process group.
    if (child.exitCode === null) process.kill(-child.pid, 'SIGINT');
    await closed;
    await Promise.all([dropDatabase(databaseUrl), rm(storageDirectory, { recursive: true })]);
  };

  await waitUntil(async () => {
    if (child.exitCode !== null)
      throw new Error(`npm run dev exited with code=${child.exitCode}:\n${output}`);
    const metroStatus = await fetch(`${previewUrl}/status`).catch(() => undefined);
    return metroStatus?.ok && output.includes('Demo account');
  }, STARTUP_TIMEOUT_MS);
});

test.afterAll(() => stopDevCommand());

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  const outputOffset = output.length;

  await page.goto(previewUrl);
  await page.getByLabel('Phone number').fill(output.match(/Demo account +(\S+)/)[1]);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page
    .getByLabel('6-digit code')
    .fill(await waitUntil(() => output.slice(outputOffset).match(/sign-in code: (\d{6})/)?.[1]));
  await page.getByRole('button', { name: 'Sign in' }).click();
});

test("Book and a relative's critical result need no scrolling at 360 x 640", async ({ page }) => {
  await page.getByText('Latest indicators').waitFor();

  for (const name of [/^Book$/, /Kemal.*Critical/])
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});

test('npm run dev leads to a booked appointment', async ({ page }) => {
  const clickButton = (name) => page.getByRole('button', { name }).click();

  for (const name of [/^Book$/, /^Video call/, /^Paediatrics$/, 'Any doctor'])
    await clickButton(name);
  // The last available day is free of the demo account's other appointments.
  await page
    .getByRole('button', { name: /^\w+day,? \d+ \w+ \d{4}$/, disabled: false })
    .last()
    .click();
  await clickButton(/^15:30$/);
  await clickButton('Confirm booking');

  await expect(page.getByText('Appointment booked')).toBeVisible();
});
