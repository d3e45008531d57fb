import { isDeepStrictEqual } from 'node:util';
import { ApiError, type InputError } from '@portal/contract/errors';
import type { FhirResource } from '@portal/contract/fhir-bundles';
import type { z } from 'zod';
import { assertNoImportErrors, MAX_IMPORT_ERROR_COUNT } from '../imports/import-row.ts';
import type { RecordOrigin } from '../profiles/record-origin-repository.ts';
import type { ResourceHeader } from './element-schemas.ts';
import type { ReceivedBundle } from './received-bundle.ts';
import { hasSelfOnlyLabel, hasWithholdingLabel } from './security-labels.ts';

const MAX_ATTACHMENT_COUNT = 2000;
const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;

export type BundleEntry<Header extends ResourceHeader = ResourceHeader> = Header & {
  /** The 1-based index in `Bundle.entry`. A contained resource has that of its container. */
  rowNumber: number;
  /** Identifies the resource across bundles, as in `Observation/42`. */
  sourceKey: string | undefined;
  /** True when a security label of the resource or of the bundle hides it from the patient. */
  isWithheld: boolean;
  resource: FhirResource;
};

function buildSourceKey(
  resourceType: string,
  { id, identifier }: ResourceHeader,
  fullUrl: string | undefined,
): string | undefined {
  if (id) return `${resourceType}/${id}`;

  const { system = '', value } = identifier[0] ?? {};
  return value ? `${resourceType}?identifier=${system}|${value}` : fullUrl;
}

function removeVersion(reference: string): string {
  return reference.replace(/\/_history\/[^/]+$/, '');
}

function buildLookupKey({ rowNumber }: BundleEntry, reference = ''): string {
  return reference.startsWith('#') ? `${rowNumber}${reference}` : removeVersion(reference);
}

/** Resolves the references inside one bundle, and collects the errors and warnings of its import. */
export class BundleIndex<Header extends ResourceHeader = ResourceHeader> {
  readonly entries: BundleEntry<Header>[] = [];
  readonly errors: InputError[] = [];
  /** `restrictByOrigin` adds each entry that has no confidential origin. */
  readonly originsByEntry = new Map<BundleEntry, RecordOrigin[]>();
  readonly #warnings: InputError[];
  readonly #resourceTypes: string[];
  readonly #headerSchema: z.ZodType<Header>;
  readonly #isBundleWithheld: boolean;
  readonly #isBundleSelfOnly: boolean;
  readonly #selfOnlyEntries = new Set<BundleEntry>();
  readonly #entryByReference = new Map<string, BundleEntry<Header>>();
  readonly #otherResourceByReference = new Map<string, FhirResource>();
  #attachmentCount = 0;
  #attachmentBytes = 0;

  /** Each Patient and each resource of `resourceTypes` must match `headerSchema`, and is an entry. */
  constructor(bundle: ReceivedBundle, resourceTypes: string[], headerSchema: z.ZodType<Header>) {
    this.#warnings = bundle.warnings;
    this.#resourceTypes = ['Patient', ...resourceTypes];
    this.#headerSchema = headerSchema;
    this.#isBundleWithheld = hasWithholdingLabel(bundle.meta?.security);
    this.#isBundleSelfOnly = hasSelfOnlyLabel(bundle.meta?.security);

    for (const { rowNumber, item } of bundle.rows) {
      if (item.resource) this.#addResource(rowNumber, item.resource, item.fullUrl);
    }
    assertNoImportErrors(this.errors);
  }

  listEntries(resourceType: string): BundleEntry<Header>[] {
    return this.entries.filter(({ resource }) => resource.resourceType === resourceType);
  }

  resolveReference(
    source: BundleEntry,
    resourceType: string,
    reference: string | undefined,
  ): BundleEntry<Header> | undefined {
    return this.findEntry(resourceType, buildLookupKey(source, reference));
  }

  /** Unlike `resolveReference`, it finds no contained resource. */
  findEntry(resourceType: string, reference = ''): BundleEntry<Header> | undefined {
    const entry = this.#entryByReference.get(removeVersion(reference));
    return entry?.resource.resourceType === resourceType ? entry : undefined;
  }

  /** Adds an error, and returns an empty string, when `entry` has no `sourceKey`. */
  requireSourceKey({ rowNumber, sourceKey }: BundleEntry): string {
    if (!sourceKey) this.addError(rowNumber, 'id', 'Expected an id, an identifier or a fullUrl');
    return sourceKey ?? '';
  }

  /** Reads a resource that is not imported itself. Returns undefined unless it matches `schema`. */
  findOtherResource<Output>(
    source: BundleEntry,
    reference: string | undefined,
    schema: z.ZodType<Output>,
  ): Output | undefined {
    const resource = this.#otherResourceByReference.get(buildLookupKey(source, reference));
    return resource && schema.safeParse(resource).data;
  }

  markSelfOnly(entry: BundleEntry): void {
    this.#selfOnlyEntries.add(entry);
  }

  /** Applies the security labels of a resource that holds a file of `entry`. */
  addFileLabels(entry: BundleEntry, labels: { code?: string }[] | undefined): void {
    if (hasSelfOnlyLabel(labels)) this.markSelfOnly(entry);
  }

  /** Call it after the files of `entry` are read, because their labels count too. */
  isSelfOnly(entry: BundleEntry): boolean {
    return (
      this.#isBundleSelfOnly ||
      hasSelfOnlyLabel(entry.meta?.security) ||
      this.#selfOnlyEntries.has(entry)
    );
  }

  /** Rejects the import at once when the error limit is reached. */
  addError(rowNumber: number, field: string, message: string): void {
    this.errors.push({ row: rowNumber, field, message });
    if (this.errors.length >= MAX_IMPORT_ERROR_COUNT) assertNoImportErrors(this.errors);
  }

  /** Reports a part of a resource that the import leaves out. */
  addWarning(rowNumber: number, field: string, message: string): void {
    if (this.#warnings.length >= MAX_IMPORT_ERROR_COUNT) return;
    this.#warnings.push({ row: rowNumber, field, message });
  }

  /** Rejects the import past the limits. Many elements can refer to one Binary, and each is a file. */
  countAttachment(sizeBytes: number): void {
    this.#attachmentCount += 1;
    this.#attachmentBytes += sizeBytes;

    if (
      this.#attachmentCount > MAX_ATTACHMENT_COUNT ||
      this.#attachmentBytes > MAX_ATTACHMENT_BYTES
    ) {
      throw new ApiError(
        'payload_too_large',
        `The bundle has more than ${MAX_ATTACHMENT_COUNT} attachments, or they exceed ${MAX_ATTACHMENT_BYTES} bytes`,
      );
    }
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

  #isWithheld({ meta }: Header): boolean {
    return this.#isBundleWithheld || hasWithholdingLabel(meta?.security);
  }

  #addOtherResource(keyPrefix: string, resource: FhirResource): void {
    if (typeof resource.id !== 'string') return;
    this.#otherResourceByReference.set(keyPrefix + resource.id, resource);
  }

  #addResource(rowNumber: number, resource: FhirResource, fullUrl: string | undefined): void {
    if (!this.#resourceTypes.includes(resource.resourceType)) {
      this.#addOtherResource(`${resource.resourceType}/`, resource);
      if (fullUrl) this.#otherResourceByReference.set(fullUrl, resource);
      return;
    }

    const header = this.parseResource({ rowNumber, resource }, this.#headerSchema);
    if (!header) return;

    const sourceKey = buildSourceKey(resource.resourceType, header, fullUrl);
    const isWithheld = this.#isWithheld(header);
    const entry = { ...header, rowNumber, sourceKey, isWithheld, resource };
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
      if (!this.#resourceTypes.includes(resource.resourceType)) {
        this.#addOtherResource(`${rowNumber}#`, resource);
        continue;
      }

      const header = this.parseResource({ rowNumber, resource }, this.#headerSchema);
      if (!header?.id) continue;

      this.#entryByReference.set(`${rowNumber}#${header.id}`, {
        ...header,
        rowNumber,
        sourceKey: sourceKey && `${sourceKey}#${header.id}`,
        isWithheld: this.#isWithheld(header),
        resource,
      });
    }
  }
}
