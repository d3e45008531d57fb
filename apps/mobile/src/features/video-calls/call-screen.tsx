import type { Appointment } from '@portal/contract/appointments';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastProfileData } from '../../session/use-last-profile-data';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScreenFrame } from '../../ui/screen-frame';
import { UnlockGate } from '../app-lock/unlock-gate';
import { useAppointment } from '../appointments/appointment-queries';
import { CallControls } from './call-controls';
import { CallFailureScreen } from './call-failure-screen';
import { CallPermissionScreen } from './call-permission-screen';
import { ConnectionBanner } from './connection-banner';
import { useCallPermissions } from './use-call-permissions';
import { useHangUpConfirmation } from './use-hang-up-confirmation';
import { useVideoCall } from './use-video-call';
import { VideoFeeds } from './video-feeds';

interface CallProps {
  appointment: Appointment;
  callRoomId: string;
}

function Call({ appointment, callRoomId }: CallProps): ReactNode {
  const { t } = useTranslation();
  const call = useVideoCall(appointment.profileId, callRoomId);
  useHangUpConfirmation(call.remoteStream !== null);

  if (call.failure) {
    return (
      <CallFailureScreen
        failure={call.failure}
        hasBeenConnected={call.hasBeenConnected}
        hospital={appointment.hospital}
        onRetry={call.rejoinCall}
      />
    );
  }

  return (
    <ScreenFrame title={t('videoCalls.title')} hasPatientData footer={<CallControls call={call} />}>
      <ConnectionBanner status={call.status} />
      <VideoFeeds call={call} appointment={appointment} />
    </ScreenFrame>
  );
}

function PermissionGate({ children }: { children: ReactNode }): ReactNode {
  const status = useCallPermissions();
  return status === 'granted' ? children : <CallPermissionScreen isDenied={status === 'denied'} />;
}

export function CallScreen(): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointmentQuery = useAppointment(appointmentId);

  // A failed refetch must not end the call. The server ends it when access is lost.
  const appointment = useLastProfileData(appointmentQuery.data);
  if (!appointment) {
    return (
      <Screen title={t('videoCalls.title')}>
        <QueryFallback query={appointmentQuery} />
      </Screen>
    );
  }
  if (!appointment.callRoomId) return <Redirect href={`/appointments/${appointmentId}`} />;

  return (
    <UnlockGate>
      <PermissionGate>
        <Call appointment={appointment} callRoomId={appointment.callRoomId} />
      </PermissionGate>
    </UnlockGate>
  );
}
