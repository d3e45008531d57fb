import type { Quiz, QuizResult } from '@portal/contract/quizzes';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { QuestionScreen } from './question-screen';
import { useQuiz } from './quiz-queries';
import { QuizResultScreen } from './quiz-result-screen';

function QuizAttempt({
  quiz,
  onScored,
}: {
  quiz: Quiz;
  onScored: (result: QuizResult) => void;
}): ReactNode {
  const [initialRevision] = useState(quiz.revision);

  return (
    <QuestionScreen
      // Answers are option indexes, which mean nothing in another revision.
      key={quiz.revision}
      quiz={quiz}
      wasRevised={quiz.revision !== initialRevision}
      onScored={onScored}
    />
  );
}

function QuizFlow({ quizId }: { quizId: string }): ReactNode {
  const { t } = useTranslation();
  const [result, setResult] = useState<QuizResult | null>(null);
  const query = useQuiz(quizId);
  const quiz = getVisibleData(query);

  // The result stays when the refetch after an attempt fails.
  if (result) return <QuizResultScreen result={result} onRestart={() => setResult(null)} />;
  if (quiz) return <QuizAttempt quiz={quiz} onScored={setResult} />;

  return (
    <Screen title={t('quizzes.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function QuizScreen(): ReactNode {
  const { quizId } = useLocalSearchParams<{ quizId: string }>();
  return <QuizFlow key={quizId} quizId={quizId} />;
}
