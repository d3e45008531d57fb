import { lockRecord, saveRecord } from './hl7-record-repository.ts';
import type { MessageContext, MessageOutcome } from './message-context.ts';
import { compareWithStoredTime } from './message-order.ts';
import type { TranslatedRow } from './translated-row.ts';

/** The MSH-7 of the latest message that had a value, by field. */
type FieldTimes = Record<string, string>;

function pickSentRestrictions(cells: TranslatedRow): TranslatedRow {
  return Object.fromEntries(
    Object.entries(cells).filter(
      ([, { value, isRestriction }]) => isRestriction && value !== undefined,
    ),
  );
}

/**
 * Imports the cells that no later message has set, so that the order of arrival does not matter.
 * `importCells` may return the id of a patient, with whom the record's history is then deleted.
 */
export async function applyCurrentCells(
  { clock, transaction, sentAt, contentHash }: MessageContext,
  recordKey: string,
  messageCells: TranslatedRow,
  importCells: (currentCells: TranslatedRow) => Promise<string | undefined>,
): Promise<MessageOutcome> {
  const record = await lockRecord<FieldTimes>(transaction, recordKey);
  const isRepeated = record.messageHashes.includes(contentHash);
  const cells = isRepeated ? pickSentRestrictions(messageCells) : messageCells;
  if (isRepeated && Object.keys(cells).length === 0) return 'repeated';

  const now = clock.now();
  const fieldTimes = { ...record.states[0] };
  const currentCells = { ...cells };
  const sentCells = Object.entries(cells).filter(([, { value }]) => value !== undefined);
  let outdatedCount = 0;

  for (const [field, cell] of sentCells) {
    const addsRestriction = cell.isRestriction && cell.value === 'true';

    if (compareWithStoredTime(sentAt, fieldTimes[field], now) >= 0) {
      fieldTimes[field] = sentAt;
    } else if (!addsRestriction) {
      currentCells[field] = { ...cell, value: undefined };
      outdatedCount += 1;
    }
  }
  if (outdatedCount > 0 && outdatedCount === sentCells.length) return 'outdated';

  const ownerPatientId = await importCells(currentCells);
  await saveRecord(transaction, record, { state: fieldTimes, contentHash }, ownerPatientId);
  return 'applied';
}
