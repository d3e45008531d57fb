import type { Transaction } from '../../../database/database.ts';

export async function findAttachmentFileKey(
  transaction: Transaction,
  patientId: string,
  contentHash: string,
): Promise<string | undefined> {
  const document = await transaction
    .selectFrom('documents')
    .select('fileKey')
    .where('patientId', '=', patientId)
    .where('contentHash', '=', contentHash)
    .executeTakeFirst();
  return document?.fileKey;
}
