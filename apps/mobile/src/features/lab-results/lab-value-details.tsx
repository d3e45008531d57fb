import type { LabValue } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Column, Row } from '../../ui/layout';
import { TEXT_STYLES } from '../../ui/theme';
import { LabFlagBadge, LabStatusBadge } from './lab-badges';
import { useLabFormat } from './use-lab-format';

/** A result with its unit, flag, range and the laboratory's note. */
export function LabValueDetails({ labValue }: { labValue: LabValue }): ReactNode {
  const { t } = useTranslation();
  const { formatResult, formatReferenceRange, translateTerms } = useLabFormat();
  const range = formatReferenceRange(labValue);
  const isNumeric = labValue.value !== null;
  const result = formatResult(labValue);
  const repeatsFlag = labValue.flag !== null && result === t(`labResults.flags.${labValue.flag}`);

  return (
    <Column gap="xs">
      <Row isWrapping gap="sm">
        {!repeatsFlag && <AppText style={isNumeric && TEXT_STYLES.subheading}>{result}</AppText>}
        <LabFlagBadge flag={labValue.flag} />
        <LabStatusBadge status={labValue.status} />
      </Row>
      {(range !== null || isNumeric) && (
        <AppText variant="caption" color="textSecondary">
          {range === null ? t('labResults.noRange') : t('labResults.range', { range })}
        </AppText>
      )}
      {labValue.otherRanges.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {labValue.otherRanges.join('\n')}
        </AppText>
      )}
      {labValue.note !== null && (
        <AppText variant="caption">{translateTerms(labValue.note)}</AppText>
      )}
      {labValue.hasAttachment && (isNumeric || labValue.valueText !== null) && (
        <AppText variant="caption">{t('labResults.seeAttachment')}</AppText>
      )}
    </Column>
  );
}
