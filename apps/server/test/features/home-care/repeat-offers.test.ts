import { routes } from '@portal/contract/route-table';
import {
  createHomeCareRequest,
  createHomeCareService,
  createQuotedRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const DETAILS = { address: 'Bahar Sokak 9', timeWindow: 'evening', notes: 'Ring twice' };
const UNAVAILABLE_ERROR = { code: 'catalogue_item_unavailable' };

let user, service, request;

beforeEach(async () => {
  user = await createSignedInUser(server);
  service = await createHomeCareService(server);
  request = await createHomeCareRequest(server, user, {
    ...DETAILS,
    type: service.type,
    serviceCode: service.code,
  });
});

function getOffer({ id: requestId, profileId }) {
  return user.api.callRoute(routes.getRepeatOffer, { params: { profileId, requestId } });
}

test("has the request's details, for tomorrow", async () => {
  expect(await getOffer(request)).toMatchObject({ ...DETAILS, preferredDate: '2027-01-12' });
});

test('has the current price', async () => {
  await createHomeCareService(server, { ...service, price: '1400.00' });

  expect(await getOffer(request)).toMatchObject({ items: [{ price: 140_000 }] });
});

test('is refused for a service that is no longer offered', async () => {
  await createHomeCareService(server, { ...service, available: false });

  await expect(getOffer(request)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('is refused for a quoted item that is not in the catalogue', async () => {
  const quotedRequest = await createQuotedRequest(server, user);

  await expect(getOffer(quotedRequest)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});
