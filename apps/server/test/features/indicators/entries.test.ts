import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  listIndicatorEntries,
  listIndicatorValues,
  updateIndicatorEntry,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function addPulse(attributes = {}) {
  return createIndicatorEntry(server, user, { type: 'pulse', value: 72, ...attributes });
}

function addEntryOnDay(type, value, dayOfMonth) {
  const measuredAt = `2027-01-0${dayOfMonth}T08:00:00+03:00`;
  return createIndicatorEntry(server, user, { type, value, measuredAt });
}

test('stores blood pressure as one entry with its note and UTC offset', async () => {
  const attributes = {
    type: 'bloodPressure',
    systolic: 128,
    diastolic: 82,
    measuredAt: '2027-01-10T21:30:00-05:00',
    note: 'Sol kol, "oturarak"',
  };

  await createIndicatorEntry(server, user, attributes);

  expect(await listIndicatorEntries(user, 'bloodPressure')).toMatchObject([
    { ...attributes, unit: 'mmHg', source: 'manual' },
  ]);
});

test.each([
  [{ type: 'bloodPressure', systolic: 120, diastolic: 130 }, 'diastolic'],
  [{ type: 'weight', value: 401 }, 'value'],
  [{ type: 'pulse', value: 72, measuredAt: '2027-01-11T09:05:01+03:00' }, 'measuredAt'],
])('refuses %o and names %s', async (attributes, field) => {
  await expect(createIndicatorEntry(server, user, attributes)).rejects.toMatchObject({
    code: 'invalid_request',
    errors: [{ field }],
  });
});

test('accepts a time exactly 5 minutes ahead', async () => {
  expect(await addPulse({ measuredAt: '2027-01-11T09:05:00+03:00' })).toMatchObject({ value: 72 });
});

test('the latest entry is the one measured last, not the one added last', async () => {
  await addEntryOnDay('pulse', 80, 9);
  await addEntryOnDay('pulse', 60, 2);

  const { items } = await user.api.callRoute(routes.listLatestIndicators, { params: user });

  expect(items).toMatchObject([{ type: 'pulse', value: 80 }]);
});

test('pages through entries that share one time', async () => {
  const entries = await Promise.all([addPulse(), addPulse(), addPulse()]);
  const params = { profileId: user.profileId, type: 'pulse' };
  const listPage = (cursor) =>
    user.api.callRoute(routes.listIndicatorEntries, { params, query: { limit: 2, cursor } });

  const firstPage = await listPage(undefined);
  const secondPage = await listPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items]).toEqual(
    entries.toSorted((first, second) => second.id.localeCompare(first.id)),
  );
});

test('publishes a live event for a new entry', async () => {
  const socket = await openLiveEventSocket(server, user.token);

  await addPulse();

  await expect
    .poll(() => socket.messages)
    .toContainEqual({ type: 'changed', topic: 'indicators', profileId: user.profileId });
});

test('refuses an edit that changes the type', async () => {
  const entry = await addPulse();

  await expect(updateIndicatorEntry(user, entry, { type: 'weight' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('another user cannot edit an entry', async () => {
  const entry = await addPulse();
  const otherUser = await createSignedInUser(server);

  await expect(updateIndicatorEntry(otherUser, entry, { value: 99 })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('another user cannot delete an entry', async () => {
  const { id } = await addPulse();
  const otherUser = await createSignedInUser(server);

  await expect(deleteIndicatorEntry(otherUser, id)).rejects.toMatchObject({ code: 'not_found' });
});

describe('a repeated request', () => {
  test('stores one entry when the creates are concurrent', async () => {
    const id = randomUUID();

    await Promise.all(Array.from({ length: 8 }, () => addPulse({ id })));

    expect(await listIndicatorValues(user, 'pulse')).toEqual([72]);
  });

  test('does not undo an edit', async () => {
    const entry = await addPulse();
    await updateIndicatorEntry(user, entry, { value: 75 });

    await addPulse({ id: entry.id });

    expect(await listIndicatorValues(user, 'pulse')).toEqual([75]);
  });

  test('does not undo a deletion', async () => {
    const { id } = await addPulse();
    await deleteIndicatorEntry(user, id);

    await expect(addPulse({ id })).rejects.toMatchObject({ code: 'id_conflict' });
    expect(await listIndicatorValues(user, 'pulse')).toEqual([]);
  });

  test('succeeds when it is a deletion', async () => {
    const { id } = await addPulse();
    await deleteIndicatorEntry(user, id);

    await expect(deleteIndicatorEntry(user, id)).resolves.toBeUndefined();
  });
});

describe('BMI', () => {
  test('is not derived without a height', async () => {
    await addEntryOnDay('weight', 81, 2);

    expect(await listIndicatorValues(user, 'bmi')).toEqual([]);
  });

  test('uses the first height for an older weight', async () => {
    await addEntryOnDay('weight', 81, 1);
    await addEntryOnDay('height', 180, 2);
    await addEntryOnDay('height', 150, 3);
    await addEntryOnDay('weight', 81, 4);

    expect(await listIndicatorValues(user, 'bmi')).toEqual([36, 25]);
  });

  describe('of 81 kg between heights of 166 cm and 180 cm', () => {
    beforeEach(async () => {
      await addEntryOnDay('height', 166, 1);
      await addEntryOnDay('weight', 81, 2);
      await addEntryOnDay('height', 180, 3);
    });

    test('uses the latest height while the weight is the latest', async () => {
      expect(await listIndicatorValues(user, 'bmi')).toEqual([25]);
    });

    test('uses the height of its day once there is a later weight', async () => {
      await addEntryOnDay('weight', 64.8, 9);

      expect(await listIndicatorValues(user, 'bmi')).toEqual([20, 29.4]);
    });

    test('uses a height that was measured later on its day', async () => {
      const measuredAt = '2027-01-02T23:00:00+03:00';
      await addEntryOnDay('weight', 64.8, 9);

      await createIndicatorEntry(server, user, { type: 'height', value: 150, measuredAt });

      expect(await listIndicatorValues(user, 'bmi')).toEqual([20, 36]);
    });

    test('uses the latest height again after the later weight is deleted', async () => {
      const laterWeight = await addEntryOnDay('weight', 64.8, 9);

      await deleteIndicatorEntry(user, laterWeight.id);

      expect(await listIndicatorValues(user, 'bmi')).toEqual([25]);
    });
  });

  describe('of 81 kg at 180 cm', () => {
    let height, weight;
    beforeEach(async () => {
      height = await addEntryOnDay('height', 180, 1);
      weight = await addEntryOnDay('weight', 81, 2);
    });

    test('is 25 at the time of the weight', async () => {
      expect(await listIndicatorEntries(user, 'bmi')).toMatchObject([
        { value: 25, measuredAt: weight.measuredAt, source: 'derived' },
      ]);
    });

    test('stays when a later weight uses a later height', async () => {
      await addEntryOnDay('height', 150, 3);
      await addEntryOnDay('weight', 81, 4);

      expect(await listIndicatorValues(user, 'bmi')).toEqual([36, 25]);
    });

    test('follows the weight to another day and value', async () => {
      const measuredAt = '2027-01-05T10:00:00+03:00';

      await updateIndicatorEntry(user, weight, { value: 64.8, measuredAt });

      expect(await listIndicatorEntries(user, 'bmi')).toMatchObject([{ value: 20, measuredAt }]);
    });

    test('is recomputed when the height is edited', async () => {
      await updateIndicatorEntry(user, height, { value: 150 });

      expect(await listIndicatorValues(user, 'bmi')).toEqual([36]);
    });

    test.each(['height', 'weight'])('is removed with the %s', async (type) => {
      await deleteIndicatorEntry(user, { height, weight }[type].id);

      expect(await listIndicatorValues(user, 'bmi')).toEqual([]);
    });

    test('cannot be deleted by itself', async () => {
      const [bmi] = await listIndicatorEntries(user, 'bmi');

      await expect(deleteIndicatorEntry(user, bmi.id)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });
});
