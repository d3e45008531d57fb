import { isDeepStrictEqual } from 'node:util';
import type { InputError } from '@portal/contract/errors';
import type { FhirBundle, FhirResource } from '@portal/contract/lab-results';
import type { z } from 'zod';
import { assertNoImportErrors, MAX_IMPORT_ERROR_COUNT } from '../../imports/import-row.ts';
import { resourceHeaderSchema, type ResourceHeader } from './fhir-schemas.ts';

const INDEXED_RESOURCE_TYPES = ['Patient', 'DiagnosticReport', 'Observation'];

export interface BundleEntry extends ResourceHeader {
  /** The 1-based index in `Bundle.entry`. A contained resource has that of its container. */
  rowNumber: number;
  /** Identifies the resource across bundles, as in `Observation/42`. */
  sourceKey: string | undefined;
  resource: FhirResource;
}

function buildSourceKey(
  resourceType: string,
  { id, identifier }: ResourceHeader,
  fullUrl: string | undefined,
): string | undefined {
  if (id) return `${resourceType}/${id}`;

  const { system = '', value } = identifier[0] ?? {};
  return value ? `${resourceType}?identifier=${system}|${value}` : fullUrl;
}

/** Resolves the references inside one bundle, and collects the errors of its import. */
export class BundleIndex {
  readonly entries: BundleEntry[] = [];
  readonly errors: InputError[] = [];
  readonly #entryByReference = new Map<string, BundleEntry>();

  constructor(bundle: FhirBundle) {
    for (const [entryIndex, { fullUrl, resource }] of bundle.entry.entries()) {
      if (resource) this.#addResource(entryIndex + 1, resource, fullUrl);
    }
    assertNoImportErrors(this.errors);
  }

  listEntries(resourceType: string): BundleEntry[] {
    return this.entries.filter(({ resource }) => resource.resourceType === resourceType);
  }

  resolveReference(
    source: BundleEntry,
    resourceType: string,
    reference = '',
  ): BundleEntry | undefined {
    const entry = this.#entryByReference.get(
      reference.startsWith('#')
        ? `${source.rowNumber}${reference}`
        : reference.replace(/\/_history\/[^/]+$/, ''),
    );
    return entry?.resource.resourceType === resourceType ? entry : undefined;
  }

  /** Rejects the import at once when the error limit is reached. */
  addError(rowNumber: number, field: string, message: string): void {
    this.errors.push({ row: rowNumber, field, message });
    if (this.errors.length >= MAX_IMPORT_ERROR_COUNT) assertNoImportErrors(this.errors);
  }

  /** Returns undefined, and adds the errors, when `resource` does not match `schema`. */
  parseResource<Output>(
    { rowNumber, resource }: Pick<BundleEntry, 'rowNumber' | 'resource'>,
    schema: z.ZodType<Output>,
  ): Output | undefined {
    const { data, error } = schema.safeParse(resource);
    for (const { path, message } of error?.issues ?? []) {
      this.addError(rowNumber, path.join('.'), message);
    }
    return data;
  }

  #parseHeader(rowNumber: number, resource: FhirResource): ResourceHeader | undefined {
    if (!INDEXED_RESOURCE_TYPES.includes(resource.resourceType)) return undefined;
    return this.parseResource({ rowNumber, resource }, resourceHeaderSchema);
  }

  #addResource(rowNumber: number, resource: FhirResource, fullUrl: string | undefined): void {
    const header = this.#parseHeader(rowNumber, resource);
    if (!header) return;

    const sourceKey = buildSourceKey(resource.resourceType, header, fullUrl);
    const entry = { ...header, rowNumber, sourceKey, resource };
    const references = [sourceKey, fullUrl].flatMap((reference) => reference || []);

    // A search result can include the same resource more than once.
    const [duplicate] = references.flatMap(
      (reference) => this.#entryByReference.get(reference) ?? [],
    );
    for (const reference of references) this.#entryByReference.set(reference, duplicate ?? entry);

    if (!duplicate) {
      this.entries.push(entry);
      this.#addContainedResources(entry);
    } else if (!isDeepStrictEqual(duplicate.resource, resource)) {
      this.addError(
        rowNumber,
        'id',
        `Entry ${duplicate.rowNumber} has the same id or fullUrl and different content`,
      );
    }
  }

  #addContainedResources({ rowNumber, sourceKey, contained }: BundleEntry): void {
    for (const resource of contained) {
      const header = this.#parseHeader(rowNumber, resource);
      if (!header?.id) continue;

      this.#entryByReference.set(`${rowNumber}#${header.id}`, {
        ...header,
        rowNumber,
        sourceKey: sourceKey && `${sourceKey}#${header.id}`,
        resource,
      });
    }
  }
}
