import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../offline/connection-provider';
import { useSelectedProfile } from '../session/profile-context';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { useProfileTint } from './profile-avatar';
import { SPACING, TONE_COLORS, useColors, type Tint } from './theme';

function Banner({
  icon,
  tone,
  label,
}: {
  icon: IconComponent;
  tone: Tint;
  label: string;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Row
      accessible
      aria-live="polite"
      gap="sm"
      style={{
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();

  return !isOnline && <Banner icon={WifiOff} tone="neutral" label={t('common.offline')} />;
}

export function RelativeBanner(): ReactNode {
  const { t } = useTranslation();
  const { id, relation, name } = useSelectedProfile();
  const tint = useProfileTint(id);

  return (
    relation !== 'self' && (
      <Banner icon={UsersRound} tone={tint} label={t('common.actingFor', { name })} />
    )
  );
}
