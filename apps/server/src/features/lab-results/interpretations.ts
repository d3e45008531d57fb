import { isCriticalFlag, type LabFlag } from '@portal/contract/lab-results';
import { normalizeSearchText } from '@portal/contract/search-text';
import { getConceptText, type Concept } from '../../fhir/element-schemas.ts';

interface Interpretation {
  code: string;
  display: string;
  flag?: LabFlag;
  /** Other texts for the flag, from HL7 table 0078 and in Turkish, after `normalizeSearchText`. */
  synonyms?: string[];
}

// Codes of HL7's ObservationInterpretation system, with the most severe flag first.
const INTERPRETATIONS: Interpretation[] = [
  {
    code: 'HH',
    display: 'Critically high',
    flag: 'criticalHigh',
    synonyms: [
      'critical high',
      'above upper panic limits',
      'panic high',
      'high panic',
      'kritik yuksek',
    ],
  },
  {
    code: 'LL',
    display: 'Critically low',
    flag: 'criticalLow',
    synonyms: [
      'critical low',
      'below lower panic limits',
      'panic low',
      'low panic',
      'kritik dusuk',
    ],
  },
  {
    code: 'AA',
    display: 'Critical',
    flag: 'critical',
    synonyms: [
      'critical abnormal',
      'critically abnormal',
      'very abnormal',
      'panic',
      'kritik',
      'panik',
    ],
  },
  { code: 'H', display: 'High', flag: 'high', synonyms: ['above high normal', 'yuksek'] },
  { code: 'HU', display: 'Significantly high', flag: 'high', synonyms: ['very high'] },
  { code: 'L', display: 'Low', flag: 'low', synonyms: ['below low normal', 'dusuk'] },
  { code: 'LU', display: 'Significantly low', flag: 'low', synonyms: ['very low'] },
  { code: 'A', display: 'Abnormal', flag: 'abnormal', synonyms: ['anormal'] },
  { code: 'N', display: 'Normal', flag: 'normal' },
  { code: 'S', display: 'Susceptible' },
  { code: 'I', display: 'Intermediate' },
  { code: 'R', display: 'Resistant' },
  { code: 'POS', display: 'Positive' },
  { code: 'NEG', display: 'Negative' },
  { code: 'DET', display: 'Detected' },
  { code: 'ND', display: 'Not detected' },
  { code: 'RR', display: 'Reactive' },
  { code: 'NR', display: 'Non-reactive' },
  { code: 'IND', display: 'Indeterminate' },
];

// As text, N and A are ambiguous: they can be "negative" and a blood group.
const CODES_ACCEPTED_AS_TEXT = ['HH', 'LL', 'H', 'L'];

function findByCode(concepts: Concept[]): Interpretation | undefined {
  // In a local code system the same letter can mean something else, such as N for negative.
  const codes = concepts
    .flatMap(({ coding }) => coding)
    .filter(({ system }) => !system || system.includes('hl7.org/'))
    .map(({ code }) => code);

  return INTERPRETATIONS.find(({ code }) => codes.includes(code));
}

/** A text must match as a whole, because "High risk" is not a high value. */
export function findTextFlag(texts: string[]): LabFlag | undefined {
  const labels = texts.map(normalizeSearchText);

  return INTERPRETATIONS.find(
    ({ code, display, synonyms = [] }) =>
      (CODES_ACCEPTED_AS_TEXT.includes(code) && texts.includes(code)) ||
      labels.some((label) => label === display.toLowerCase() || synonyms.includes(label)),
  )?.flag;
}

/** A code takes precedence over a text, unless only the text is critical. */
export function findInterpretationFlag(...concepts: Concept[]): LabFlag | undefined {
  const codeFlag = findByCode(concepts)?.flag;
  const textFlag = findTextFlag(concepts.flatMap((concept) => findSentText(concept) ?? []));

  const flags = [codeFlag, textFlag].filter((flag) => flag !== undefined);
  return flags.find(isCriticalFlag) ?? flags[0];
}

function findSentText({ text, coding }: Concept): string | undefined {
  return text ?? coding.find(({ display }) => display)?.display;
}

/** Prefers the laboratory's text, and spells out an HL7 code that has none. */
export function describeInterpretation(concept: Concept): string | undefined {
  return findSentText(concept) ?? findByCode([concept])?.display ?? getConceptText(concept);
}

export function findInterpretationCode(labFlag: LabFlag | null): string | undefined {
  return INTERPRETATIONS.find(({ flag }) => flag === labFlag)?.code;
}
