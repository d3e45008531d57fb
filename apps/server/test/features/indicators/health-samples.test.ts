import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createRelative } from '@portal/test-support/family';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  importHealthSamples,
  listIndicatorEntries,
  listIndicatorValues,
  updateIndicatorEntry,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const SAMPLE = {
  externalId: 'scale-1',
  type: 'weight',
  value: 81,
  measuredAt: '2027-01-10T08:00:00+03:00',
};

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('stores a sample once when it repeats within and across concurrent requests', async () => {
  await Promise.all([1, 2, 3].map(() => importHealthSamples(user, [SAMPLE, SAMPLE])));

  expect(await listIndicatorEntries(user, 'weight')).toMatchObject([
    { value: 81, source: 'healthStore' },
  ]);
});

test.each([81, 82])(
  'keeps the time and day of a sample that is sent again from another time zone with the value %d',
  async (value) => {
    await importHealthSamples(user, [SAMPLE]);

    await importHealthSamples(user, [
      { ...SAMPLE, value, measuredAt: '2027-01-09T21:00:00-08:00' },
    ]);

    expect(await listIndicatorEntries(user, 'weight')).toMatchObject([
      { value, measuredAt: SAMPLE.measuredAt },
    ]);
  },
);

test('keeps a manual entry that has the time of a sample', async () => {
  await createIndicatorEntry(server, user, { ...SAMPLE, value: 80 });

  await importHealthSamples(user, [SAMPLE]);

  expect((await listIndicatorValues(user, 'weight')).toSorted()).toEqual([80, 81]);
});

test.each([
  ['an out-of-range value', { value: 900 }],
  ['no value', { value: null }],
  ['an unknown type', { type: 'mood' }],
  ['a future time', { measuredAt: '2027-01-12T08:00:00+03:00' }],
  ['a malformed time', { measuredAt: 'yesterday' }],
  ['a diastolic above the systolic', { type: 'bloodPressure', systolic: 90, diastolic: 100 }],
])('skips and counts a sample with %s', async (_description, attributes) => {
  const invalidSample = { ...SAMPLE, externalId: 'scale-2', ...attributes };

  expect(await importHealthSamples(user, [invalidSample, SAMPLE])).toMatchObject({
    insertedCount: 1,
    skippedCount: 1,
  });
});

test("refuses samples for a relative's profile", async () => {
  const relative = await createRelative(server, user);

  await expect(importHealthSamples(relative, [SAMPLE])).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('refuses more than 5,000 samples in one request', async () => {
  await expect(importHealthSamples(user, Array(5001).fill(SAMPLE))).rejects.toMatchObject({
    errors: [{ field: 'samples' }],
  });
});

test("a record's id deletes its suffixed samples and no other record", async () => {
  await importHealthSamples(user, [
    { ...SAMPLE, externalId: 'record-1#a', value: 60 },
    { ...SAMPLE, externalId: 'record-1#b', value: 61 },
    { ...SAMPLE, externalId: 'record-10#a', value: 62 },
    { ...SAMPLE, externalId: 'record-1!', value: 63 },
  ]);

  await importHealthSamples(user, [], ['record-1']);

  expect((await listIndicatorValues(user, 'weight')).toSorted()).toEqual([62, 63]);
});

describe('supersededImport', () => {
  const importId = randomUUID();

  function sendBatch(body, { api, profileId } = user) {
    return api.callRoute(routes.importHealthSamples, { params: { profileId }, body });
  }

  function supersedeImport({ startTime = SAMPLE.measuredAt, profile = user } = {}) {
    return sendBatch({ supersededImport: { importId, type: 'weight', startTime } }, profile);
  }

  beforeEach(async () => {
    await sendBatch({ samples: [SAMPLE], importId });
  });

  test('deletes a sample that no later import repeated', async () => {
    await supersedeImport();

    expect(await listIndicatorValues(user, 'weight')).toEqual([]);
  });

  test.each([81, 79])('keeps a sample that a later import sent with value=%d', async (value) => {
    await sendBatch({ samples: [{ ...SAMPLE, value }], importId: randomUUID() });

    await supersedeImport();

    expect(await listIndicatorValues(user, 'weight')).toEqual([value]);
  });

  test("keeps another phone's sample", async () => {
    const sample = { ...SAMPLE, externalId: 'scale-2', value: 70 };
    await sendBatch({ samples: [sample], importId: randomUUID() });

    await supersedeImport();

    expect(await listIndicatorValues(user, 'weight')).toEqual([70]);
  });

  test('keeps a sample before startTime', async () => {
    await supersedeImport({ startTime: '2027-01-10T08:00:01+03:00' });

    expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
  });

  test('keeps a sample that the user edited', async () => {
    const [entry] = await listIndicatorEntries(user, 'weight');
    await updateIndicatorEntry(user, entry, { value: 82 });

    await supersedeImport();

    expect(await listIndicatorValues(user, 'weight')).toEqual([82]);
  });

  test("keeps another account's sample", async () => {
    await supersedeImport({ profile: await createSignedInUser(server) });

    expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
  });
});

describe('an imported sample', () => {
  let entry;
  beforeEach(async () => {
    await importHealthSamples(user, [SAMPLE]);
    [entry] = await listIndicatorEntries(user, 'weight');
  });

  test('is updated after an edit at the source', async () => {
    await importHealthSamples(user, [{ ...SAMPLE, value: 79 }]);

    expect(await listIndicatorValues(user, 'weight')).toEqual([79]);
  });

  test('is deleted after a deletion at the source', async () => {
    await importHealthSamples(user, [], [SAMPLE.externalId]);

    expect(await listIndicatorValues(user, 'weight')).toEqual([]);
  });

  test('does not return after the user deletes it', async () => {
    await deleteIndicatorEntry(user, entry.id);

    await importHealthSamples(user, [SAMPLE]);

    expect(await listIndicatorValues(user, 'weight')).toEqual([]);
  });

  test("keeps the user's edit when the source replaces it", async () => {
    await updateIndicatorEntry(user, entry, { value: 82 });

    await importHealthSamples(user, [{ ...SAMPLE, value: 79 }], [SAMPLE.externalId]);

    expect(await listIndicatorValues(user, 'weight')).toEqual([82]);
  });

  test('is unaffected by the same externalId in another account', async () => {
    const otherUser = await createSignedInUser(server);

    await importHealthSamples(otherUser, [{ ...SAMPLE, value: 50 }], [SAMPLE.externalId]);

    expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
  });

  test('has a BMI once there is a height', async () => {
    await createIndicatorEntry(server, user, { type: 'height', value: 180 });

    expect(await listIndicatorValues(user, 'bmi')).toEqual([25]);
  });
});
