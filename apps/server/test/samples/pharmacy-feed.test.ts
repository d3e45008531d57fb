import { readFile } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { pharmacyFeedJob } from '../../src/features/pharmacies/pharmacy-jobs.ts';
import { startFeedListener } from '../support/pharmacy-feed-listener.ts';
import { getSamplePath } from '../support/samples-directory.ts';
import { createDedicatedServer } from '../support/test-server.ts';

const sampleText = await readFile(getSamplePath('pharmacy/izmir_duty_2026-11-10.json'), 'utf8');
const sampleRows = JSON.parse(sampleText);
const feed = await startFeedListener(sampleText);
const server = await createDedicatedServer({ environment: { PHARMACY_FEED_URL: feed.url } });
const user = await createSignedInUser(server);

beforeEach(async () => {
  await server.clock.setTime('2026-11-10T09:00:00+03:00');
  await server.runJob(pharmacyFeedJob);
  await server.clock.setTime('2026-11-11T02:00:00+03:00');
});

async function searchPharmacies(body = { latitude: 38.42, longitude: 27.14 }) {
  return (await user.api.callRoute(routes.searchPharmacies, { body })).items;
}

test('lists all 73 pharmacies at 02:00 the next morning', async () => {
  expect(await searchPharmacies()).toHaveLength(73);
});

test('each pharmacy is the nearest one at its own coordinates', async () => {
  for (const row of sampleRows) {
    const position = { latitude: Number(row.LokasyonX), longitude: Number(row.LokasyonY) };

    const [nearest] = await searchPharmacies(position);

    expect(nearest).toMatchObject({ ...position, phone: row.Telefon, distanceMeters: 0 });
  }
});

test('every pharmacy is within 120 km of the centre of İzmir', async () => {
  const pharmacies = await searchPharmacies();

  expect(pharmacies.at(-1).distanceMeters).toBeLessThan(120_000);
});

test('exactly the rows with BolgeAciklama have a note', async () => {
  const pharmacies = await searchPharmacies();

  expect(Object.fromEntries(pharmacies.map(({ phone, note }) => [phone, note]))).toEqual(
    Object.fromEntries(sampleRows.map((row) => [row.Telefon, row.BolgeAciklama.trim() || null])),
  );
});

test('the four numbered Bornova regions are one district', async () => {
  expect(await searchPharmacies({ city: 'izmir', district: 'Bornova' })).toHaveLength(4);
});
