import type { LabReportSummary } from '@portal/contract/lab-results';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { LabFlagBadge, LabStatusBadge } from './lab-badges';

export function LabReportHeading({ report }: { report: LabReportSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, status, effectiveAt, category, valueCount, flaggedCount, criticalCount } = report;

  return (
    <Column gap="sm">
      {category !== 'laboratory' && (
        <AppText variant="captionStrong" color="brand">
          {t(`labResults.categories.${category}`)}
        </AppText>
      )}
      <AppText variant="subheading">{name}</AppText>
      <IconLine icon={CalendarDays} text={formatDate(effectiveAt)} isStrong />
      <Row isWrapping gap="sm">
        {valueCount > 0 && (
          <IconLine icon={FlaskConical} text={t('labResults.valueCount', { count: valueCount })} />
        )}
        {criticalCount > 0 && <LabFlagBadge flag="critical" />}
        {flaggedCount > criticalCount && (
          <StatusBadge tone="warning" label={t('labResults.flaggedCount', { flaggedCount })} />
        )}
        <LabStatusBadge status={status} />
      </Row>
    </Column>
  );
}
