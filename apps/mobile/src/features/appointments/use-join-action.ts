import type { Appointment } from '@portal/contract/appointments';
import { getCallWindowState } from '@portal/contract/video-calls';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useNow } from '../../time/use-now';

/** Returns undefined unless `appointment` is a video call whose join window is open. */
export function useJoinAction(
  appointment: Pick<Appointment, 'id' | 'kind' | 'startsAt' | 'endsAt'>,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const windowState = getCallWindowState(appointment, useNow());

  if (appointment.kind !== 'video' || windowState !== 'open') return undefined;
  return { label: t('videoCalls.join'), onPress: () => openScreen(`/calls/${appointment.id}`) };
}
