import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/contract/calendar-dates';
import type { HomeCareRequest, NewHomeCareRequest } from '@portal/contract/home-care';
import type {
  CatalogueImport,
  LabPackageImport,
  ServiceImport,
} from '@portal/contract/home-care-catalogue';
import type { PlannedArrival } from '@portal/contract/home-care-schedule';
import type { HomeCareStatus } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import type { FollowUp } from '@portal/contract/visits';
import { createUniqueCode } from './directory.ts';
import { uploadDocument } from './documents.ts';
import { getHospitalDateTime } from './hospital-time.ts';
import { createPng } from './png.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

type RequestReference = Pick<HomeCareRequest, 'id'>;

function buildCatalogueItem(namePrefix: string): CatalogueImport {
  const code = createUniqueCode();
  return { code, name: `${namePrefix} ${code}`, price: '1250.00', currency: 'TRY' };
}

export async function createLabTest(server: TestBackend, overrides: Partial<CatalogueImport> = {}) {
  const item = { ...buildCatalogueItem('Test'), ...overrides };
  await server.backOffice.callRoute(routes.importLabTests, { body: { items: [item] } });
  return item;
}

export async function createLabPackage(
  server: TestBackend,
  overrides: Partial<LabPackageImport> = {},
) {
  const testCodes = overrides.testCodes ?? [(await createLabTest(server)).code];
  const item = { ...buildCatalogueItem('Package'), testCodes, ...overrides };
  await server.backOffice.callRoute(routes.importLabPackages, { body: { items: [item] } });
  return item;
}

export async function createHomeCareService(
  server: TestBackend,
  overrides: Partial<ServiceImport> = {},
) {
  const item = { ...buildCatalogueItem('Service'), type: 'nurseVisit' as const, ...overrides };
  await server.backOffice.callRoute(routes.importHomeCareServices, { body: { items: [item] } });
  return item;
}

/** Without `overrides.type`, it requests a custom package of one new test for 1,250.00 TRY. */
export async function createHomeCareRequest(
  server: TestBackend,
  user: TestProfile,
  overrides: Partial<NewHomeCareRequest> = {},
): Promise<HomeCareRequest> {
  const body = {
    id: randomUUID(),
    address: 'Örnek Sokak 5, Kadıköy',
    preferredDate: addDays(getHospitalDateTime(server.clock.now()).date, 3),
    timeWindow: 'morning',
    ...(!overrides.type && {
      type: 'customPackage',
      testCodes: [(await createLabTest(server)).code],
    }),
    ...overrides,
  } as NewHomeCareRequest;

  return user.api.callRoute(routes.createHomeCareRequest, {
    params: { profileId: user.profileId },
    body,
  });
}

export function orderFollowUpTests(
  server: TestBackend,
  user: TestProfile,
  { id, tests }: FollowUp,
) {
  const testCodes = tests.map(({ code }) => code);
  return createHomeCareRequest(server, user, { type: 'customPackage', testCodes, followUpId: id });
}

function buildRequestInput(user: TestProfile, request: RequestReference) {
  return { params: { profileId: user.profileId, requestId: request.id } };
}

export function getHomeCareRequest(user: TestProfile, request: RequestReference) {
  return user.api.callRoute(routes.getHomeCareRequest, buildRequestInput(user, request));
}

/** `expectedPrice` is in minor units of TRY. Without it, the call has no body. */
export function payHomeCareRequest(
  user: TestProfile,
  request: RequestReference,
  expectedPrice?: number,
) {
  return user.api.callRoute(routes.payHomeCareRequest, {
    ...buildRequestInput(user, request),
    body: expectedPrice ? { expectedTotal: { price: expectedPrice, currency: 'TRY' } } : undefined,
  });
}

export function checkHomeCarePayment(user: TestProfile, request: RequestReference) {
  return user.api.callRoute(routes.checkHomeCarePayment, buildRequestInput(user, request));
}

export function cancelHomeCareRequest(user: TestProfile, request: RequestReference) {
  return user.api.callRoute(routes.cancelHomeCareRequest, buildRequestInput(user, request));
}

/** Returns a request with the status `submitted`. */
export async function createPaidHomeCareRequest(
  server: TestBackend,
  user: TestProfile,
  overrides: Partial<NewHomeCareRequest> = {},
) {
  const request = await createHomeCareRequest(server, user, overrides);
  await payHomeCareRequest(user, request);
  return getHomeCareRequest(user, request);
}

export function changeHomeCareStatus(
  server: TestBackend,
  request: RequestReference,
  status: HomeCareStatus,
  note?: string,
) {
  return server.backOffice.callRoute(routes.changeHomeCareStatus, {
    params: { requestId: request.id },
    body: { status, note },
  });
}

export function quoteHomeCareRequest(
  server: TestBackend,
  request: RequestReference,
  items = [{ name: 'Ferritin', price: '480.00' }],
) {
  return server.backOffice.callRoute(routes.quoteHomeCareRequest, {
    params: { requestId: request.id },
    body: { currency: 'TRY', items },
  });
}

/** Returns a request for a doctor's form, with a quote of 480.00 TRY. */
export async function createQuotedRequest(server: TestBackend, user: TestProfile) {
  const { id: formDocumentId } = await uploadDocument(server, user, { content: createPng() });
  const request = await createHomeCareRequest(server, user, { type: 'formUpload', formDocumentId });
  return quoteHomeCareRequest(server, request);
}

export function correctHomeCareQuote(
  server: TestBackend,
  request: RequestReference,
  price: string,
) {
  return server.backOffice.callRoute(routes.correctHomeCareQuote, {
    params: { requestId: request.id },
    body: { currency: 'TRY', items: [{ name: 'Ferritin', price }] },
  });
}

/** The default is 09:00 to 10:30, four days ahead. */
function buildArrival(server: TestBackend, overrides: Partial<PlannedArrival>): PlannedArrival {
  const date = addDays(getHospitalDateTime(server.clock.now()).date, 4);
  return { date, startTime: '09:00', endTime: '10:30', ...overrides };
}

export function confirmHomeVisit(
  server: TestBackend,
  request: RequestReference,
  overrides: Partial<PlannedArrival> = {},
) {
  return server.backOffice.callRoute(routes.changeHomeCareStatus, {
    params: { requestId: request.id },
    body: { status: 'confirmed', arrival: buildArrival(server, overrides) },
  });
}

export function moveHomeVisit(
  server: TestBackend,
  request: RequestReference,
  overrides: Partial<PlannedArrival>,
) {
  return server.backOffice.callRoute(routes.moveHomeVisit, {
    params: { requestId: request.id },
    body: buildArrival(server, overrides),
  });
}

export function settleHomeCareRequest(
  server: TestBackend,
  request: RequestReference,
  reference = 'RECEIPT-1',
  expectedPrice?: number,
) {
  const expectedTotal = expectedPrice ? { price: expectedPrice, currency: 'TRY' } : undefined;

  return server.backOffice.callRoute(routes.settleHomeCareRequest, {
    params: { requestId: request.id },
    body: { reference, expectedTotal },
  });
}

export function rescheduleHomeCareRequest(
  server: TestBackend,
  user: TestProfile,
  request: RequestReference,
  daysAhead = 5,
) {
  const preferredDate = addDays(getHospitalDateTime(server.clock.now()).date, daysAhead);

  return user.api.callRoute(routes.rescheduleHomeCareRequest, {
    ...buildRequestInput(user, request),
    body: { preferredDate, timeWindow: 'evening' },
  });
}
