import type { ClinicalImport } from '@portal/contract/clinical-imports';
import type { ClinicalItem } from '@portal/contract/clinical-lists';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { ClinicalItems, ClinicalStatus } from '../../database/tables.generated.ts';
import type { Concept } from '../../fhir/element-schemas.ts';
import type { ResourceKey } from '../../fhir/resolve-resource-ids.ts';
import type { Restrictions } from '../../fhir/resource-version-repository.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import type { RecordScope } from '../../profiles/record-reader-repository.ts';
import { findStatementType } from './statement-types.ts';

/** What a row of a collection or a FHIR resource says. An omitted field is empty. */
export interface ItemContent extends Partial<Omit<ClinicalItem, 'id' | 'source' | 'status'>> {
  kind: ClinicalKind;
  name: string;
  status: ClinicalStatus;
  codings?: Concept['coding'];
}

export interface HospitalItem extends ItemContent, Restrictions {
  id: string;
  patientId: string;
  code?: string;
  sourceKey?: string;
}

export function buildItemScopes(itemIds: string[]): RecordScope[] {
  return [{ table: 'clinicalItems', condition: sql`clinical_items.id = any (${itemIds})` }];
}

function buildRow(item: HospitalItem, createdAt: string): Insertable<ClinicalItems> {
  const { id, kind, patientId, name, status, codings = [], releaseAt, selfOnly } = item;

  return {
    id,
    kind,
    profileId: null,
    patientId,
    code: item.code ?? null,
    sourceKey: item.sourceKey ?? null,
    name,
    codings: JSON.stringify(codings),
    status,
    statementType: findStatementType(kind, name, codings),
    startDate: item.startDate ?? null,
    endDate: item.endDate ?? null,
    dateText: item.dateText ?? '',
    dosage: item.dosage ?? '',
    turkishDosage: item.turkishDosage ?? null,
    reaction: item.reaction ?? '',
    isSevere: item.isSevere ?? false,
    isSubpotent: item.isSubpotent ?? false,
    note: item.note ?? '',
    releaseAt,
    selfOnly,
    createdAt,
  };
}

/** A stored item keeps its `createdAt`, at which the timeline shows an item without a date. */
export async function upsertHospitalItems(
  transaction: Transaction,
  items: HospitalItem[],
  now: Date,
): Promise<void> {
  const storedRows = await transaction
    .selectFrom('clinicalItems')
    .select(['id', 'patientId', 'createdAt'])
    .where(sql<boolean>`id = any (${items.map(({ id }) => id)})`)
    .execute();
  const storedRowById = new Map(storedRows.map((row) => [row.id, row]));

  // The doses of an item that is corrected to another patient are those of the previous one.
  const movedIds = items
    .filter(
      ({ id, patientId }) =>
        storedRowById.has(id) && storedRowById.get(id)?.patientId !== patientId,
    )
    .map(({ id }) => id);
  await sql`delete from doses where medication_id = any (${movedIds})`.execute(transaction);

  const rows = items.map((item) =>
    buildRow(item, storedRowById.get(item.id)?.createdAt ?? now.toISOString()),
  );
  await upsertRows(transaction, 'clinicalItems', 'id', rows);
}

/** A sender can number resources per patient, so items with different names are not copies. */
export async function listRepeatedSourceKeys(
  transaction: Transaction,
  patientIds: string[],
): Promise<ResourceKey[]> {
  const { rows } = await sql<ResourceKey>`
    select patient_id, source_key from clinical_items
    where patient_id = any (${patientIds}) and source_key is not null
    group by patient_id, source_key
    having count(*) > 1 and count(distinct name) = 1
  `.execute(transaction);
  return rows;
}

export async function copyResourceRestrictions(
  transaction: Transaction,
  resourceIds: string[],
): Promise<void> {
  await sql`
    update clinical_items set release_at = versions.release_at, self_only = versions.self_only
    from lab_resource_versions as versions
    where versions.id = clinical_items.id and clinical_items.id = any (${resourceIds})
  `.execute(transaction);
}

export async function findItemIdsByCode(
  database: Database,
  kind: ClinicalKind,
  codes: string[],
): Promise<Map<string | null, string>> {
  const rows = await database
    .selectFrom('clinicalItems')
    .select(['code', 'id'])
    .where('kind', '=', kind)
    .where(matchCodes('code', codes))
    .execute();
  return new Map(rows.map(({ code, id }) => [code, id]));
}

export function listStoredItems(
  database: Database,
  kind: ClinicalKind,
  keys: { code: string }[],
): Promise<StoredItem<ClinicalImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('clinicalItems')
    .innerJoin('patients', 'patients.id', 'clinicalItems.patientId')
    .select(['code', 'patientNumber', 'clinicalItems.name', 'status', 'startDate', 'endDate'])
    .select(['dosage', 'reaction', 'isSevere', 'note', 'releaseAt', 'selfOnly'])
    .where('kind', '=', kind)
    .where(matchCodes('code', codes))
    .$castTo<StoredItem<ClinicalImport>>()
    .execute();
}
