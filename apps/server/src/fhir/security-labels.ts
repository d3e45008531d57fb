// HL7's codes for "no disclosure to the patient", "taboo" and "very restricted". The code system is
// ignored, because a misspelled system must not disclose a record.
const WITHHOLDING_CODES = ['NOPAT', 'TBOO', 'V'];

export function hasWithholdingLabel(labels: { code?: string }[] = []): boolean {
  return labels.some(({ code = '' }) => WITHHOLDING_CODES.includes(code.toUpperCase()));
}

/** `R` is HL7's code for "restricted". */
export function hasSelfOnlyLabel(labels: { code?: string }[] = []): boolean {
  return labels.some(({ code = '' }) => code.toUpperCase() === 'R');
}
