// How the call page and the console show a lab report.
import type { SharedLabValue } from './sharing.ts';

const ENGLISH_TEXT = {
  labColumns: { test: 'Test', result: 'Result', range: 'Range' },
  labStatuses: {
    registered: 'Pending',
    preliminary: 'Preliminary',
    final: 'Final',
    amended: 'Corrected',
    cancelled: 'Cancelled',
    unknown: 'Status unknown',
  },
  labFlags: {
    low: 'Low',
    high: 'High',
    abnormal: 'Abnormal',
    criticalLow: 'Critically low',
    criticalHigh: 'Critically high',
    critical: 'Critical',
  },
  noResult: 'No result',
  incompleteReport: 'Part of this report has not reached the app.',
};

const TURKISH_TEXT: typeof ENGLISH_TEXT = {
  labColumns: { test: 'Test', result: 'Sonuç', range: 'Aralık' },
  labStatuses: {
    registered: 'Bekleniyor',
    preliminary: 'Ön sonuç',
    final: 'Kesin sonuç',
    amended: 'Düzeltildi',
    cancelled: 'İptal edildi',
    unknown: 'Durumu bilinmiyor',
  },
  labFlags: {
    low: 'Düşük',
    high: 'Yüksek',
    abnormal: 'Anormal',
    criticalLow: 'Kritik düşük',
    criticalHigh: 'Kritik yüksek',
    critical: 'Kritik',
  },
  noResult: 'Sonuç yok',
  incompleteReport: 'Bu raporun bir bölümü uygulamaya ulaşmadı.',
};

export const CLINICIAN_LAB_TEXT = { en: ENGLISH_TEXT, tr: TURKISH_TEXT };

/** A clinician reads each number as the laboratory wrote it, in either language. */
export function formatLabResult(labValue: SharedLabValue): string | null {
  const { value, valueDigits, comparator, valueText, unit } = labValue;
  if (value === null) return valueText;

  return [comparator, valueDigits ?? String(value), unit].filter(Boolean).join(' ');
}

export function formatLabLimits(labValue: SharedLabValue): string | null {
  const { isRangeLowExclusive, isRangeHighExclusive } = labValue;
  const low = labValue.rangeLowDigits ?? labValue.rangeLow;
  const high = labValue.rangeHighDigits ?? labValue.rangeHigh;

  if (low === null && high === null) return null;
  if (high === null) return `${isRangeLowExclusive ? '>' : '≥'} ${low}`;
  if (low === null) return `${isRangeHighExclusive ? '<' : '≤'} ${high}`;
  return `${isRangeLowExclusive ? '> ' : ''}${low} – ${isRangeHighExclusive ? '< ' : ''}${high}`;
}
