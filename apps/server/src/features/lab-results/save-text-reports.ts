import type { ReportCategory } from '@portal/contract/lab-results';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Insertable } from 'kysely';
import type { LabReports } from '../../database/tables.generated.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { notifyOfResults } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import type { ReportContent } from './convert-resource.ts';
import { deleteReports } from './lab-import-repository.ts';
import { buildLabScopes, propagateRestrictions } from './lab-restriction-repository.ts';

export interface TextReport {
  /** The id of a resource whose version and restrictions are saved. */
  id: string;
  patientId: string;
  name: string;
  category: ReportCategory;
  status: ReportContent['status'];
  date: string;
  text: string;
  isCorrection: boolean;
}

interface TextReportChanges {
  reports?: TextReport[];
  removedIds?: string[];
  restrictedIds?: string[];
}

function buildReportRow({
  id,
  patientId,
  name,
  category,
  status,
  date,
  text,
}: TextReport): Insertable<LabReports> {
  return {
    id,
    patientId,
    name,
    searchText: normalizeSearchText(name),
    category,
    status,
    effectiveAt: date,
    effectiveText: date,
    narrative: text,
  };
}

/** Publishes, removes and restricts reports that have only a narrative. An id with no report is ignored. */
export async function saveTextReports(
  context: ImportContext,
  { reports = [], removedIds = [], restrictedIds = [] }: TextReportChanges,
): Promise<void> {
  const { transaction } = context;
  const ids = [...reports.map(({ id }) => id), ...removedIds, ...restrictedIds];

  await applyRecordChanges(context, transaction, buildLabScopes(ids), async () => {
    await deleteReports(transaction, removedIds);
    await upsertRows(transaction, 'labReports', 'id', reports.map(buildReportRow));
    await propagateRestrictions(transaction, ids);

    const results = reports.map(({ id, date, isCorrection }) => ({
      recordId: id,
      date,
      isCorrection,
    }));
    await notifyOfResults(context, transaction, 'labReports', results);
  });
}
