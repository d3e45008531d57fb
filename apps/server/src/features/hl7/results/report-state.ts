import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import type { z } from 'zod';
import type { conceptSchema } from '../../../fhir/element-schemas.ts';
import type { RecordOrigin } from '../../../profiles/record-origin-repository.ts';
import type { FhirVersion, observationSchema } from '../../lab-results/lab-schemas.ts';
import type { FieldLocation } from '../hl7-error.ts';
import type { Cell } from '../translated-row.ts';

// A message can carry any part of a report, but the FHIR import replaces whole reports. These types
// hold the parts. `ReportState` is stored as JSON, so a change must keep stored states readable.

export type ResultStatus = FhirVersion['status'];
export type ConceptElement = z.input<typeof conceptSchema>;

/** An Observation without its id, subject and status. */
export type ObservationElements = Omit<z.input<typeof observationSchema>, 'status'>;

export interface ResultVersion {
  /** OBR-22. */
  reportedAt?: string;
  /** MSH-7. */
  sentAt: string;
  status?: ResultStatus;
  isWithheld?: boolean;
}

export interface ResultFile {
  contentType: string;
  contentHash: string;
  /** Base64. The stored state has it only for a text, because any other file becomes a document. */
  data?: string;
}

/** The OBX segments that have one OBX-3 and OBX-4, which a message replaces together. */
export interface ResultValue extends ResultVersion {
  key: string;
  status: ResultStatus;
  /** True for the value types TX and FT. */
  isText?: boolean;
  /** Set when OBX-4 numbers the lines of the text with `textKey`, from 1 to `count`. */
  line?: { textKey: string; number: number; count?: number };
  /** True for a file that is removed with the last value of its report. */
  canShowValues?: boolean;
  observations: ObservationElements[];
  files: ResultFile[];
}

/** An OBX with the status `U` and no value. */
export interface Finalization extends ResultVersion {
  key: string;
  note?: string;
}

/** A message leaves out the properties that it does not change. */
export interface ReportState extends ResultVersion, RequestedRestrictions {
  code?: ConceptElement;
  categoryCodes?: string[];
  collectedAt?: string;
  facility?: string;
  note?: string;
  origins?: RecordOrigin[];
  values: ResultValue[];
  finalizations: Finalization[];
  /** The `issued` of the last bundle. Undefined until the report is first published. */
  issuedAt?: string;
}

/** What one message says about one report. */
export interface TranslatedReport {
  patientNumber: Cell<string>;
  key: string;
  state: ReportState;
  location: FieldLocation;
  /** The first OBX of each value, by its key. */
  valueLocations: Map<string, FieldLocation>;
}
