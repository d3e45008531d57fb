import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { LabReportSummary } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { StatusBadge } from '../../ui/status-badge';
import { SPACING } from '../../ui/theme';
import { getReportBadge, LabStatusBadge } from './lab-badges';

/** The badges follow the date, so that a long report name has the row's width. */
export function LabReportRow({ report }: { report: LabReportSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const { id, name, status, effectiveAt, category, valueCount } = report;
  const badge = getReportBadge(report, t);

  const details = [
    category !== 'laboratory' && t(`labResults.categories.${category}`),
    formatRelativeDate(getCalendarDate(effectiveAt)),
    !badge && valueCount > 0 && t('labResults.valueCount', { count: valueCount }),
  ];

  return (
    <ListRow
      {...RECORD_APPEARANCE.labReport}
      title={name}
      onPress={() => openScreen(`/lab-results/${id}`)}
    >
      <Row isWrapping style={styles.details}>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {badge && <StatusBadge {...badge} />}
        <LabStatusBadge status={status} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { columnGap: SPACING.sm, rowGap: SPACING.xs } });
