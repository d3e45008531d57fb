import { addDays } from '@portal/contract/calendar-dates';
import { buildRecordLink } from '@portal/contract/record-links';
import { routes } from '@portal/contract/route-table';
import { requireRecord } from '../../src/http/require-record.ts';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { SAMPLE_LAB_PACKAGES, SAMPLE_LAB_TESTS, SAMPLE_SERVICES } from './sample-home-care.ts';
import type { SeedContext } from './seed-context.ts';

const DEMO_ADDRESS = 'Örnek Sokak 12, Daire 4, Kadıköy, İstanbul';

async function seedRefundedRequest({ backOffice, demoUser, today }: SeedContext): Promise<void> {
  const { api, profileId } = demoUser;
  const requestId = deriveUuid('home-care:refunded');

  await api.callRoute(routes.createHomeCareRequest, {
    params: { profileId },
    body: {
      id: requestId,
      type: 'labPackage',
      packageCode: 'ANAEMIA',
      address: DEMO_ADDRESS,
      preferredDate: addDays(today, 1),
      timeWindow: 'afternoon',
    },
  });
  const payment = await backOffice.callRoute(routes.settleHomeCareRequest, {
    params: { requestId },
    body: { reference: 'SAMPLE-0001' },
  });

  await api.callRoute(routes.cancelHomeCareRequest, { params: { profileId, requestId } });
  await backOffice.callRoute(routes.recordSettlementRefund, {
    params: { paymentId: payment.id },
    body: { reference: 'SAMPLE-0002' },
  });
  await api.callRoute(routes.markNotificationsRead, {
    body: { link: buildRecordLink('homeCareRequest', requestId, profileId) },
  });
}

async function seedUnpaidRequest({ demoUser: { api }, today }: SeedContext): Promise<void> {
  const profiles = await api.callRoute(routes.listProfiles, {});
  const child = requireRecord(
    profiles.items.find(({ relation }) => relation === 'child'),
    'The demo child',
  );

  await api.callRoute(routes.createHomeCareRequest, {
    params: { profileId: child.id },
    body: {
      id: deriveUuid('home-care:unpaid'),
      type: 'nurseVisit',
      serviceCode: 'DRESSING',
      address: DEMO_ADDRESS,
      preferredDate: addDays(today, 3),
      timeWindow: 'afternoon',
      notes: 'Second floor. Please ring the bell twice.',
    },
  });
}

export async function seedHomeCare(context: SeedContext): Promise<void> {
  const { backOffice, demoUser } = context;
  const params = { profileId: demoUser.profileId };

  await backOffice.callRoute(routes.importLabTests, { body: { items: SAMPLE_LAB_TESTS } });
  await backOffice.callRoute(routes.importLabPackages, { body: { items: SAMPLE_LAB_PACKAGES } });
  await backOffice.callRoute(routes.importHomeCareServices, { body: { items: SAMPLE_SERVICES } });

  const requests = await demoUser.api.callRoute(routes.listHomeCareRequests, { params, query: {} });
  if (requests.items.length > 0) return;

  await seedRefundedRequest(context);
  await seedUnpaidRequest(context);
}
