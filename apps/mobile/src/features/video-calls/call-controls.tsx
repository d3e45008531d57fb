import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { closeScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { IconTile, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ActiveCall } from './use-video-call';

// As in a tab bar. Larger labels would need a second row, which leaves no space for the video.
const MAX_LABEL_FONT_SCALE = 1.2;

interface CallControlProps {
  icon: IconComponent;
  label: string;
  tone: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

function CallControl({ icon, label, tone, isDisabled, onPress }: CallControlProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.control}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} size={48} />
      <AppText
        variant="caption"
        color={isDisabled ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function CallControls({ call }: { call: ActiveCall }): ReactNode {
  const { t } = useTranslation();
  const { isMuted, isCameraOff, cameraSwitch } = call;

  return (
    <>
      {cameraSwitch.error ? <Notice tone="warning" message={t('videoCalls.switchFailed')} /> : null}
      <Row gap="xs" style={styles.controls}>
        <CallControl
          icon={isMuted ? MicOff : Mic}
          tone={isMuted ? 'warning' : 'info'}
          label={t(isMuted ? 'videoCalls.unmute' : 'videoCalls.mute')}
          onPress={call.toggleMuted}
        />
        <CallControl
          icon={isCameraOff ? VideoOff : Video}
          tone={isCameraOff ? 'warning' : 'info'}
          label={t(isCameraOff ? 'videoCalls.turnCameraOn' : 'videoCalls.turnCameraOff')}
          onPress={call.toggleCamera}
        />
        <CallControl
          icon={SwitchCamera}
          tone="info"
          label={t('videoCalls.switchCamera')}
          isDisabled={isCameraOff}
          onPress={cameraSwitch.start}
        />
        <CallControl
          icon={PhoneOff}
          tone="danger"
          label={t('videoCalls.end')}
          onPress={closeScreen}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start' },
  control: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
