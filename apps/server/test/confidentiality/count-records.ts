import { listDocuments } from '@portal/test-support/documents';
import { listLabReports } from '@portal/test-support/lab-results';
import { listAllItems } from '../features/clinical-lists/clinical-resources.ts';

/** Counts the reports, documents and clinical items that `profile` can read. */
export async function countRecords(profile) {
  const lists = [listLabReports, listDocuments, listAllItems].map((list) => list(profile));
  return (await Promise.all(lists)).flat().length;
}
