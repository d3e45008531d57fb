import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { SPACING, useColors, useHasLargeText } from '../../ui/theme';

const SERVICE_KINDS = ['appointment', 'labReport', 'homeCare'] as const;

// Fills the gap under the header while iOS bounces the scroll view.
const OVERSCROLL_HEIGHT = 600;

/** Continues the header, and tells a new user what an account is for. */
export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();

  // With large text, the banner would push the form off the screen.
  if (hasLargeText) return null;

  return (
    <Column gap="lg" style={[styles.banner, { backgroundColor: colors.header }]}>
      <AppText variant="heading" color="onHeader" isCentered>
        {t('signIn.welcome')}
      </AppText>
      <Row gap="sm" style={styles.services}>
        {SERVICE_KINDS.map((kind) => (
          <Column key={kind} isFlexible gap="sm" style={styles.service}>
            <IconTile {...RECORD_APPEARANCE[kind]} size={48} />
            <AppText variant="caption" color="onHeader" isCentered>
              {t(`signIn.services.${kind}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: -OVERSCROLL_HEIGHT - SPACING.lg,
    marginHorizontal: -SPACING.lg,
    padding: SPACING.lg,
    paddingTop: OVERSCROLL_HEIGHT + SPACING.sm,
  },
  services: { alignItems: 'flex-start' },
  service: { alignItems: 'center' },
});
