import type { LabValue, ReportValue } from '@portal/contract/lab-results';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SPACING, TEXT_STYLES, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { LabFlagBadge, LabStatusBadge } from './lab-badges';
import { RangeBar } from './range-bar';
import { computeRangeBarLayout } from './range-bar-layout';
import { hasRangeCondition, useLabFormat } from './use-lab-format';

function TitleLine({ title, labValue }: { title: string; labValue: LabValue }): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <Row isWrapping={hasLargeText} style={styles.line}>
      <AppText variant="bodyStrong">{title}</AppText>
      <Column gap="xs" style={styles.badges}>
        <LabFlagBadge flag={labValue.flag} />
        <LabStatusBadge status={labValue.status} />
      </Column>
    </Row>
  );
}

function ResultText({ labValue }: { labValue: LabValue }): ReactNode {
  const { t } = useTranslation();
  const { formatNumericResult, formatResult } = useLabFormat();
  const { value, unit, flag } = labValue;

  if (value === null) {
    const text = formatResult(labValue);
    const repeatsFlag = flag !== null && text === t(`labResults.flags.${flag}`);
    return !repeatsFlag && <AppText>{text}</AppText>;
  }

  return (
    <AppText variant="caption" color="textSecondary" style={styles.result}>
      <AppText style={TEXT_STYLES.heading}>{formatNumericResult({ ...labValue, value })}</AppText>
      {unit ? ` ${unit}` : null}
    </AppText>
  );
}

function RangeText({ labValue }: { labValue: LabValue }): ReactNode {
  const { t } = useTranslation();
  const range = useLabFormat().formatReferenceRange(labValue);
  if (range === null && labValue.value === null) return null;

  return (
    <AppText variant="caption" color="textSecondary">
      {range === null ? t('labResults.noRange') : t('labResults.range', { range })}
    </AppText>
  );
}

function ValueNotes({ labValue }: { labValue: LabValue }): ReactNode {
  const { t } = useTranslation();
  const { translateTerms } = useLabFormat();
  const { otherRanges, note, hasAttachment, value, valueText } = labValue;

  return (
    <>
      {otherRanges.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {otherRanges.join('\n')}
        </AppText>
      )}
      {note !== null && <AppText variant="caption">{translateTerms(note)}</AppText>}
      {hasAttachment && (value !== null || valueText !== null) && (
        <AppText variant="caption">{t('labResults.seeAttachment')}</AppText>
      )}
    </>
  );
}

/** A value of a report. It opens the trend of its test. */
export function ReportValueRow({
  labValue,
  isReportCancelled,
}: {
  labValue: ReportValue;
  isReportCancelled: boolean;
}): ReactNode {
  const { formatPreviousResult } = useLabFormat();
  const { id, name, status, effectiveAt, previous } = labValue;
  const isCancelled = isReportCancelled || status === 'cancelled';
  const barLayout = isCancelled ? null : computeRangeBarLayout(labValue);

  return (
    <Touchable style={styles.row} onPress={() => openScreen(`/lab-results/trends/${id}`)}>
      <Row gap="sm">
        <Column isFlexible>
          <TitleLine title={name} labValue={labValue} />
        </Column>
        <Icon icon={ChevronRight} color="outline" size={20} />
      </Row>
      <Row isWrapping style={styles.line}>
        <ResultText labValue={labValue} />
        {previous && (
          <AppText variant="caption" color="textSecondary">
            {formatPreviousResult(previous, effectiveAt)}
          </AppText>
        )}
      </Row>
      {barLayout && <RangeBar labValue={labValue} layout={barLayout} />}
      {(!barLayout || hasRangeCondition(labValue)) && <RangeText labValue={labValue} />}
      <ValueNotes labValue={labValue} />
    </Touchable>
  );
}

export function TrendValueRow({ labValue }: { labValue: LabValue }): ReactNode {
  const { formatEffectiveTime } = useLabFormat();

  return (
    <Column accessible style={styles.row}>
      <TitleLine title={formatEffectiveTime(labValue)} labValue={labValue} />
      <ResultText labValue={labValue} />
      <RangeText labValue={labValue} />
      <ValueNotes labValue={labValue} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  line: { justifyContent: 'space-between', columnGap: SPACING.sm, rowGap: SPACING.xs },
  badges: { maxWidth: '100%' },
  result: { lineHeight: TEXT_STYLES.heading.lineHeight },
});
