import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { openScreen } from '../../../navigation/open-screen';
import { useRelativeTime } from '../../../time/use-relative-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { StatusBadge } from '../../../ui/status-badge';
import { TONE_BY_STATUS } from '../../home-care/request-appearance';
import { useScheduleText } from '../../home-care/use-schedule-text';
import { AgendaRowLayout } from './agenda-row-layout';

export function HomeCareRow({ item }: { item: AgendaItemOf<'homeCare'> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatRelativeDate } = useRelativeTime();
  const { formatArrival } = useScheduleText();
  const { type, status, preferredDate, arrival, price, currency, link } = item;
  const commonProps = { ...RECORD_APPEARANCE.homeCare, item, title: t(`homeCare.types.${type}`) };

  if (status === 'awaitingPayment' && price !== null && currency !== null) {
    return (
      <AgendaRowLayout
        {...commonProps}
        detail={t('agenda.amountDue', { amount: formatMoney(price, currency) })}
        action={{ label: t('agenda.pay'), onPress: () => openScreen(link) }}
      />
    );
  }

  return (
    <AgendaRowLayout
      {...commonProps}
      detail={
        arrival
          ? `${formatRelativeDate(arrival.startsAt)}, ${formatArrival(arrival)}`
          : formatRelativeDate(preferredDate)
      }
      badge={<StatusBadge tone={TONE_BY_STATUS[status]} label={t(`homeCare.statuses.${status}`)} />}
    />
  );
}
