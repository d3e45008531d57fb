import { addDays } from '@portal/contract/calendar-dates';
import type { Profile } from '@portal/contract/family';
import { routes } from '@portal/contract/route-table';
import { sql } from 'kysely';
import type { Database } from '../../src/database/database.ts';
import { requireRecord } from '../../src/http/require-record.ts';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { SAMPLE_LAB_PACKAGES, SAMPLE_LAB_TESTS, SAMPLE_SERVICES } from './sample-home-care.ts';
import type { SeedContext } from './seed-context.ts';

const DEMO_ADDRESS = 'Örnek Sokak 12, Daire 4, Kadıköy, İstanbul';
const PARENT_ADDRESS = 'Çınar Sokak 3, Üsküdar, İstanbul';

async function seedRefundedRequest({
  server,
  backOffice,
  demoUser,
  today,
}: SeedContext): Promise<void> {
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

  // The demo user had the blood count at the hospital instead.
  await backdateRequest(server.dependencies.database, requestId, 42);
}

async function getRelative(
  { demoUser }: SeedContext,
  relation: 'child' | 'parent',
): Promise<Profile> {
  const profiles = await demoUser.api.callRoute(routes.listProfiles, {});
  const relative = profiles.items.find((profile) => profile.relation === relation);

  return requireRecord(relative, `The demo profile with relation=${relation}`);
}

/** The routes accept no date in the past. */
async function backdateRequest(
  database: Database,
  requestId: string,
  dayCount: number,
): Promise<void> {
  const interval = sql`make_interval(days => ${dayCount})`;

  await sql`
    with changes as (
      update home_care_status_changes set occurred_at = occurred_at - ${interval}
      where request_id = ${requestId}
    ), payment as (
      update payments
      set attempted_at = attempted_at - ${interval}, collected_at = collected_at - ${interval},
        refunded_at = refunded_at - ${interval}
      where request_id = ${requestId}
    ), inbox_items as (
      delete from notifications where subject_id = ${requestId}
    )
    update home_care_requests
    set created_at = created_at - ${interval}, preferred_date = created_at - ${interval}
    where id = ${requestId}
  `.execute(database);
}

/** It gives the parent the address that the offer for his follow-up fills in. */
async function seedCompletedRequest(context: SeedContext): Promise<void> {
  const { backOffice, demoUser, today } = context;
  const { id: profileId } = await getRelative(context, 'parent');
  const params = { requestId: deriveUuid('home-care:completed') };

  await demoUser.api.callRoute(routes.createHomeCareRequest, {
    params: { profileId },
    body: {
      id: params.requestId,
      type: 'customPackage',
      testCodes: ['HBA1C', 'GLU'],
      address: PARENT_ADDRESS,
      contactPhone: '+905550000003',
      preferredDate: addDays(today, 1),
      timeWindow: 'morning',
    },
  });
  await backOffice.callRoute(routes.settleHomeCareRequest, {
    params,
    body: { reference: 'SAMPLE-0003' },
  });

  for (const status of ['confirmed', 'onTheWay', 'completed'] as const)
    await backOffice.callRoute(routes.changeHomeCareStatus, { params, body: { status } });

  await backdateRequest(context.server.dependencies.database, params.requestId, 88);
}

async function seedUnpaidRequest(context: SeedContext): Promise<void> {
  const {
    demoUser: { api },
    today,
  } = context;
  const child = await getRelative(context, 'child');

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

export async function seedHomeCareCatalogue({ backOffice }: SeedContext): Promise<void> {
  await backOffice.callRoute(routes.importLabTests, { body: { items: SAMPLE_LAB_TESTS } });
  await backOffice.callRoute(routes.importLabPackages, { body: { items: SAMPLE_LAB_PACKAGES } });
  await backOffice.callRoute(routes.importHomeCareServices, { body: { items: SAMPLE_SERVICES } });
}

export async function seedHomeCare(context: SeedContext): Promise<void> {
  const { demoUser } = context;
  const params = { profileId: demoUser.profileId };

  const requests = await demoUser.api.callRoute(routes.listHomeCareRequests, { params, query: {} });
  if (requests.items.length > 0) return;

  await seedCompletedRequest(context);
  await seedRefundedRequest(context);
  await seedUnpaidRequest(context);
}
