import { routes } from '@portal/contract/route-table';
import { requireRecord } from '../../../http/require-record.ts';
import type { Router } from '../../../http/router.ts';
import { sendPdf } from '../../../pdf/send-pdf.ts';
import { getAnyProfile } from '../../../profiles/profile-repository.ts';
import { getAccount } from '../../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { getToday } from '../../../time/hospital-time.ts';
import { getHomeCareRequest } from '../request-repository.ts';
import { buildLedgerCsv } from './build-ledger-csv.ts';
import { buildPaymentConfirmation } from './build-payment-confirmation.ts';
import { listAllLedgerEntries, listLedgerEntries, listLedgerTotals } from './ledger-repository.ts';
import { payRequest } from './pay-request.ts';
import { listDueRefunds } from './payment-repository.ts';
import { reconcilePayment } from './reconcile-payment.ts';
import { recordSettlementRefund } from './refund-payment.ts';
import { settleRequest } from './settle-request.ts';

export function registerPaymentRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.payHomeCareRequest, ({ actor, profile, params, body }) =>
    payRequest(dependencies, actor, profile, { ...body, requestId: params.requestId }),
  );

  router.addRoute(
    routes.checkHomeCarePayment,
    async ({ actor, profile, params: { requestId } }) => {
      const { payments } = await getHomeCareRequest(database, profile, requestId);
      const paymentId = requireRecord(payments.at(-1)?.id, `A payment of requestId=${requestId}`);
      return reconcilePayment(dependencies, actor, paymentId);
    },
  );

  router.addRoute(routes.downloadPaymentConfirmation, async ({ profile, params, reply }) => {
    const request = await getHomeCareRequest(database, profile, params.requestId);
    const { language } = await getAccount(database, profile.ownerUserId);
    const { name: patientName } = await getAnyProfile(database, profile.id);
    const today = getToday(dependencies);

    await sendPdf(dependencies, reply, {
      requesterId: profile.ownerUserId,
      fileName: 'payment-confirmation.pdf',
      definition: buildPaymentConfirmation(request, { language, patientName, today }),
    });
  });

  router.addRoute(routes.settleHomeCareRequest, ({ actor, params, body }) =>
    settleRequest(dependencies, actor, params.requestId, body),
  );

  router.addRoute(routes.listLedgerEntries, async ({ query, logAccess }) => {
    const page = await listLedgerEntries(database, query);
    await logAccess({ paymentId: page.items.map(({ paymentId }) => paymentId) });
    return { ...page, totals: await listLedgerTotals(database, query.date) };
  });

  router.addRoute(routes.exportLedger, async ({ query: { date, language }, reply, logAccess }) => {
    const entries = await listAllLedgerEntries(database, date);
    await logAccess({ paymentId: entries.map(({ paymentId }) => paymentId) });

    await reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="payments-${date}.csv"`)
      .send(buildLedgerCsv(entries, language));
  });

  router.addRoute(routes.listDueRefunds, async ({ query, logAccess }) => {
    const page = await listDueRefunds(database, query);
    await logAccess({ paymentId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.recordSettlementRefund, ({ actor, params, body }) =>
    recordSettlementRefund(dependencies, actor, params.paymentId, body.reference),
  );
}
