import { uploadDocument } from '@portal/test-support/documents';
import {
  cancelHomeCareRequest,
  changeHomeCareStatus,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  quoteHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

// Each test has its own user, because an account has a limit of unpaid requests.
let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

const ACTIONS = {
  quote: (request) => quoteHomeCareRequest(server, request, [{ name: 'TSH', price: '310.00' }]),
  pay: (request) => payHomeCareRequest(user, request),
  settle: (request) => settleHomeCareRequest(server, request),
  cancelAsPatient: (request) => cancelHomeCareRequest(user, request),
  setAwaitingQuote: (request) => changeHomeCareStatus(server, request, 'awaitingQuote'),
  setAwaitingPayment: (request) => changeHomeCareStatus(server, request, 'awaitingPayment'),
  setSubmitted: (request) => changeHomeCareStatus(server, request, 'submitted'),
  setConfirmed: (request) => changeHomeCareStatus(server, request, 'confirmed'),
  setOnTheWay: (request) => changeHomeCareStatus(server, request, 'onTheWay'),
  setCompleted: (request) => changeHomeCareStatus(server, request, 'completed'),
  setCancelled: (request) => changeHomeCareStatus(server, request, 'cancelled'),
  quoteOtherPrice: (request) =>
    quoteHomeCareRequest(server, request, [{ name: 'TSH', price: '1.00' }]),
};

// `setup` leads to `status`. A `repeated` action changes nothing. Every unlisted action is refused.
const STATUS_CASES = [
  {
    status: 'awaitingQuote',
    setup: [],
    allowed: {
      quote: 'awaitingPayment',
      quoteOtherPrice: 'awaitingPayment',
      cancelAsPatient: 'cancelled',
      setCancelled: 'cancelled',
    },
    repeated: ['setAwaitingQuote'],
  },
  {
    status: 'awaitingPayment',
    setup: ['quote'],
    allowed: {
      pay: 'submitted',
      settle: 'submitted',
      cancelAsPatient: 'cancelled',
      setCancelled: 'cancelled',
    },
    repeated: ['quote', 'setAwaitingPayment'],
  },
  {
    status: 'submitted',
    setup: ['quote', 'pay'],
    allowed: { setConfirmed: 'confirmed', cancelAsPatient: 'cancelled', setCancelled: 'cancelled' },
    repeated: ['quote', 'pay', 'setSubmitted'],
  },
  {
    status: 'confirmed',
    setup: ['quote', 'pay', 'setConfirmed'],
    allowed: { setOnTheWay: 'onTheWay', setCancelled: 'cancelled' },
    repeated: ['quote', 'pay', 'setConfirmed'],
  },
  {
    status: 'onTheWay',
    setup: ['quote', 'pay', 'setConfirmed', 'setOnTheWay'],
    allowed: { setCompleted: 'completed', setCancelled: 'cancelled' },
    repeated: ['quote', 'pay', 'setOnTheWay'],
  },
  {
    status: 'completed',
    setup: ['quote', 'pay', 'setConfirmed', 'setOnTheWay', 'setCompleted'],
    allowed: {},
    repeated: ['quote', 'pay', 'setCompleted'],
  },
  {
    status: 'cancelled',
    setup: ['quote', 'setCancelled'],
    allowed: {},
    repeated: ['quote', 'cancelAsPatient', 'setCancelled'],
  },
];

describe.each(STATUS_CASES)('in $status', ({ setup, allowed, repeated }) => {
  const refusedActions = Object.keys(ACTIONS).filter(
    (name) => !(name in allowed) && !repeated.includes(name),
  );

  async function createRequestInStatus() {
    const form = await uploadDocument(server, user, { content: createPng() });
    const request = await createHomeCareRequest(server, user, {
      type: 'formUpload',
      formDocumentId: form.id,
    });
    for (const actionName of setup) await ACTIONS[actionName](request);

    return getHomeCareRequest(user, request);
  }

  test.each(Object.entries(allowed))('%s leads to %s', async (actionName, expectedStatus) => {
    const request = await createRequestInStatus();

    await ACTIONS[actionName](request);

    expect(await getHomeCareRequest(user, request)).toMatchObject({ status: expectedStatus });
  });

  test.each(repeated)('%s changes nothing', async (actionName) => {
    const request = await createRequestInStatus();

    await ACTIONS[actionName](request);

    expect(await getHomeCareRequest(user, request)).toEqual(request);
  });

  test.each(refusedActions)('%s is refused', async (actionName) => {
    const request = await createRequestInStatus();

    await expect(ACTIONS[actionName](request)).rejects.toMatchObject({
      code: 'invalid_status_transition',
    });
    expect(await getHomeCareRequest(user, request)).toEqual(request);
  });
});
