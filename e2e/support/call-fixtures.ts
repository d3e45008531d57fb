import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { build } from 'vite';
import { createTemporaryDatabase, dropDatabase } from '../../apps/server/dev/database-server.ts';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { startTestServer } from '../../apps/server/test/support/start-test-server.ts';
import { recordPeerConnections } from './media-statistics.ts';

async function bundlePatientPeer() {
  const entry = path.join(import.meta.dirname, 'patient-peer.ts');
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, lib: { entry, formats: ['iife'], name: 'patientPeer' } },
  });
  return output[0].code;
}

/** `page` is the clinician's call page, for a video appointment that starts in 5 minutes. */
export const test = baseTest.extend({
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnvironment }, provide) => {
      const databaseUrl = await createTemporaryDatabase();
      const server = await startTestServer({
        databaseUrl,
        environment: serverEnvironment,
        overrides: { clock: systemClock },
      });

      await provide(server);
      await server.stop();
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  patientScript: [async ({}, provide) => provide(await bundlePatientPeer()), { scope: 'worker' }],

  user: async ({ server }, provide) => provide(await createSignedInUser(server)),

  appointment: async ({ server, user }, provide) =>
    provide(await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 })),

  page: async ({ page, server, appointment }, provide) => {
    const { link } = await createClinician(server, appointment);
    await recordPeerConnections(page);
    await page.goto(link.url);

    await provide(page);
  },

  joinAsPatient: async ({ browser, server, user, appointment, patientScript }, provide) => {
    const context = await browser.newContext();

    await provide(async () => {
      const patientPage = await context.newPage();
      await recordPeerConnections(patientPage);
      await patientPage.goto(`${server.url}/health`);
      await patientPage.evaluate(patientScript);

      const options = {
        token: user.token,
        profileId: user.profileId,
        callRoomId: appointment.callRoomId,
      };
      await patientPage.evaluate((options) => window.joinAsPatient(options), options);
      return patientPage;
    });
    await context.close();
  },

  /** The patient's page, once both participants are connected. */
  patientPage: async ({ page, joinAsPatient }, provide) => {
    await page.getByRole('button', { name: 'Join call' }).click();
    await expect(page.getByText('Waiting for the patient')).toBeVisible();
    const patientPage = await joinAsPatient();
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();

    await provide(patientPage);
  },
});
