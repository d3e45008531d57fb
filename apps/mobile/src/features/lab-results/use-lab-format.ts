import type { LabValue } from '@portal/contract/lab-results';
import { useTranslation } from 'react-i18next';
import { labResultsMessages } from '../../i18n/messages/lab-results';
import { useFormatters } from '../../i18n/use-formatters';

const MAX_DIGIT_COUNT = 4;
const COMPARATOR_SYMBOLS = { '<': '<', '<=': '≤', '>=': '≥', '>': '>' };

interface LabFormat {
  formatAmount: (amount: number) => string;
  formatResult: (labValue: LabValue) => string;
  /** Returns null when the laboratory gave no range. */
  formatReferenceRange: (labValue: LabValue) => string | null;
  /** Translates each line that is a standard term, such as "Resistant". */
  translateTerms: (text: string) => string;
}

function isStandardTerm(text: string): text is keyof typeof labResultsMessages.en.terms {
  return Object.keys(labResultsMessages.en.terms).includes(text);
}

function joinWords(...words: (string | null)[]): string {
  return words.filter(Boolean).join(' ');
}

/** False when `rangeText` only repeats the limits and the unit, as in "70-100 mg/dL". */
function hasRangeCondition({ rangeText, unit }: LabValue): boolean {
  return rangeText !== null && /[a-z]/i.test(rangeText.replaceAll(unit ?? '', ''));
}

export function useLabFormat(): LabFormat {
  const { t } = useTranslation();
  const { locale } = useFormatters();

  function formatAmount(amount: number): string {
    // Significant digits keep a very small amount from showing as 0.
    const precision =
      Math.abs(amount) < 1
        ? { maximumSignificantDigits: MAX_DIGIT_COUNT }
        : { maximumFractionDigits: MAX_DIGIT_COUNT };
    // The Turkish group separator is a period, which a lab sheet uses as the decimal separator.
    return amount.toLocaleString(locale, { ...precision, useGrouping: false });
  }

  /** `digits` is `amount` as the laboratory wrote it. Only its decimal separator changes. */
  function formatDigits(amount: number, digits: string | null): string {
    const decimalSeparator = formatAmount(1.5).charAt(1);
    return digits?.replace('.', decimalSeparator) ?? formatAmount(amount);
  }

  function translateTerms(text: string): string {
    return text
      .split('\n')
      .map((line) => (isStandardTerm(line) ? t(`labResults.terms.${line}`) : line))
      .join('\n');
  }

  function formatResult(labValue: LabValue): string {
    const { value, valueDigits, comparator, valueText, unit, hasAttachment } = labValue;

    if (value !== null) {
      const symbol = comparator && COMPARATOR_SYMBOLS[comparator];
      return joinWords(symbol, formatDigits(value, valueDigits), unit);
    }
    if (valueText !== null) return translateTerms(valueText);
    return t(hasAttachment ? 'labResults.seeAttachment' : 'labResults.noResult');
  }

  function formatLimits(labValue: LabValue): string | null {
    const { rangeLow, rangeHigh, isRangeLowExclusive, isRangeHighExclusive, unit } = labValue;
    const low = rangeLow === null ? null : formatDigits(rangeLow, labValue.rangeLowDigits);
    const high = rangeHigh === null ? null : formatDigits(rangeHigh, labValue.rangeHighDigits);

    if (low && high) {
      return joinWords(
        isRangeLowExclusive ? `> ${low}` : low,
        '–',
        isRangeHighExclusive ? `< ${high}` : high,
        unit,
      );
    }

    const limit = joinWords(low ?? high, unit);
    if (low) return t(isRangeLowExclusive ? 'labResults.above' : 'labResults.atLeast', { limit });
    if (high) return t(isRangeHighExclusive ? 'labResults.below' : 'labResults.atMost', { limit });
    return null;
  }

  function formatReferenceRange(labValue: LabValue): string | null {
    const limits = formatLimits(labValue);
    if (limits === null) return labValue.rangeText;

    return hasRangeCondition(labValue) ? `${limits} (${labValue.rangeText})` : limits;
  }

  return { formatAmount, formatResult, formatReferenceRange, translateTerms };
}
