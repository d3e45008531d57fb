import {
  createVersion,
  RETRACTED_STATUS_RANK,
  type ImportOutcome,
  type ResourceVersion,
} from '../../fhir/resource-versions.ts';
import type { ReportContent, ValueContent } from './convert-resource.ts';
import type { FhirVersion } from './lab-schemas.ts';
import type { AttachedFile } from './read-lab-attachments.ts';

export interface LabContent {
  /** Null for a retraction, and for an Observation that a report of the bundle lists. */
  report: ReportContent | null;
  /** The Observations that `report` lists, or that a retraction or a security label hides. */
  observationIds: string[];
  values: ValueContent[];
  files: AttachedFile[];
}

/** A DiagnosticReport or an Observation, as the rows that replace its stored ones. */
export interface LabResource extends LabContent {
  /** True for an Observation that a stored report lists, and that has not been stored yet. */
  isAwaited?: boolean;
  id: string;
  patientId: string;
  resourceType: string;
  /** Undefined, like `sourceKey`, for an Observation that the label of its report withholds. */
  rowNumber?: number;
  sourceKey?: string;
  version: ResourceVersion;
}

export interface ComparedResource extends LabResource {
  storedVersion: ResourceVersion | undefined;
  outcome: ImportOutcome;
  /** Can be true for an unchanged resource, when its stored rows are not complete. */
  shouldReplaceRows: boolean;
  shouldNotify: boolean;
}

export const EMPTY_CONTENT: LabContent = {
  report: null,
  observationIds: [],
  values: [],
  files: [],
};

export const RANK_BY_STATUS: Record<FhirVersion['status'], number> = {
  unknown: 0,
  registered: 0,
  partial: 1,
  preliminary: 1,
  final: 2,
  amended: 3,
  corrected: 3,
  appended: 3,
  cancelled: 3,
  'entered-in-error': RETRACTED_STATUS_RANK,
};

/** An instant must have the same hash at any UTC offset. */
function normalizeRow(row: ReportContent | ValueContent): object {
  return { ...row, effectiveAt: Date.parse(row.effectiveAt), effectiveText: undefined };
}

/** `parent` is the report that lists an Observation. It supplies the missing times. */
export function createLabVersion(
  { status, issued, meta }: FhirVersion,
  { report, observationIds, values, files }: LabContent,
  parent?: FhirVersion,
): ResourceVersion {
  const elements = {
    statusRank: RANK_BY_STATUS[status],
    issued: issued ?? parent?.issued,
    lastUpdated: meta?.lastUpdated ?? parent?.meta?.lastUpdated,
  };

  return createVersion(elements, [
    report && normalizeRow(report),
    observationIds,
    values.map(normalizeRow),
    files.map(({ documentId }) => documentId),
  ]);
}
