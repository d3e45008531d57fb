import { forceGenericPlans } from '../../../database/plan-cache.ts';
import { combineOutcomes, type MessageContext, type MessageOutcome } from '../message-context.ts';
import { requirePatientId } from '../patients/apply-adt.ts';
import { hasResult } from './build-resources.ts';
import { publishReports } from './publish-reports.ts';
import type { TranslatedReport } from './report-state.ts';
import { prepareReportUpdate, saveReportUpdate, type ReportUpdate } from './update-report-state.ts';

export async function applyReports(
  context: MessageContext,
  reports: TranslatedReport[],
): Promise<MessageOutcome> {
  await forceGenericPlans(context.transaction);

  const idByPatientNumber = new Map<string, string>();
  const updates: ReportUpdate[] = [];

  for (const report of reports) {
    const { patientNumber } = report;
    const patientId =
      idByPatientNumber.get(patientNumber.value) ??
      (await requirePatientId(context, patientNumber));
    idByPatientNumber.set(patientNumber.value, patientId);

    updates.push(await prepareReportUpdate(context, patientId, report));
  }

  const changes = updates.filter(({ outcome }) => outcome === 'applied');
  await publishReports(
    context,
    changes.filter(({ state }) => state.issuedAt !== undefined || hasResult(state)),
  );
  for (const update of changes) await saveReportUpdate(context, update);

  return combineOutcomes(updates.map(({ outcome }) => outcome));
}
