import { PASSING_SCORE } from '@portal/contract/quizzes';
import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { useBadges, useQuizzes } from './quiz-queries';
import { QuizRow } from './quiz-row';

function BadgesLink(): ReactNode {
  const { t } = useTranslation();
  const badges = useBadges().data?.items ?? [];
  const earnedCount = badges.filter((badge) => badge.earnedAt !== null).length;
  const summary = t('quizzes.earnedCount', { earnedCount, badgeCount: badges.length });

  return (
    <ListGroup>
      <ListRow
        icon={Award}
        tone="warning"
        title={t('quizzes.badges')}
        subtitle={badges.length > 0 ? summary : undefined}
        onPress={() => openScreen('/quizzes/badges')}
      />
    </ListGroup>
  );
}

export function QuizListScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListScreen
      title={t('quizzes.title')}
      header={
        <>
          <BadgesLink />
          <Column>
            <AppText variant="subheading">{t('quizzes.choose')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('quizzes.passingScore', { score: PASSING_SCORE })}
            </AppText>
          </Column>
        </>
      }
      query={useQuizzes()}
      isGrouped
      renderItem={(quiz) => <QuizRow quiz={quiz} />}
      emptyState={{
        icon: ListChecks,
        title: t('quizzes.empty'),
        action: { label: t('quizzes.openLibrary'), onPress: () => openScreen('/library') },
      }}
    />
  );
}
