import type { HomeCareSummary } from '@portal/contract/home-care';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { ICON_BY_TYPE } from './request-appearance';
import { RequestHeading } from './request-heading';

const MAX_LISTED_ITEM_COUNT = 3;

export function RequestCard({ request }: { request: HomeCareSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, type, status, itemNames, preferredDate, timeWindow } = request;
  const itemsText =
    itemNames.length > MAX_LISTED_ITEM_COUNT
      ? t('homeCare.testCount', { count: itemNames.length })
      : itemNames.join(', ');

  return (
    <Card onPress={() => openScreen(`/home-care/${id}`)}>
      <RequestHeading type={type} status={status} />
      <Column gap="xs">
        <IconLine icon={CalendarDays} text={formatDate(preferredDate, 'full')} isStrong />
        <IconLine icon={Clock} text={t(`homeCare.timeWindows.${timeWindow}`)} />
        {itemsText ? <IconLine icon={ICON_BY_TYPE[type]} text={itemsText} /> : null}
      </Column>
    </Card>
  );
}
