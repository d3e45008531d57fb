import { z } from 'zod';
import { normalizeSearchText } from './search-text.ts';

export const allergyStatementTypeSchema = z.enum(['noKnownAllergies', 'noKnownDrugAllergies']);
export type AllergyStatementType = z.infer<typeof allergyStatementTypeSchema>;

// Each matches a whole name, so that "No known allergies except latex" stays an allergy.
const NAME_PATTERNS: Record<AllergyStatementType, RegExp> = {
  noKnownAllergies:
    /^(nka|(none|nil)( known)?|no (known )?allerg(y|ies)|((bilinen )?(bir )?alerji(si|m)? )?yok(tur)?)\.?$/,
  noKnownDrugAllergies:
    /^(nkda|no (known )?(drug|medication) allerg(y|ies)|(bilinen )?(bir )?ilac alerji(si|m) yok(tur)?)\.?$/,
};

/** Recognizes a statement such as "NKDA" that was entered as the name of an allergy. */
export function findAllergyStatementType(name: string): AllergyStatementType | undefined {
  const text = normalizeSearchText(name);
  return allergyStatementTypeSchema.options.find((type) => NAME_PATTERNS[type].test(text));
}
