import { routes } from '@portal/contract/route-table';
import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
  updateClinicalItem,
} from '@portal/test-support/clinical-lists';
import { uploadDocument } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function deleteItem({ api, profileId }, { id: clinicalItemId }) {
  return api.callRoute(routes.deleteClinicalItem, { params: { profileId, clinicalItemId } });
}

function stopItem(profile, item) {
  return updateClinicalItem(profile, item, { status: 'stopped' });
}

test("an added medicine is active, and marked as the user's", async () => {
  await createClinicalItem(user, 'medication', { name: 'Vitamin D', dosage: '5 drops' });

  expect(await listClinicalItems(user, 'medication')).toMatchObject([
    { name: 'Vitamin D', dosage: '5 drops', status: 'active', source: 'user' },
  ]);
});

test('a change keeps the omitted fields', async () => {
  const item = await createClinicalItem(user, 'medication', { dosage: '5 drops' });

  await stopItem(user, item);

  expect(await listClinicalItems(user, 'medication')).toEqual([{ ...item, status: 'stopped' }]);
});

test('a repeated request neither adds an item nor undoes a change', async () => {
  const item = await createClinicalItem(user, 'medication');
  await stopItem(user, item);

  await createClinicalItem(user, 'medication', { id: item.id });

  expect(await listClinicalItems(user, 'medication')).toMatchObject([{ status: 'stopped' }]);
});

test('a deleted item leaves the list', async () => {
  await deleteItem(user, await createClinicalItem(user, 'allergy'));

  expect(await listClinicalItems(user, 'allergy')).toEqual([]);
});

test.each([
  ['status', 'allergy', { status: 'stopped' }],
  ['endDate', 'medication', { startDate: '2027-01-05', endDate: '2026' }],
  ['name', 'allergy', { name: 'Yok' }],
])('an invalid %s is refused', async (field, kind, fields) => {
  await expect(createClinicalItem(user, kind, fields)).rejects.toMatchObject({
    errors: [{ field }],
  });
});

test.each([stopItem, deleteItem])("$name refuses the hospital's item", async (changeItem) => {
  await publishClinicalItem(server, user, 'medication');
  const [item] = await listClinicalItems(user, 'medication');

  await expect(changeItem(user, item)).rejects.toMatchObject({ code: 'clinical_item_read_only' });
});

test('the item after the 500th is refused', async () => {
  await sql`
    insert into clinical_items (id, kind, profile_id, name, status, created_at)
    select gen_random_uuid(), 'allergy', ${user.profileId}, 'Pollen', 'active', now()
    from generate_series(1, 500)
  `.execute(server.database);

  await expect(createClinicalItem(user, 'condition')).rejects.toMatchObject({
    code: 'clinical_item_limit',
  });
});

describe('another account that follows the patient', () => {
  test("does not see the user's item", async () => {
    await createClinicalItem(user, 'condition');

    expect(await listClinicalItems(await createCaregiver(server, user), 'condition')).toEqual([]);
  });

  test('cannot take its id', async () => {
    const { id } = await createClinicalItem(user, 'condition');

    const request = createClinicalItem(await createCaregiver(server, user), 'condition', { id });

    await expect(request).rejects.toMatchObject({ code: 'id_conflict' });
  });
});

describe("adding a prescription's medicines", () => {
  async function addPrescription(rxNames: string[]) {
    const document = await uploadDocument(server, user, { category: 'prescription', rxNames });
    const { items } = await user.api.callRoute(routes.addPrescriptionMedications, {
      params: { profileId: user.profileId, documentId: document.id },
    });
    return items.map(({ name }) => name);
  }

  test('adds each name once, also when it is repeated', async () => {
    await addPrescription(['Metformin', 'Aspirin']);
    await addPrescription(['Metformin', 'Aspirin']);

    expect(await listClinicalItems(user, 'medication')).toMatchObject([
      { name: 'Aspirin', status: 'active', source: 'user' },
      { name: 'Metformin', status: 'active', source: 'user' },
    ]);
  });

  test.each([
    ['ramipril', []],
    ['RAMİPRİL 5mg', []],
    ['Ramipril 10 mg', ['Ramipril 10 mg']],
  ])('with Ramipril 5 mg active, %s adds %o', async (name, expected) => {
    await publishClinicalItem(server, user, 'medication', { name: 'Ramipril 5 mg' });

    expect(await addPrescription([name])).toEqual(expected);
  });
});
