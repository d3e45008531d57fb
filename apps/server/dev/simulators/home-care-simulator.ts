import { createApiClient, type ApiClient } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import type { HomeCareRequest } from '@portal/contract/home-care';
import { listRemainingStatuses } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import { clampPreferredDate } from '../../src/features/home-care/preferred-dates.ts';
import type { RunningServer } from '../../src/start-server.ts';
import { getToday } from '../../src/time/hospital-time.ts';
import { SAMPLE_CURRENCY, SAMPLE_LAB_TESTS } from '../seed/sample-home-care.ts';
import { SAMPLE_FORM_REQUEST_ID } from '../seed/seed-staff-work.ts';
import { isConsoleInUse, startSimulator, type Simulator } from './simulator.ts';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const QUOTED_TEST_CODES = ['CBC', 'FER', 'TSH'];

// The delay in submitted leaves a developer time to try a cancellation.
const STAFF_DELAYS = [
  { status: 'awaitingQuote', delayMs: 10 * SECOND_MS },
  { status: 'submitted', delayMs: 45 * SECOND_MS },
  { status: 'confirmed', delayMs: 30 * SECOND_MS },
  { status: 'onTheWay', delayMs: 30 * SECOND_MS },
] as const;

const ARRIVAL_HOURS = {
  morning: { startTime: '09:00', endTime: '10:00' },
  afternoon: { startTime: '14:00', endTime: '15:00' },
  evening: { startTime: '18:00', endTime: '19:00' },
};

async function advanceRequest(
  backOffice: ApiClient,
  request: HomeCareRequest,
  today: string,
): Promise<void> {
  const params = { requestId: request.id };
  const [nextStatus] = listRemainingStatuses(request.status);

  if (request.status === 'awaitingQuote') {
    const items = SAMPLE_LAB_TESTS.filter(({ code }) => QUOTED_TEST_CODES.includes(code));
    await backOffice.callRoute(routes.quoteHomeCareRequest, {
      params,
      body: { currency: SAMPLE_CURRENCY, items },
    });
  } else if (nextStatus) {
    const date = clampPreferredDate(request.preferredDate, today);
    const arrival = { date, ...ARRIVAL_HOURS[request.timeWindow] };

    await backOffice.callRoute(routes.changeHomeCareStatus, {
      params,
      body: { status: nextStatus, arrival: nextStatus === 'confirmed' ? arrival : undefined },
    });
  }
}

/**
 * Acts as the hospital's staff while nobody is signed in to the console: quotes each doctor's form
 * and advances each paid request.
 */
export function startHomeCareSimulator({ url, dependencies }: RunningServer): Simulator {
  const { configuration, clock } = dependencies;
  const backOffice = createApiClient({ baseUrl: url, token: configuration.BACK_OFFICE_API_KEY });

  return startSimulator(POLL_INTERVAL_MS, async () => {
    if (await isConsoleInUse(dependencies)) return;

    for (const { status, delayMs } of STAFF_DELAYS) {
      const page = await backOffice.callRoute(routes.listHomeCareRequestsAsBackOffice, {
        query: { status },
      });

      for (const { id: requestId } of page.items) {
        if (requestId === SAMPLE_FORM_REQUEST_ID) continue;

        const request = await backOffice.callRoute(routes.getHomeCareRequestAsBackOffice, {
          params: { requestId },
        });
        const changedAt = request.history.at(-1)?.occurredAt ?? request.createdAt;

        if (clock.now().getTime() - Date.parse(changedAt) >= delayMs) {
          await advanceRequest(backOffice, request, getToday(dependencies));
        }
      }
    }
  });
}
