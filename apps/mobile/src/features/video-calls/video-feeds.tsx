import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import Share from 'lucide-react-native/icons/share';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { DARK_COLORS, RADIUS, SPACING, useHasLargeText } from '../../ui/theme';
import type { ActiveCall } from './use-video-call';

interface VideoFeedsProps {
  call: ActiveCall;
  appointment: Appointment;
}

function DoctorFeed({ call, appointment: { doctor } }: VideoFeedsProps): ReactNode {
  const { t } = useTranslation();
  const { RemoteVideo } = useDependencies().videoCalls;

  if (!call.remoteStream || call.remoteSettings.isCameraOff) {
    return (
      <Column isFlexible style={styles.centered}>
        <Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={112} />
      </Column>
    );
  }

  return (
    <Column isFlexible accessible role="img" aria-label={t('videoCalls.doctorVideo')}>
      <RemoteVideo stream={call.remoteStream} />
    </Column>
  );
}

function DoctorCaption({ call, appointment: { doctor, unit } }: VideoFeedsProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { isMuted, isCameraOff } = call.remoteSettings;

  const details = hasLargeText ? [] : [unit.name];
  if (call.remoteStream && isMuted) details.push(t('videoCalls.doctorMuted'));
  if (call.remoteStream && isCameraOff) details.push(t('videoCalls.doctorCameraOff'));

  return (
    <Column style={styles.caption}>
      <AppText variant="bodyStrong" color="onHeader">
        {formatDoctorName(doctor)}
      </AppText>
      {details.length > 0 && (
        <AppText variant="caption" color="onHeader">
          {details.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}

function ShareButton({ appointmentId }: { appointmentId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      isCompact
      variant="secondary"
      icon={Share}
      label={t('videoCalls.share')}
      accessibilityLabel={t('sharing.title')}
      onPress={() =>
        openScreen({ pathname: `/sharing/${appointmentId}`, params: { isInCall: 'true' } })
      }
    />
  );
}

function PatientFeed({ call }: { call: ActiveCall }): ReactNode {
  const { t } = useTranslation();
  const { LocalVideo } = useDependencies().videoCalls;
  const { localStream, isCameraOff, cameraFacing } = call;

  return (
    <View
      accessible
      role="img"
      aria-label={t(isCameraOff ? 'videoCalls.ownCameraOff' : 'videoCalls.ownVideo')}
      style={[styles.patientFeed, styles.centered]}
    >
      {isCameraOff && <Icon icon={VideoOff} color="onHeader" />}
      {!isCameraOff && localStream && <LocalVideo stream={localStream} facing={cameraFacing} />}
    </View>
  );
}

/** Dark in both themes, so that the video is the brightest thing on the screen. */
export function VideoFeeds(props: VideoFeedsProps): ReactNode {
  return (
    <Column isFlexible style={styles.container}>
      <DoctorCaption {...props} />
      <DoctorFeed {...props} />
      <Row style={styles.overlay}>
        <ShareButton appointmentId={props.appointment.id} />
        <PatientFeed call={props.call} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: DARK_COLORS.background, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  patientFeed: {
    width: 84,
    height: 112,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surfaceMuted,
  },
});
