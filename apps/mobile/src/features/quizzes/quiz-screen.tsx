import type { Quiz, QuizResult } from '@portal/contract/quizzes';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { QuestionScreen } from './question-screen';
import { useQuiz } from './quiz-queries';
import { QuizResultScreen } from './quiz-result-screen';

function QuizFlow({ quiz }: { quiz: Quiz }): ReactNode {
  const [result, setResult] = useState<QuizResult | null>(null);
  const [initialRevision, setInitialRevision] = useState(quiz.revision);

  function restartQuiz(): void {
    setResult(null);
    setInitialRevision(quiz.revision);
  }

  if (result) return <QuizResultScreen result={result} onRestart={restartQuiz} />;

  return (
    <QuestionScreen
      // Answers are option indexes, which mean nothing in another revision.
      key={quiz.revision}
      quiz={quiz}
      wasRevised={quiz.revision !== initialRevision}
      onScored={setResult}
    />
  );
}

export function QuizScreen(): ReactNode {
  const { t } = useTranslation();
  const { quizId } = useLocalSearchParams<{ quizId: string }>();
  const query = useQuiz(quizId);
  const quiz = getVisibleData(query);

  if (quiz) return <QuizFlow key={quiz.id} quiz={quiz} />;

  return (
    <Screen title={t('quizzes.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
