import type { Badge } from '@portal/contract/quizzes';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { TileGrid } from '../../ui/tile-grid';
import { BadgeMedal } from './badge-medal';
import { useBadges } from './quiz-queries';

function BadgeStatus({ badge: { earnedAt, progress, threshold } }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();

  if (earnedAt) {
    return (
      <Column>
        <AppText variant="captionStrong" color="success" isCentered>
          {t('quizzes.earned')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatRelativeDate(earnedAt)}
        </AppText>
      </Column>
    );
  }

  const label = t('quizzes.locked', { progress, threshold });
  return (
    <Column gap="sm">
      <ProgressBar fraction={progress / threshold} label={label} />
      <AppText aria-hidden variant="captionStrong" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

function BadgeTile({ badge }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();

  return (
    <Column accessible role="listitem" style={styles.tile}>
      <Card style={styles.tile}>
        <Column gap="xs" style={styles.description}>
          <BadgeMedal badge={badge} />
          <AppText variant="bodyStrong" isCentered>
            {badge.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(`quizzes.rules.${badge.ruleType}`, { count: badge.threshold })}
          </AppText>
        </Column>
        <BadgeStatus badge={badge} />
      </Card>
    </Column>
  );
}

function BadgeGrid({ badges }: { badges: Badge[] }): ReactNode {
  const { t } = useTranslation();

  if (badges.length === 0) {
    return (
      <EmptyState icon={Award} title={t('quizzes.noBadges')} message={t('quizzes.noBadgesHint')} />
    );
  }

  return (
    <Column role="list">
      <TileGrid>
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </TileGrid>
    </Column>
  );
}

export function BadgesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBadges();

  return (
    <Screen title={t('quizzes.badges')} onRefresh={query.refetch}>
      <QueryView query={query}>{({ items }) => <BadgeGrid badges={items} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between' },
  description: { alignItems: 'center' },
});
