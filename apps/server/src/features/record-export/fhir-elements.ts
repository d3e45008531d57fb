import { LOINC_SYSTEM } from '../../fhir/element-schemas.ts';

// FHIR JSON allows no null, empty string or empty array. The builders use undefined for an absent
// element, which JSON.stringify omits.

export interface ExportedResource {
  resourceType: string;
  id: string;
  [element: string]: unknown;
}

export interface Reference {
  reference: string;
}

export function buildReference(id: string): Reference {
  return { reference: `urn:uuid:${id}` };
}

export function buildLoincConcept(code: string, text: string): object {
  return { coding: [{ system: LOINC_SYSTEM, code }], text };
}

/** `codeSystemName` names a code system of HL7 Terminology, such as `observation-category`. */
export function buildHl7Coding(codeSystemName: string, code: string): object {
  return { system: `http://terminology.hl7.org/CodeSystem/${codeSystemName}`, code };
}

export function buildHl7Concept(codeSystemName: string, code: string): object {
  return { coding: [buildHl7Coding(codeSystemName, code)] };
}

/** Builds a list of one Annotation or CodeableConcept. */
export function buildTextList(text: string | null): object[] | undefined {
  return text ? [{ text }] : undefined;
}
