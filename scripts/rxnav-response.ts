import type { DrugName } from '@portal/contract/drug-names';

function isDrugName(concept: Partial<DrugName> | null): concept is DrugName {
  const values = [concept?.rxcui, concept?.name, concept?.tty];
  return values.every((value) => typeof value === 'string' && value !== '');
}

/** Parses the body of RxNav's `allconcepts.json`. Throws when it has no concept or an invalid one. */
export function parseRxNavResponse(bodyText: string): DrugName[] {
  const body = JSON.parse(bodyText) as { minConceptGroup?: { minConcept?: unknown } } | null;
  const concepts = body?.minConceptGroup?.minConcept;

  if (!Array.isArray(concepts) || concepts.length === 0 || !concepts.every(isDrugName)) {
    throw new Error('Expected minConceptGroup.minConcept to list {rxcui, name, tty} records');
  }
  return concepts.map(({ rxcui, name, tty }) => ({ rxcui, name, tty }));
}
