import { isCurrentItem } from '@portal/contract/clinical-status';
import type { PatientDocument } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { SentRecord, StaffConversation } from '@portal/contract/staff-conversations';
import type { StaffMember } from '@portal/contract/staff-sessions';
import type { Database } from '../../database/database.ts';
import { buildProfileLookup } from '../../profiles/record-visibility.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { getRecordedItem } from '../clinical-lists/clinical-item-repository.ts';
import { applyItemDates } from '../clinical-lists/list-clinical-items.ts';
import { listOwnUnitIds } from '../directory/clinician-repository.ts';
import { getLabReport } from '../lab-results/lab-result-repository.ts';
import { getVisit } from '../visits/visit-repository.ts';
import { convertToMessage } from './get-conversation.ts';
import { listMessageRows, listVisibleDocuments } from './message-repository.ts';
import { getQueueRow, type QueueRow, type UnitScope } from './queue-repository.ts';
import { findSubject } from './subject-repository.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

/** `clinician` is null for the API key. */
export async function getUnitScope(
  database: Database,
  clinician: StaffMember | null,
): Promise<UnitScope> {
  if (!clinician) return 'allUnits';

  const unitIds = await listOwnUnitIds(database, clinician);
  if (unitIds.length === 0)
    throw new ApiError('not_found', "No active doctor has the signed-in clinician's email");

  return unitIds;
}

async function findSentRecord(
  dependencies: Dependencies,
  row: QueueRow,
): Promise<{ record: SentRecord; files?: PatientDocument[] } | undefined> {
  const { database, clock } = dependencies;
  const sender = buildProfileLookup(row.profileId, clock.now());
  if (!row.isReachable || !(await findSubject(database, sender, row))) return undefined;

  switch (row.subjectKind) {
    case 'visit': {
      const visit = await getVisit(database, sender, row.subjectId);
      return { record: { ...visit, kind: 'visit' } };
    }
    case 'labReport': {
      const report = await getLabReport(database, sender, row.subjectId);
      return { record: { ...report, kind: 'labReport' }, files: report.attachments };
    }
    case 'medication': {
      const item = await getRecordedItem(database, sender, row.subjectId);
      const isCurrent = isCurrentItem(applyItemDates(item, getToday(dependencies)));
      return { record: { ...item, kind: 'medication', isCurrent } };
    }
  }
}

/**
 * Staff read the subject and the attachments as the sender's profile, so they lose them when it
 * does. `documents` are those that they may download. The response schema removes the other fields.
 */
export async function getStaffConversation(
  dependencies: Dependencies,
  clinician: StaffMember | null,
  conversationId: string,
): Promise<StaffConversation & { documents: PatientDocument[] }> {
  const { database, clock } = dependencies;
  const scope = await getUnitScope(database, clinician);
  const row = await getQueueRow(database, scope, conversationId, clock.now());

  const messageRows = await listMessageRows(database, conversationId);
  const attachedDocuments = await listVisibleDocuments(
    database,
    buildProfileLookup(row.profileId, clock.now()),
    row.isReachable ? messageRows.flatMap(({ documentIds }) => documentIds) : [],
  );
  const { record = null, files = [] } = (await findSentRecord(dependencies, row)) ?? {};

  return {
    ...row,
    subject: record,
    messages: messageRows.map((messageRow) => ({
      ...convertToMessage(messageRow, attachedDocuments),
      staffName: messageRow.staffName,
    })),
    documents: [...attachedDocuments, ...files],
  };
}
