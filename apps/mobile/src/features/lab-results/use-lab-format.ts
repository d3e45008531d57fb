import type { LabValue, PreviousResult } from '@portal/contract/lab-results';
import { useTranslation } from 'react-i18next';
import { labResultsMessages } from '../../i18n/messages/lab-results';
import { useFormatters } from '../../i18n/use-formatters';

const MAX_DIGIT_COUNT = 4;
const COMPARATOR_SYMBOLS = { '<': '<', '<=': '≤', '>=': '≥', '>': '>' };

type NumericResult = Pick<PreviousResult, 'value' | 'valueDigits' | 'comparator'>;

interface LabFormat {
  formatAmount: (amount: number) => string;
  /** The number with its comparator, without the unit. */
  formatNumericResult: (result: NumericResult) => string;
  formatResult: (labValue: LabValue) => string;
  /** Includes the year when it is not that of `currentTime`, the time of the later result. */
  formatPreviousResult: (previous: PreviousResult, currentTime: string) => string;
  formatEffectiveTime: (result: Pick<LabValue, 'effectiveAt' | 'hasTime'>) => string;
  formatLimits: (labValue: LabValue) => { low: string | null; high: string | null };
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
export function hasRangeCondition({ rangeText, unit }: LabValue): boolean {
  return rangeText !== null && /[a-z]/i.test(rangeText.replaceAll(unit ?? '', ''));
}

export function useLabFormat(): LabFormat {
  const { t } = useTranslation();
  const { locale, formatDate, formatDateTime } = useFormatters();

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

  function formatNumericResult({ value, valueDigits, comparator }: NumericResult): string {
    return joinWords(
      comparator && COMPARATOR_SYMBOLS[comparator],
      formatDigits(value, valueDigits),
    );
  }

  function formatResult(labValue: LabValue): string {
    const { value, valueText, unit, hasAttachment } = labValue;

    if (value !== null) return joinWords(formatNumericResult({ ...labValue, value }), unit);
    if (valueText !== null) return translateTerms(valueText);
    return t(hasAttachment ? 'labResults.seeAttachment' : 'labResults.noResult');
  }

  function formatPreviousResult(previous: PreviousResult, currentTime: string): string {
    const isSameYear = previous.effectiveAt.slice(0, 4) === currentTime.slice(0, 4);

    return t('labResults.previousResult', {
      result: formatNumericResult(previous),
      date: formatDate(previous.effectiveAt, isSameYear ? 'dayAndMonth' : 'medium'),
    });
  }

  function formatLimits(labValue: LabValue): { low: string | null; high: string | null } {
    const { rangeLow, rangeHigh, rangeLowDigits, rangeHighDigits } = labValue;

    return {
      low: rangeLow === null ? null : formatDigits(rangeLow, rangeLowDigits),
      high: rangeHigh === null ? null : formatDigits(rangeHigh, rangeHighDigits),
    };
  }

  function formatInterval(labValue: LabValue): string | null {
    const { isRangeLowExclusive, isRangeHighExclusive, unit } = labValue;
    const { low, high } = formatLimits(labValue);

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
    const limits = formatInterval(labValue);
    if (limits === null) return labValue.rangeText;

    return hasRangeCondition(labValue) ? `${limits} (${labValue.rangeText})` : limits;
  }

  return {
    formatAmount,
    formatNumericResult,
    formatResult,
    formatPreviousResult,
    formatEffectiveTime: ({ effectiveAt, hasTime }) =>
      hasTime ? formatDateTime(effectiveAt) : formatDate(effectiveAt),
    formatLimits,
    formatReferenceRange,
    translateTerms,
  };
}
