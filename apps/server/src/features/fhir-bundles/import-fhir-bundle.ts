import type { Actor } from '@portal/contract/actor';
import type { RowChange } from '@portal/contract/dry-run';
import type { BundleImportResult, FhirBundle } from '@portal/contract/fhir-bundles';
import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import { routes } from '@portal/contract/route-table';
import { reviveDecimal } from '../../fhir/decimals.ts';
import type { BundleRow, ReceivedBundle } from '../../fhir/received-bundle.ts';
import { convertRequestedRestrictions } from '../../fhir/resource-restrictions.ts';
import { parseJson } from '../../http/parse-json.ts';
import { createValidationError } from '../../http/validation-error.ts';
import { runDryRun } from '../../imports/dry-run.ts';
import {
  runImport,
  type ImportContext,
  type ImportDependencies,
} from '../../imports/import-context.ts';
import type { Importer } from '../../imports/importer.ts';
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

function importFhirBundle(
  context: ImportContext,
  bundle: FhirBundle,
  restrictions: RequestedRestrictions,
): Promise<BundleImportResult> {
  return importResources(context, receiveBundle(context, bundle, listRows(bundle), restrictions));
}

async function previewFhirBundle(
  dependencies: ImportDependencies,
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

function parseBundle(body: Buffer): FhirBundle {
  const { data, error } = routes.importFhirBundle.body.safeParse(parseJson(body, reviveDecimal));
  if (data) return data;

  throw createValidationError(
    error.issues.map(({ path, message }) => ({ field: path.join('.') || 'body', message })),
  );
}

export const fhirBundleImporter: Importer = {
  route: routes.importFhirBundle,
  mediaTypes: ['application/fhir+json', 'application/json'],
  importBody: async (dependencies, { actor, query, body }) => {
    const bundle = parseBundle(body);
    if (query.dryRun) return previewFhirBundle(dependencies, actor, bundle, query);

    return runImport(dependencies, { actor, route: routes.importFhirBundle }, (context) =>
      importFhirBundle(context, bundle, query),
    );
  },
};
