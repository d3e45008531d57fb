import type { LabReport } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Column, Row } from '../../ui/layout';
import { LabStatusBadge } from './lab-badges';
import { useLabFormat } from './use-lab-format';

export function LabReportHeading({ report }: { report: LabReport }): ReactNode {
  const { t } = useTranslation();
  const { formatEffectiveTime } = useLabFormat();
  const { name, status, category } = report;

  return (
    <Column>
      {category !== 'laboratory' && (
        <AppText variant="captionStrong" color="brand">
          {t(`labResults.categories.${category}`)}
        </AppText>
      )}
      <AppText variant="heading">{name}</AppText>
      <Row isWrapping gap="sm">
        <AppText variant="caption" color="textSecondary">
          {formatEffectiveTime(report)}
        </AppText>
        <LabStatusBadge status={status} />
      </Row>
    </Column>
  );
}
