import type { CallStatus } from '@portal/video-call/call-state';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Icon, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SPACING, TONE_COLORS, useColors, type Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

/** A status without an icon shows a spinner. */
const APPEARANCE_BY_STATUS: Record<CallStatus, { tone: Tone; icon?: IconComponent }> = {
  joining: { tone: 'info' },
  waiting: { tone: 'info', icon: Clock },
  connecting: { tone: 'info' },
  connected: { tone: 'success', icon: CircleCheck },
  reconnecting: { tone: 'warning' },
  peerLeft: { tone: 'neutral', icon: Info },
};

export function ConnectionBanner({ status }: { status: CallStatus }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { tone, icon } = APPEARANCE_BY_STATUS[status];
  const { foreground, background } = TONE_COLORS[tone];

  const label = t(`videoCalls.statuses.${status}`);
  useAnnouncement(label);

  return (
    <Row
      accessible
      role="status"
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon icon={icon} color={foreground} size={20} />
      ) : (
        <ActivityIndicator color={colors[foreground]} />
      )}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: SPACING.sm },
});
