import type { RowChange } from '@portal/contract/dry-run';
import type { InputError } from '@portal/contract/errors';
import type { FhirBundle } from '@portal/contract/fhir-bundles';
import type { ImportRow } from '../imports/import-row.ts';
import type { RecordOrigin } from '../profiles/record-origin-repository.ts';
import type { Restrictions } from './resource-version-repository.ts';
import type { ImportOutcome } from './resource-versions.ts';

export type BundleRow = ImportRow<FhirBundle['entry'][number]>;

type RowOutcome = RowChange['outcome'] | 'unchanged';

/** One bundle, as the import of each resource type receives it. */
export interface ReceivedBundle extends Pick<FhirBundle, 'meta'> {
  rows: BundleRow[];
  /** Has a property only for a parameter that the request sent. */
  restrictions: Partial<Restrictions>;
  /** The origins of every entry, from the segments of an HL7 v2 message. */
  origins?: RecordOrigin[];
  warnings: InputError[];
  /** A row that no import adds here counts as skipped. */
  outcomeByRowNumber: Map<number, RowOutcome>;
}

interface ResourceChange {
  outcome: ImportOutcome;
  wasPublished: boolean;
  hasRestrictionChange: boolean;
}

export function getRowOutcome({
  outcome,
  wasPublished,
  hasRestrictionChange,
}: ResourceChange): RowOutcome {
  if (!wasPublished) return outcome === 'imported' ? 'created' : 'unchanged';
  if (outcome === 'retracted') return 'removed';

  return outcome === 'imported' || hasRestrictionChange ? 'changed' : 'unchanged';
}

/** A row with contained resources keeps the first outcome that is a change. */
export function setRowOutcome(
  { outcomeByRowNumber }: ReceivedBundle,
  rowNumber: number,
  outcome: RowOutcome,
): void {
  const previousOutcome = outcomeByRowNumber.get(rowNumber) ?? 'unchanged';
  if (previousOutcome === 'unchanged') outcomeByRowNumber.set(rowNumber, outcome);
}
