import type { LabValue } from '@portal/contract/lab-results';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

const MAX_DIGIT_COUNT = 4;
const COMPARATOR_SYMBOLS = { '<': '<', '<=': '≤', '>=': '≥', '>': '>' };

interface LabFormat {
  formatAmount: (amount: number) => string;
  formatResult: (labValue: LabValue) => string;
  /** Returns null when the laboratory gave no range. */
  formatReferenceRange: (labValue: LabValue) => string | null;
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

  function formatResult({ value, comparator, valueText, unit }: LabValue): string {
    if (value !== null)
      return joinWords(comparator && COMPARATOR_SYMBOLS[comparator], formatAmount(value), unit);
    if (valueText === 'true' || valueText === 'false') return t(`labResults.booleans.${valueText}`);
    return valueText ?? t('labResults.noResult');
  }

  function formatLimits({ rangeLow, rangeHigh, unit }: LabValue): string | null {
    const low = rangeLow === null ? null : formatAmount(rangeLow);
    const high = rangeHigh === null ? null : formatAmount(rangeHigh);

    if (low && high) return joinWords(`${low} – ${high}`, unit);
    if (low) return t('labResults.atLeast', { limit: joinWords(low, unit) });
    if (high) return t('labResults.atMost', { limit: joinWords(high, unit) });
    return null;
  }

  function formatReferenceRange(labValue: LabValue): string | null {
    const limits = formatLimits(labValue);
    if (limits === null) return labValue.rangeText;

    return hasRangeCondition(labValue) ? `${limits} (${labValue.rangeText})` : limits;
  }

  return { formatAmount, formatResult, formatReferenceRange };
}
