import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

// The headless shell, which Playwright also uses by default, takes a third less processor time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'dot',
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    // Without these, the headless shell hides its addresses behind mDNS and no call connects.
    permissions: ['camera', 'microphone'],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'browser', testIgnore: ['dev-command.spec.ts', 'relay.spec.ts'] },
    // It runs last, because `npm run dev` rebuilds the pages that the other tests load.
    { name: 'dev-command', testMatch: 'dev-command.spec.ts', dependencies: ['browser'] },
    { name: 'relay', testMatch: 'relay.spec.ts' },
  ],
});
