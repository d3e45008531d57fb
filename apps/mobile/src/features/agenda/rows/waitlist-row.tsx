import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../../navigation/open-screen';
import { useAppointmentTime } from '../../../time/use-appointment-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { AgendaRowLayout } from './agenda-row-layout';

export function WaitlistRow({ item }: { item: AgendaItemOf<'waitlistEntry'> }): ReactNode {
  const { t } = useTranslation();
  const { formatShortStart } = useAppointmentTime();
  const { type, unitName, hasAppointment, offeredStartsAt, link } = item;
  const messageKey = hasAppointment ? 'waitlist.earlierTime' : 'waitlist.anyTime';
  const commonProps = { ...RECORD_APPEARANCE.waitlistEntry, item };

  if (offeredStartsAt === null) {
    return (
      <AgendaRowLayout {...commonProps} title={t(`${messageKey}.waiting`)} detail={unitName} />
    );
  }

  return (
    <AgendaRowLayout
      {...commonProps}
      title={t(`${messageKey}.offer`)}
      detail={`${unitName} · ${formatShortStart({ kind: type, startsAt: offeredStartsAt })}`}
      action={{ label: t('waitlist.view'), onPress: () => openScreen(link) }}
    />
  );
}
