import type { HomeCareSummary } from '@portal/contract/home-care';
import { isActiveRequest } from '@portal/contract/home-care-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListRow } from '../../ui/list-row';
import { ICON_BY_TYPE, TINT_BY_TYPE } from './request-appearance';
import { RequestBadge } from './request-heading';
import { useScheduleText } from './use-schedule-text';

export function RequestRow({ request }: { request: HomeCareSummary }): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText().formatRelativeSchedule(request);
  const { id, type, status, itemNames } = request;
  const itemsText =
    itemNames.length > 1 ? t('homeCare.testCount', { count: itemNames.length }) : itemNames[0];

  // The names of the active statuses are too long to stand beside the title.
  const badge = <RequestBadge status={status} />;
  const isActive = isActiveRequest(request);

  return (
    <ListRow
      icon={ICON_BY_TYPE[type]}
      tone={TINT_BY_TYPE[type]}
      title={itemsText ?? t(`homeCare.types.${type}`)}
      subtitle={scheduleText}
      badge={!isActive && badge}
      onPress={() => openScreen(`/home-care/${id}`)}
    >
      {isActive && badge}
    </ListRow>
  );
}
