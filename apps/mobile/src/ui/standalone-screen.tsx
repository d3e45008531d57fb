import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Screen } from './screen';
import { SPACING, useColors } from './theme';

/** A screen outside the router, such as Sign-in, under a header with the app's name. */
export function StandaloneScreen({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Column isFlexible>
      <Row
        style={{
          backgroundColor: colors.header,
          padding: SPACING.lg,
          paddingTop: insets.top + SPACING.lg,
        }}
      >
        <Icon icon={HeartPulse} color="onHeader" size={28} />
        <AppText variant="subheading" color="onHeader">
          {t('common.appName')}
        </AppText>
      </Row>
      <Screen footer={footer}>{children}</Screen>
    </Column>
  );
}
