import { routes } from '@portal/contract/route-table';
import {
  createClinicalItem,
  publishClinicalItem,
  updateEmergencyDetails,
} from '@portal/test-support/clinical-lists';
import { createCaregiver } from '@portal/test-support/family';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function listAllergies({ api, profileId } = user) {
  return api.callRoute(routes.listAllergies, { params: { profileId }, query: {} });
}

function publishAllergy(fields) {
  return publishClinicalItem(server, user, 'allergy', fields);
}

test('an empty list has no statement', async () => {
  expect(await listAllergies()).toMatchObject({ items: [], statement: null });
});

test.each([
  ['No known allergies', 'noKnownAllergies'],
  ['BİLİNEN ALERJİSİ YOK', 'noKnownAllergies'],
  ['NKDA', 'noKnownDrugAllergies'],
])('the name %s is a statement, not an item', async (name, type) => {
  await publishAllergy({ name });

  expect(await listAllergies()).toMatchObject({
    items: [],
    statement: { type, source: 'facility' },
  });
});

test('a name that only starts like a statement is an allergy', async () => {
  const { name } = await publishAllergy({ name: 'No known allergies except latex' });

  expect(await listAllergies()).toMatchObject({ items: [{ name }], statement: null });
});

test('the user can state that there is no known allergy', async () => {
  await updateEmergencyDetails(user, { hasNoKnownAllergies: true });

  expect((await listAllergies()).statement).toEqual({ type: 'noKnownAllergies', source: 'user' });
});

test.each([
  ["the user's allergy", () => createClinicalItem(user, 'allergy')],
  ['an unconfirmed allergy', () => publishAllergy({ status: 'unconfirmed' })],
  ['an inactive allergy', () => publishAllergy({ status: 'inactive' })],
])('%s overrides later statements', async (_description, addAllergy) => {
  await addAllergy();

  await publishAllergy({ name: 'NKA' });
  await updateEmergencyDetails(user, { hasNoKnownAllergies: true });

  expect((await listAllergies()).statement).toBeNull();
});

test('a refuted allergy does not override the statement', async () => {
  await publishAllergy({ name: 'NKA' });
  await publishAllergy({ status: 'refuted' });

  expect((await listAllergies()).statement).not.toBeNull();
});

test('an inactive statement does not apply', async () => {
  await publishAllergy({ name: 'NKA', status: 'inactive' });

  expect((await listAllergies()).statement).toBeNull();
});

test('an allergy that a caregiver may not see overrides the statement for the caregiver too', async () => {
  await publishAllergy({ name: 'NKA' });
  await publishAllergy({ name: 'Abacavir', selfOnly: true });

  const caregiver = await createCaregiver(server, user);

  expect(await listAllergies(caregiver)).toMatchObject({ items: [], statement: null });
});
