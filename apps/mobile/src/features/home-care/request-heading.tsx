import type { HomeCareSummary } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { TONE_BY_STATUS } from './request-appearance';

export function RequestHeading({
  type,
  status,
}: Pick<HomeCareSummary, 'type' | 'status'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Row isWrapping gap="sm" style={{ justifyContent: 'space-between' }}>
      <AppText variant="subheading">{t(`homeCare.types.${type}`)}</AppText>
      <StatusBadge label={t(`homeCare.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
    </Row>
  );
}
