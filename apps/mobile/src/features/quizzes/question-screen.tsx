import type { Quiz, QuizResult } from '@portal/contract/quizzes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { StepHeader } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { AnswerOptions } from './answer-options';
import { useSubmitAttempt } from './quiz-queries';
import { useQuizAttempt } from './use-quiz-attempt';

interface QuestionScreenProps {
  quiz: Quiz;
  /** True when the questions changed after the user opened the quiz. */
  wasRevised: boolean;
  onScored: (result: QuizResult) => void;
}

export function QuestionScreen({ quiz, wasRevised, onScored }: QuestionScreenProps): ReactNode {
  const { t } = useTranslation();
  const { id, answers, questionIndex, selectOption, showNextQuestion } = useQuizAttempt();
  const submission = useSubmitAttempt(quiz.id, onScored);
  const question = quiz.questions[questionIndex];
  const isLastQuestion = questionIndex === quiz.questions.length - 1;
  useAnnouncement(question?.text);

  function submitAnswers(): void {
    submission.start({ id, revision: quiz.revision, answers });
  }

  if (!question) return null;

  return (
    <Screen
      // Resets the scroll position for each question.
      key={questionIndex}
      title={quiz.title}
      footer={
        <>
          {isLastQuestion && <ErrorNotice error={submission.error} />}
          <Button
            label={t(isLastQuestion ? 'quizzes.finish' : 'quizzes.next')}
            isDisabled={answers[questionIndex] === undefined}
            isLoading={submission.isPending}
            onPress={isLastQuestion ? submitAnswers : showNextQuestion}
          />
        </>
      }
    >
      {wasRevised && answers.length === 0 && (
        <Notice tone="warning" message={t('quizzes.revised')} />
      )}
      <StepHeader
        stepNumber={questionIndex + 1}
        stepCount={quiz.questions.length}
        question={question.text}
      />
      <AnswerOptions
        options={question.options}
        selectedIndex={answers[questionIndex]}
        isDisabled={submission.isPending}
        onSelect={selectOption}
      />
      {quiz.notice ? (
        <AppText variant="caption" color="textSecondary">
          {quiz.notice}
        </AppText>
      ) : null}
    </Screen>
  );
}
