import { routes } from '@portal/contract/route-table';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createHomeCareRequest, getHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { importCsv } from '../../support/import-requests.ts';
import { exportRecordArchive } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function getFormDefaults({ api, profileId } = user) {
  return api.callRoute(routes.getHomeCareFormDefaults, { params: { profileId } });
}

async function orderAt(address, profile = user) {
  await server.clock.advanceTime({ minutes: 1 });
  return createHomeCareRequest(server, profile, { address });
}

function deleteAddress({ api, profileId }, { id: addressId }) {
  return api.callRoute(routes.deleteSavedAddress, { params: { profileId, addressId } });
}

describe('saved addresses', () => {
  test("lists each of the family's addresses once, latest first", async () => {
    await orderAt('Home');
    await orderAt('Office');
    await orderAt('Home', await createRelative(server, user));

    expect((await getFormDefaults()).savedAddresses).toMatchObject([
      { address: 'Home' },
      { address: 'Office' },
    ]);
  });

  test("a relative's address is not the default of another profile", async () => {
    await orderAt('Village', await createRelative(server, user));

    expect(await getFormDefaults()).toMatchObject({ address: '' });
  });

  test("a relative's address is hidden after revocation", async () => {
    const relative = await createRelative(server, user);
    await orderAt('Village', relative);

    await revokeRelative(relative);

    expect(await getFormDefaults()).toMatchObject({ savedAddresses: [] });
  });

  test('a deleted address is no longer offered for any profile', async () => {
    await orderAt('Home');
    await orderAt('Home', await createRelative(server, user));

    await deleteAddress(user, (await getFormDefaults()).savedAddresses[0]);

    expect(await getFormDefaults()).toMatchObject({ address: '', savedAddresses: [] });
  });

  test('a request keeps a deleted address', async () => {
    const request = await orderAt('Home');

    await deleteAddress(user, (await getFormDefaults()).savedAddresses[0]);

    expect(await getHomeCareRequest(user, request)).toMatchObject({ address: 'Home' });
  });

  test('another account cannot delete an address', async () => {
    await orderAt('Home');
    const { savedAddresses } = await getFormDefaults();

    await deleteAddress(await createSignedInUser(server), savedAddresses[0]);

    expect(await getFormDefaults()).toMatchObject({ savedAddresses });
  });

  test('the archive has them', async () => {
    await orderAt('Home');

    const files = await exportRecordArchive(server, user);

    expect(JSON.parse(files['saved-addresses.json'])).toMatchObject([{ address: 'Home' }]);
  });
});

describe('contactPhone', () => {
  test('is stored as E.164', async () => {
    const request = await createHomeCareRequest(server, user, { contactPhone: '0532 123 45 67' });

    expect(request.contactPhone).toBe('+905321234567');
  });

  test('is the default of the next request', async () => {
    await createHomeCareRequest(server, user, { contactPhone: '+905321234567' });

    expect(await getFormDefaults()).toMatchObject({ contactPhone: '+905321234567' });
  });

  test('must be a valid number', async () => {
    const creation = createHomeCareRequest(server, user, { contactPhone: '0532 123' });

    await expect(creation).rejects.toMatchObject({ code: 'invalid_phone' });
  });
});

describe('with home care areas', () => {
  const importAreas = (rows) =>
    importCsv(server, 'home-care-areas', `city,district,withdrawn\n${rows}`);

  beforeEach(() => importAreas('İstanbul,Kadıköy,\nİzmir,Konak,'));
  afterEach(() => importAreas('İstanbul,Kadıköy,true\nİzmir,Konak,true'));

  test('accepts an address in an area', async () => {
    expect(await orderAt('Sokak 5, KONAK/IZMIR')).toMatchObject({ status: 'awaitingPayment' });
  });

  test('refuses an address outside them', async () => {
    await expect(orderAt('Sokak 5, Buca, İzmir')).rejects.toMatchObject({
      code: 'address_not_served',
    });
  });

  test('another spelling withdraws an area', async () => {
    await importAreas('ISTANBUL,KADIKOY,true');

    expect((await getFormDefaults()).areas).toEqual([{ city: 'İzmir', district: 'Konak' }]);
  });

  test('refuses a file with two spellings of one area', async () => {
    const { body } = await importAreas('İzmir,Buca,\nIZMIR,BUCA,');

    expect(body.errors).toMatchObject([{ row: 3, message: 'Duplicate of row 2' }]);
  });
});
