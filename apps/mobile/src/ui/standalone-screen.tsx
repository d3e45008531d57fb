import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Screen } from './screen';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';

/** A screen outside the router, such as Sign-in, under a header with the app's name. */
export function StandaloneScreen({
  headerAction,
  footer,
  children,
}: {
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Column isFlexible>
      <Row
        isWrapping
        style={[
          styles.header,
          { backgroundColor: colors.header, paddingTop: insets.top + SPACING.sm },
        ]}
      >
        <Row style={styles.title}>
          <Icon icon={HeartPulse} color="onHeader" size={28} />
          <AppText variant="subheading" color="onHeader">
            {t('common.appName')}
          </AppText>
        </Row>
        {headerAction}
      </Row>
      <Screen footer={footer}>{children}</Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
