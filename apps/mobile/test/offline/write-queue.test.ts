import { randomUUID } from 'node:crypto';
import { createApiClient } from '@portal/contract/api-client';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  listIndicatorValues,
} from '@portal/test-support/indicators';
import { entryQueueHandler } from '../../src/features/indicators/entry-queue-handler';
import { mergeLatestEntries } from '../../src/features/indicators/visible-entries';
import { WriteQueue } from '../../src/offline/write-queue';
import { createAccountServices } from '../support/account-services';
import { server } from '../support/server';

const PULSE = { type: 'pulse', value: 72, measuredAt: '2025-01-10T08:00:00+03:00', note: '' };
const FUTURE_PULSE = { ...PULSE, measuredAt: '2199-01-01T08:00:00+03:00' };

let services, user, device, queue, applyChange;

beforeEach(async () => {
  services = await createAccountServices();
  ({ user, device } = services);
  applyChange = jest.fn(async () => {});
  await startQueue();
});

async function startQueue() {
  queue = new WriteQueue(services, { applyChange }, [entryQueueHandler]);
  await queue.loadProfiles([user.profileId]);
}

async function addEntry(payload = PULSE) {
  const id = randomUUID();
  await queue.addItem({ id, profileId: user.profileId, kind: entryQueueHandler.kind, payload });
  return id;
}

function editValue(entryId, value) {
  return queue.changeItem(entryId, { status: 'pending', payload: { ...PULSE, value } });
}

async function flushWithFault(stage) {
  device.network.injectFault({ method: 'POST', pathPattern: /indicator-entries/, stage });
  await queue.flushItems();
}

async function flushAndReadState() {
  await queue.flushItems();

  return {
    serverValues: await listIndicatorValues(user, 'pulse'),
    queueStatuses: queue.items.getSnapshot().map((entry) => entry.status),
  };
}

test('sends every entry of concurrent additions', async () => {
  await Promise.all([addEntry(), addEntry(), addEntry()]);

  expect(await flushAndReadState()).toEqual({ serverValues: [72, 72, 72], queueStatuses: [] });
});

test("sends an entry again after a proxy's rate limit page", async () => {
  const fetchThroughProxy = jest
    .fn(fetch)
    .mockResolvedValueOnce(new Response('Too Many Requests', { status: 429 }));
  services.api = createApiClient({
    baseUrl: server.url,
    token: user.token,
    fetch: fetchThroughProxy,
  });
  await startQueue();
  await addEntry();
  await queue.flushItems();

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
});

describe.each(['requestLost', 'responseLost'])('after a failure with stage=%s', (stage) => {
  let entryId;
  beforeEach(async () => {
    entryId = await addEntry();
    await flushWithFault(stage);
  });

  test('stores the entry once', async () => {
    expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
  });

  test('applies an edit of the queued entry', async () => {
    await editValue(entryId, 75);

    expect(await flushAndReadState()).toEqual({ serverValues: [75], queueStatuses: [] });
  });

  test('applies a deletion of the queued entry', async () => {
    await queue.changeItem(entryId, { status: 'deleted' });

    expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
  });
});

test('drops an entry that was stored and then deleted on another device', async () => {
  const entryId = await addEntry();
  await flushWithFault('responseLost');

  await deleteIndicatorEntry(user, entryId);

  expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
});

test('keeps an edit that is made during a flush', async () => {
  const entryId = await addEntry();
  applyChange.mockImplementationOnce(() => editValue(entryId, 75));

  await queue.flushItems();

  expect(await flushAndReadState()).toEqual({ serverValues: [75], queueStatuses: [] });
});

test('keeps a rejected entry without blocking later ones', async () => {
  await addEntry(FUTURE_PULSE);
  await addEntry();

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: ['rejected'] });
});

test('sends a rejected entry after it is corrected', async () => {
  const entryId = await addEntry(FUTURE_PULSE);
  await queue.flushItems();

  await queue.changeItem(entryId, { status: 'pending', payload: PULSE });

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
});

test('reports a failed write and keeps the earlier entry', async () => {
  await addEntry();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(addEntry({ ...PULSE, value: 90 })).rejects.toThrow('I/O error');

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
});

test('loads an entry at the next attempt after a failed read', async () => {
  await addEntry();
  jest.spyOn(device.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await startQueue();

  await queue.loadProfiles([user.profileId]);

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
});

test('a corrupt value blocks neither an earlier nor a later entry', async () => {
  await addEntry();
  const corruptEntryId = await addEntry({ ...PULSE, value: 90 });
  const keys = await device.keyValueStorage.getAllKeys();
  const corruptKey = keys.find((storageKey) => storageKey.includes(corruptEntryId));
  await device.keyValueStorage.setItem(corruptKey, 'corrupt');
  await startQueue();

  await addEntry();

  expect(await flushAndReadState()).toEqual({ serverValues: [72, 72], queueStatuses: [] });
});

test('does not send the entries of a profile that is no longer active', async () => {
  await addEntry();

  await queue.loadProfiles([]);

  expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
});

test('derives a pending BMI from a queued weight', async () => {
  const height = await createIndicatorEntry(server, user, { ...PULSE, type: 'height', value: 180 });
  await addEntry({ ...PULSE, type: 'weight', value: 81 });

  expect(mergeLatestEntries([height], queue.items.getSnapshot())).toContainEqual(
    expect.objectContaining({ type: 'bmi', value: 25, queueStatus: 'pending' }),
  );
});
