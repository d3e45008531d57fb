import type { Actor } from '@portal/contract/actor';
import type { RowChange } from '@portal/contract/dry-run';
import type { BundleImportResult, FhirBundle } from '@portal/contract/fhir-bundles';
import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import type { BundleRow, ReceivedBundle } from '../../fhir/received-bundle.ts';
import { convertRequestedRestrictions } from '../../fhir/resource-restrictions.ts';
import { runDryRun } from '../../imports/dry-run.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { importResources } from './import-resources.ts';

function listRows({ entry }: FhirBundle): BundleRow[] {
  return entry.map((item, index) => ({ rowNumber: index + 1, item }));
}

function receiveBundle(
  { configuration }: ImportContext,
  { meta }: FhirBundle,
  rows: BundleRow[],
  restrictions: RequestedRestrictions,
): ReceivedBundle {
  return {
    meta,
    rows,
    restrictions: convertRequestedRestrictions(restrictions, configuration.TIME_ZONE),
    warnings: [],
    outcomeByRowNumber: new Map(),
  };
}

function formatEntryKey({ resource, fullUrl = '' }: BundleRow['item']): string {
  return typeof resource?.id === 'string' ? `${resource.resourceType}/${resource.id}` : fullUrl;
}

function listChanges({ rows, outcomeByRowNumber }: ReceivedBundle): RowChange[] {
  return rows.flatMap(({ rowNumber: row, item }) => {
    const outcome = outcomeByRowNumber.get(row) ?? 'unchanged';
    return outcome === 'unchanged' ? [] : { row, key: formatEntryKey(item), outcome, fields: [] };
  });
}

export function importFhirBundle(
  context: ImportContext,
  bundle: FhirBundle,
  restrictions: RequestedRestrictions = {},
): Promise<BundleImportResult> {
  return importResources(context, receiveBundle(context, bundle, listRows(bundle), restrictions));
}

export async function previewFhirBundle(
  dependencies: ServerDependencies,
  actor: Actor,
  bundle: FhirBundle,
  restrictions: RequestedRestrictions,
): Promise<BundleImportResult> {
  const input = { rowCount: bundle.entry.length, rows: listRows(bundle), errors: [] };

  const { result, dryRun } = await runDryRun(dependencies, actor, input, async (context, rows) => {
    const receivedBundle = receiveBundle(context, bundle, rows, restrictions);
    const result = await importResources(context, receivedBundle);
    return { result, changes: listChanges(receivedBundle) };
  });
  return { ...result, dryRun };
}
