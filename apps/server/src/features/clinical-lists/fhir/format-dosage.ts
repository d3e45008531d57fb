import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { Language } from '@portal/contract/fields';
import { getConceptText } from '../../../fhir/element-schemas.ts';
import { formatQuantity, formatRange } from '../../../fhir/quantities.ts';
import type { Dosage, Ratio, Repeat } from './clinical-schemas.ts';
import { DOSAGE_LABELS, formatDuration, translateTimingCode } from './dosage-terms.ts';
import { joinTexts } from './resource-conversion.ts';

export function formatRatio({ numerator, denominator }: Ratio = {}): string | undefined {
  if (!numerator || !denominator) return numerator && formatQuantity(numerator);
  return `${formatQuantity(numerator)} / ${formatQuantity(denominator)}`;
}

function formatNumberRange(min: string, max = min): string {
  return joinTexts([String(Number(min)), String(Number(max))], '–');
}

/** Returns text such as `2 × / day` or `1 × / 4–6 hours`. */
function formatFrequency(repeat: Repeat, language: Language): string | undefined {
  const { frequency = '1', frequencyMax, period, periodMax, periodUnit } = repeat;
  if (!period || !periodUnit) return undefined;

  const duration = formatDuration(formatNumberRange(period, periodMax), periodUnit, language);
  return `${formatNumberRange(frequency, frequencyMax)} × / ${duration.replace(/^1 /, '')}`;
}

function formatBounds(
  { boundsDuration, boundsRange, boundsPeriod }: Repeat,
  language: Language,
): string | undefined {
  const { start = '', end = '' } = boundsPeriod ?? {};
  if (start || end) return `${getCalendarDate(start)} – ${getCalendarDate(end)}`.trim();

  const { value, code, unit = '' } = boundsDuration ?? {};
  return value ? formatDuration(value, code ?? unit, language) : formatRange(boundsRange);
}

function formatCodedStep(step: Dosage, language: Language): string {
  const { repeat, code: timingCode } = step.timing;
  const labels = DOSAGE_LABELS[language];
  const asNeededReason = getConceptText(step.asNeededCodeableConcept);
  const maximumDose = formatRatio(step.maxDosePerPeriod);

  return joinTexts(
    [
      ...step.doseAndRate.flatMap(({ doseQuantity, doseRange, rateQuantity, rateRatio }) => [
        doseQuantity ? formatQuantity(doseQuantity) : formatRange(doseRange),
        rateQuantity ? formatQuantity(rateQuantity) : formatRatio(rateRatio),
      ]),
      formatFrequency(repeat, language) ?? getConceptText(timingCode),
      ...[...repeat.dayOfWeek, ...repeat.when].map((code = '') =>
        translateTimingCode(code, language),
      ),
      ...repeat.timeOfDay.map((time) => time?.slice(0, 'HH:MM'.length)),
      asNeededReason
        ? `${labels.asNeeded}: ${asNeededReason}`
        : step.asNeededBoolean && labels.asNeeded,
      maximumDose && `${labels.maximum} ${maximumDose}`,
      getConceptText(step.route),
      getConceptText(step.site),
      formatBounds(repeat, language),
      repeat.count && `${labels.count} ${repeat.count}`,
    ],
    ', ',
  );
}

function formatStep(step: Dosage, language: Language): string {
  const instructions = [step.patientInstruction, ...step.additionalInstruction.map(getConceptText)];
  return joinTexts([step.text ?? formatCodedStep(step, language), ...instructions], ' · ');
}

/** Returns one line per step. `language` applies only to a step that has no `text`. */
export function formatDosage(steps: Dosage[], language: Language): string {
  return steps
    .toSorted((first, second) => (first.sequence ?? 0) - (second.sequence ?? 0))
    .map((step) => formatStep(step, language))
    .filter(Boolean)
    .join('\n');
}
