import type { Appointment } from '@portal/contract/appointments';
import { SECOND_MS } from '@portal/contract/durations';
import { getCallWindowState, JOIN_LEAD_MINUTES } from '@portal/contract/video-calls';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useNow } from '../../time/use-now';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';

interface JoinCallButtonProps {
  /** A booked video appointment. */
  appointment: Appointment;
}

export function JoinCallButton({ appointment }: JoinCallButtonProps): ReactNode {
  const { t } = useTranslation();
  const windowState = getCallWindowState(appointment, useNow(SECOND_MS));

  return (
    <Column gap="sm">
      {windowState !== 'open' && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`videoCalls.window.${windowState}`, { minutes: JOIN_LEAD_MINUTES })}
        </AppText>
      )}
      <Button
        icon={Video}
        label={t('videoCalls.join')}
        isDisabled={windowState !== 'open'}
        onPress={() => openScreen(`/calls/${appointment.id}`)}
      />
    </Column>
  );
}
