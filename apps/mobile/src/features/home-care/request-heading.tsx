import type { HomeCareRequest } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { ICON_BY_TYPE, TINT_BY_TYPE, TONE_BY_STATUS } from './request-appearance';
import { useScheduleText } from './use-schedule-text';

export function RequestBadge({ status }: Pick<HomeCareRequest, 'status'>): ReactNode {
  const { t } = useTranslation();

  return <StatusBadge label={t(`homeCare.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}

export function RequestHeading({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText().formatRelativeSchedule(request);
  const { type, status } = request;

  return (
    <Column gap="sm">
      <Row>
        <IconTile icon={ICON_BY_TYPE[type]} tone={TINT_BY_TYPE[type]} />
        <AppText variant="heading">{t(`homeCare.types.${type}`)}</AppText>
      </Row>
      <Row isWrapping gap="sm">
        <RequestBadge status={status} />
        <AppText variant="caption" color="textSecondary">
          {scheduleText}
        </AppText>
      </Row>
    </Column>
  );
}
