import { findAllergyStatementType } from '@portal/contract/allergy-statements';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { ClinicalStatementType } from '../../database/tables.generated.ts';
import type { Concept } from '../../fhir/element-schemas.ts';

// Codes of SNOMED CT, and of the International Patient Summary's "absent or unknown" code system.
const ABSENCE_TYPE_BY_CODE = new Map<string, ClinicalStatementType>([
  ['716186003', 'noKnownAllergies'],
  ['160244002', 'noKnownAllergies'],
  ['no-known-allergies', 'noKnownAllergies'],
  ['409137002', 'noKnownDrugAllergies'],
  ['no-known-medication-allergies', 'noKnownDrugAllergies'],
  ['429625007', 'otherAbsence'], // No known food allergy
  ['428607008', 'otherAbsence'], // No known environmental allergy
  ['716184000', 'otherAbsence'], // No known latex allergy
  ['1631000175102', 'otherAbsence'], // Patient not asked
  ['160245001', 'otherAbsence'], // No current problems or disability
  ['787481004', 'otherAbsence'], // No known medications
  ['787482006', 'otherAbsence'], // No known immunizations
]);
const OTHER_ABSENCE_CODE_PATTERN = /^no-(known-[a-z-]+|[a-z]+-info)$/;
const OTHER_ABSENCE_NAME_PATTERN =
  /^no (known|current) ([a-z]+ allerg(y|ies)|medications?|problems?|immunizations?)$/;

// Z80 to Z84 are the family history categories of ICD-10.
const FAMILY_HISTORY_CODE_PATTERN = /^Z8[0-4](\.?\d+)?$/;
const FAMILY_HISTORY_NAME_PATTERN =
  /^(((no|maternal|paternal) )?family (history|hx)\b|fhx?(:| of )|aile oykusu|aile(sin)?de |soy ?gecmis)/;

function findTypeByCode(kind: ClinicalKind, code: string): ClinicalStatementType | undefined {
  if (kind === 'condition' && FAMILY_HISTORY_CODE_PATTERN.test(code)) return 'familyHistory';

  const absenceType = ABSENCE_TYPE_BY_CODE.get(code);
  return absenceType ?? (OTHER_ABSENCE_CODE_PATTERN.test(code) ? 'otherAbsence' : undefined);
}

function findTypeByName(kind: ClinicalKind, name: string): ClinicalStatementType | undefined {
  const text = normalizeSearchText(name);
  if (FAMILY_HISTORY_NAME_PATTERN.test(text)) return 'familyHistory';

  const allergyType = kind === 'allergy' ? findAllergyStatementType(name) : undefined;
  return allergyType ?? (OTHER_ABSENCE_NAME_PATTERN.test(text) ? 'otherAbsence' : undefined);
}

/** Returns null for an item of the patient's own. */
export function findStatementType(
  kind: ClinicalKind,
  name: string,
  codings: Concept['coding'],
): ClinicalStatementType | null {
  const types = [
    ...codings.map(({ code = '' }) => findTypeByCode(kind, code)),
    ...codings.map(({ display = '' }) => findTypeByName(kind, display)),
    findTypeByName(kind, name),
  ];
  return types.find(Boolean) ?? null;
}
