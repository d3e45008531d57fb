import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShortName } from '../../../session/use-short-name';
import { useAppointmentTime } from '../../../time/use-appointment-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { useJoinAction } from '../../appointments/use-join-action';
import { AgendaRowLayout } from './agenda-row-layout';

export function AppointmentRow({ item }: { item: AgendaItemOf<'appointment'> }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeStart } = useAppointmentTime();
  const getShortName = useShortName();
  const { id, type, unitName, startsAt, endsAt, overlappingProfileIds } = item;
  const joinAction = useJoinAction({ id, kind: type, startsAt, endsAt });
  const names = overlappingProfileIds.map(getShortName).join(', ');

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.appointment}
      item={item}
      title={type === 'video' ? `${t('appointments.kinds.video')}: ${unitName}` : unitName}
      detail={formatRelativeStart({ kind: type, startsAt })}
      warning={names && t('agenda.overlap', { names })}
      action={joinAction}
    />
  );
}
