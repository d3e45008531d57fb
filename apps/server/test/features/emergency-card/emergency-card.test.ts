import {
  createClinicalItem,
  getEmergencyCard,
  publishClinicalItem,
  updateEmergencyDetails,
} from '@portal/test-support/clinical-lists';
import { beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../support/fake-clock.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const CONTACT = { name: 'Deniz', phone: '0532 123 45 67' };

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

test('a card without data has the name, the birth date and its time', async () => {
  expect(await getEmergencyCard(user)).toEqual({
    name: user.name,
    birthDate: user.birthDate,
    bloodGroup: null,
    contact: null,
    allergies: [],
    allergyStatement: null,
    medications: [],
    conditions: [],
    retrievedAt: TEST_START_TIME,
  });
});

test.each([
  ['medication', 'medications', ['active', 'onHold', 'stopped', 'unknown'], ['active']],
  ['condition', 'conditions', ['unconfirmed', 'resolved', 'refuted'], ['unconfirmed']],
  ['allergy', 'allergies', ['inactive', 'unconfirmed', 'refuted'], ['unconfirmed', 'inactive']],
])('the card selects each %s by status', async (kind, field, statuses, expected) => {
  for (const status of statuses) await publishClinicalItem(server, user, kind, { status });

  const card = await getEmergencyCard(user);

  expect(card[field].map(({ status }) => status)).toEqual(expected);
});

test('a severe allergy comes first', async () => {
  await createClinicalItem(user, 'allergy', { name: 'Cats', startDate: '2026' });
  await createClinicalItem(user, 'allergy', { name: 'Peanut', isSevere: true });

  const { allergies } = await getEmergencyCard(user);

  expect(allergies.map(({ name }) => name)).toEqual(['Peanut', 'Cats']);
});

test('a change of the blood group keeps the contact', async () => {
  await updateEmergencyDetails(user, { contact: CONTACT });

  expect(await updateEmergencyDetails(user, { bloodGroup: 'O-' })).toMatchObject({
    bloodGroup: 'O-',
    contact: { name: 'Deniz', phone: '+905321234567', formattedPhone: '+90 532 123 45 67' },
  });
});

test('null removes the contact', async () => {
  await updateEmergencyDetails(user, { contact: CONTACT });

  expect(await updateEmergencyDetails(user, { contact: null })).toMatchObject({ contact: null });
});

test('an incomplete phone number is refused', async () => {
  const request = updateEmergencyDetails(user, { contact: { ...CONTACT, phone: '0532 12' } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_phone' });
});
