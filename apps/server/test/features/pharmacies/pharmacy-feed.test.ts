import { routes } from '@portal/contract/route-table';
import { createPharmacy } from '@portal/test-support/pharmacies';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { pharmacyFeedJob } from '../../../src/features/pharmacies/pharmacy-jobs.ts';
import { FEED_ROW, startFeedListener } from '../../support/pharmacy-feed-listener.ts';
import { createDedicatedServer } from '../../support/test-server.ts';

const feed = await startFeedListener('[]');
const server = await createDedicatedServer({ environment: { PHARMACY_FEED_URL: feed.url } });
const user = await createSignedInUser(server);

beforeEach(async () => {
  Object.assign(feed, { statusCode: 200, body: '[]' });
  await server.runDueJobs();
  await server.database.deleteFrom('pharmacyDuties').execute();
});

async function refreshFeed(rows) {
  feed.body = JSON.stringify(rows);
  await server.runJob(pharmacyFeedJob);
}

async function listPharmacies() {
  return (await user.api.callRoute(routes.searchPharmacies, { body: { city: 'İzmir' } })).items;
}

test('converts a feed row to a 24-hour duty in İzmir', async () => {
  await refreshFeed([{ ...FEED_ROW, BolgeAciklama: '23:00 KAPANIR ' }]);

  expect(await listPharmacies()).toMatchObject([
    {
      name: 'ÖRNEK ECZANESİ',
      city: 'İzmir',
      district: 'KONAK',
      address: 'ÖRNEK SK. NO:1',
      phone: '02320000001',
      latitude: 38.4,
      longitude: 27.1,
      startsAt: '2027-01-11T08:00:00+03:00',
      endsAt: '2027-01-12T08:00:00+03:00',
      note: '23:00 KAPANIR',
    },
  ]);
});

test('replaces a pharmacy that the feed no longer lists for the date', async () => {
  await refreshFeed([FEED_ROW]);

  await refreshFeed([{ ...FEED_ROW, Adi: 'YEDEK' }]);

  expect(await listPharmacies()).toMatchObject([{ name: 'YEDEK' }]);
});

test("keeps last night's duty at 02:00 when the feed has moved to the next date", async () => {
  await refreshFeed([FEED_ROW]);
  await server.clock.setTime('2027-01-12T02:00:00+03:00');

  await refreshFeed([{ ...FEED_ROW, Adi: 'YARIN', Tarih: '2027-01-12T08:00:00' }]);

  expect(await listPharmacies()).toMatchObject([{ name: 'ÖRNEK ECZANESİ' }]);
});

test('keeps the duties that the back office published', async () => {
  await createPharmacy(server, { city: 'İzmir' });

  await refreshFeed([FEED_ROW]);

  expect(await listPharmacies()).toHaveLength(2);
});

test('a successful refresh advances updatedAt', async () => {
  await refreshFeed([FEED_ROW]);
  await server.clock.setTime('2027-01-11T10:00:00+03:00');

  await refreshFeed([FEED_ROW]);

  expect(await listPharmacies()).toMatchObject([{ updatedAt: '2027-01-11T10:00:00+03:00' }]);
});

test.each([
  { statusCode: 503, body: '[]' },
  { statusCode: 200, body: '[]' },
  { statusCode: 200, body: '' },
  { statusCode: 200, body: '<html>Maintenance</html>' },
  { statusCode: 200, body: '{"message":"error"}' },
  { statusCode: 200, body: '[null,{"Adi":"X"}]' },
])('keeps the list and its updatedAt after status $statusCode with $body', async (response) => {
  await refreshFeed([FEED_ROW]);
  Object.assign(feed, response);
  await server.clock.advanceTime({ hours: 1 });

  await server.runJob(pharmacyFeedJob);

  expect(await listPharmacies()).toMatchObject([{ updatedAt: '2027-01-11T09:00:00+03:00' }]);
});

test.each([
  { LokasyonX: '' },
  { LokasyonX: '138.4' },
  { Tarih: '2027-02-30T08:00:00' },
  { Tarih: '0000-01-01T08:00:00' },
  { Adres: 'A\u0000' },
])('skips only the row with %j', async (fields) => {
  await refreshFeed([FEED_ROW, { ...FEED_ROW, Adi: 'HATALI', ...fields }]);

  expect(await listPharmacies()).toMatchObject([{ name: 'ÖRNEK ECZANESİ' }]);
});

test('logs the number of skipped rows', async () => {
  await refreshFeed([FEED_ROW, {}]);

  expect(server.logLines.join('')).toContain('"skippedRowCount":1');
});

test('accepts a row with null in place of the phone number and the note', async () => {
  await refreshFeed([{ ...FEED_ROW, Telefon: null, BolgeAciklama: null }]);

  expect(await listPharmacies()).toMatchObject([{ phone: '', note: null }]);
});

test('lists a repeated row once', async () => {
  await refreshFeed([FEED_ROW, FEED_ROW]);

  expect(await listPharmacies()).toHaveLength(1);
});

test('lists two pharmacies that have the same name', async () => {
  await refreshFeed([FEED_ROW, { ...FEED_ROW, LokasyonX: '38.5' }]);

  expect(await listPharmacies()).toHaveLength(2);
});
