import { isPassingScore, type QuizSummary } from '@portal/contract/quizzes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';

export function QuizRow({ quiz }: { quiz: QuizSummary }): ReactNode {
  const { t } = useTranslation();
  const { bestScore: score } = quiz;
  const questionCount = t('quizzes.questionCount', { count: quiz.questionCount });
  const isPassed = score !== null && isPassingScore(score);

  return (
    <ListRow
      icon={isPassed ? CircleCheck : ListChecks}
      tone={isPassed ? 'success' : 'purple'}
      title={quiz.title}
      subtitle={
        score === null
          ? questionCount
          : `${questionCount} · ${t(isPassed ? 'quizzes.statuses.passed' : 'quizzes.statuses.notPassed')}`
      }
      badge={
        score !== null && (
          <StatusBadge
            tone={isPassed ? 'success' : 'neutral'}
            label={t('quizzes.score', { score })}
          />
        )
      }
      onPress={() => openScreen(`/quiz/${quiz.id}`)}
    />
  );
}
