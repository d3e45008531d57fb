import Activity from 'lucide-react-native/icons/activity';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';

const MIN_SHORTCUT_WIDTH = 140;

const SHORTCUTS = [
  { name: 'book', icon: CalendarPlus, href: '/book/kind' },
  { name: 'doctors', icon: Stethoscope, href: '/directory' },
  { name: 'labResults', icon: FlaskConical, href: '/lab-results' },
  { name: 'records', icon: FileText, href: '/records' },
  { name: 'indicators', icon: Activity, href: '/indicators' },
  { name: 'homeCare', icon: HandHeart, href: '/home-care' },
  { name: 'pharmacies', icon: Pill, href: '/pharmacies' },
  { name: 'family', icon: UsersRound, href: '/family' },
  { name: 'library', icon: BookOpen, href: '/library' },
  { name: 'quizzes', icon: Award, href: '/quizzes' },
] as const;

export function ServiceShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <Section title={t('home.services')}>
      <Row gap="sm" isWrapping style={styles.grid}>
        {SHORTCUTS.map(({ name, icon, href }) => (
          <Card
            key={name}
            style={[styles.shortcut, { flexBasis: MIN_SHORTCUT_WIDTH * fontScale }]}
            onPress={() => openScreen(href)}
          >
            <Icon icon={icon} />
            <AppText variant="captionStrong">{t(`home.shortcuts.${name}`)}</AppText>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: 60,
    padding: SPACING.md,
  },
});
