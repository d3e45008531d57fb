import { randomUUID } from 'node:crypto';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  listIndicatorValues,
} from '@portal/test-support/indicators';
import { EntryQueue } from '../../src/features/indicators/entry-queue';
import { mergeLatestEntries } from '../../src/features/indicators/visible-entries';
import { createAccountServices } from '../support/account-services';
import { server } from '../support/server';

const PULSE = { type: 'pulse', value: 72, measuredAt: '2025-01-10T08:00:00+03:00', note: '' };
const FUTURE_PULSE = { ...PULSE, measuredAt: '2199-01-01T08:00:00+03:00' };

let user, device, queue, refetchProfile;

beforeEach(async () => {
  const services = await createAccountServices();
  ({ user, device } = services);
  refetchProfile = jest.fn(async () => {});
  queue = new EntryQueue({ ...services, refetchProfile });
});

async function addEntry(input = PULSE) {
  const key = { profileId: user.profileId, id: randomUUID() };
  await queue.addEntry(key, input);
  return key;
}

function editValue(key, value) {
  return queue.changeEntry(key, { status: 'pending', input: { ...PULSE, value } });
}

async function flushWithFault(stage) {
  device.network.injectFault({ method: 'POST', pathPattern: /indicator-entries/, stage });
  await queue.flushEntries();
}

async function flushAndReadState() {
  await queue.flushEntries();

  return {
    serverValues: await listIndicatorValues(user, 'pulse'),
    queueStatuses: queue.store.getSnapshot().map((entry) => entry.status),
  };
}

test('sends every entry of concurrent additions', async () => {
  await Promise.all([addEntry(), addEntry(), addEntry()]);

  expect(await flushAndReadState()).toEqual({ serverValues: [72, 72, 72], queueStatuses: [] });
});

describe.each(['requestLost', 'responseLost'])('after a failure with stage=%s', (stage) => {
  let key;
  beforeEach(async () => {
    key = await addEntry();
    await flushWithFault(stage);
  });

  test('stores the entry once', async () => {
    expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
  });

  test('applies an edit of the queued entry', async () => {
    await editValue(key, 75);

    expect(await flushAndReadState()).toEqual({ serverValues: [75], queueStatuses: [] });
  });

  test('applies a deletion of the queued entry', async () => {
    await queue.changeEntry(key, { status: 'deleted' });

    expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
  });
});

test('drops an entry that was stored and then deleted on another device', async () => {
  const { id } = await addEntry();
  await flushWithFault('responseLost');

  await deleteIndicatorEntry(user, id);

  expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
});

test('keeps an edit that is made during a flush', async () => {
  const key = await addEntry();
  refetchProfile.mockImplementationOnce(() => editValue(key, 75));

  await queue.flushEntries();

  expect(await flushAndReadState()).toEqual({ serverValues: [75], queueStatuses: [] });
});

test('keeps a rejected entry without blocking later ones', async () => {
  await addEntry(FUTURE_PULSE);
  await addEntry();

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: ['rejected'] });
});

test('sends a rejected entry after it is corrected', async () => {
  const key = await addEntry(FUTURE_PULSE);
  await queue.flushEntries();

  await queue.changeEntry(key, { status: 'pending', input: PULSE });

  expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
});

test.each(['getItem', 'setItem'])(
  'reports a failed %s and keeps the earlier entry',
  async (methodName) => {
    await addEntry();
    jest.spyOn(device.keyValueStorage, methodName).mockRejectedValueOnce(new Error('I/O error'));

    await expect(addEntry({ ...PULSE, value: 90 })).rejects.toThrow('I/O error');

    expect(await flushAndReadState()).toEqual({ serverValues: [72], queueStatuses: [] });
  },
);

test('does not send the entries of a profile that is no longer active', async () => {
  await addEntry();

  await queue.loadProfiles([]);

  expect(await flushAndReadState()).toEqual({ serverValues: [], queueStatuses: [] });
});

test('derives a pending BMI from a queued weight', async () => {
  const height = await createIndicatorEntry(server, user, { ...PULSE, type: 'height', value: 180 });
  await addEntry({ ...PULSE, type: 'weight', value: 81 });

  expect(mergeLatestEntries([height], queue.store.getSnapshot())).toContainEqual(
    expect.objectContaining({ type: 'bmi', value: 25, queueStatus: 'pending' }),
  );
});
