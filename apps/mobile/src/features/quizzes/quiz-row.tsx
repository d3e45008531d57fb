import { isPassingScore, type QuizSummary } from '@portal/contract/quizzes';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';

function BestScore({ score }: { score: number }): ReactNode {
  const { t } = useTranslation();

  return isPassingScore(score) ? (
    <StatusBadge tone="success" label={t('quizzes.passedWithScore', { score })} />
  ) : (
    <StatusBadge tone="neutral" label={t('quizzes.bestScore', { score })} />
  );
}

export function QuizRow({ quiz }: { quiz: QuizSummary }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={ListChecks}
      title={quiz.title}
      subtitle={t('quizzes.questionCount', { count: quiz.questionCount })}
      onPress={() => openScreen(`/quiz/${quiz.id}`)}
    >
      {quiz.bestScore !== null && <BestScore score={quiz.bestScore} />}
    </ListRow>
  );
}
