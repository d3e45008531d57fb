import { LOINC_SYSTEM } from '../../../fhir/element-schemas.ts';
import type { Field } from '../parsing/segment.ts';
import type { ConceptElement } from './report-state.ts';

const SYSTEM_BY_NAME = new Map([
  ['LN', LOINC_SYSTEM],
  ['LOINC', LOINC_SYSTEM],
  ['SCT', 'http://snomed.info/sct'],
  ['HL70078', 'http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation'],
]);

// Each starts a triplet of identifier, text and coding system.
const CODING_COMPONENT_NUMBERS = [1, 4];
const ORIGINAL_TEXT_COMPONENT_NUMBER = 9;

/** Converts a CE, CNE or CWE field. Returns undefined when it is empty. */
export function readConcept(field: Field): (ConceptElement & { text: string }) | undefined {
  const coding = CODING_COMPONENT_NUMBERS.filter((number) => field.getComponent(number)).map(
    (number) => ({
      code: field.getComponent(number),
      system: SYSTEM_BY_NAME.get(field.getCode(number + 2)) ?? field.getComponent(number + 2),
    }),
  );
  const text =
    field.getComponent(2) ||
    field.getComponent(5) ||
    field.getComponent(ORIGINAL_TEXT_COMPONENT_NUMBER) ||
    coding[0]?.code;

  return text ? { coding, text } : undefined;
}

/** Returns what identifies a test across messages: its code, or else its name. */
export function getConceptKey({ coding, text }: ConceptElement): string | undefined {
  return coding?.[0]?.code ?? text;
}
