import type { ClinicalItem } from '@portal/contract/clinical-lists';
import {
  getStatusOnDate,
  sortCurrentFirst,
  type ClinicalKind,
} from '@portal/contract/clinical-status';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import type { ReadingProfile } from '../../profiles/record-visibility.ts';
import { listRecordedItems } from './clinical-item-repository.ts';

const offsetSchema = z.int().min(0);

export function applyItemDates<Item extends ClinicalItem>(item: Item, today: string): Item {
  return { ...item, status: getStatusOnDate(item, today) };
}

/** Returns every item of `kinds` with its status on `today`, the current ones first. */
export async function listClinicalItems(
  database: Database,
  profile: ReadingProfile,
  kinds: ClinicalKind[],
  today: string,
): Promise<ClinicalItem[]> {
  const recordedItems = await listRecordedItems(database, profile, kinds);
  return sortCurrentFirst(recordedItems.map((item) => applyItemDates(item, today)));
}

/** The order depends on `getStatusOnDate`, so the page is selected in memory. */
export function selectItemPage(
  items: ClinicalItem[],
  { cursor, limit }: PageQuery,
): Page<ClinicalItem> {
  const offset = cursor ? decodeCursor(cursor, offsetSchema) : 0;
  return createPage(items.slice(offset), limit, () => offset + limit);
}
