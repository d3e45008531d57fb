import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useDependencies } from '../../ports/portal-dependencies';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface QuizAttemptState {
  /** Changes only with `answers`, so a retry after a lost response is the same attempt. */
  id: string;
  answers: number[];
  questionIndex: number;
  selectOption: (optionIndex: number) => void;
  showNextQuestion: () => void;
}

/** Holds an attempt in progress. Back shows the previous question and keeps the answers. */
export function useQuizAttempt(): QuizAttemptState {
  const { createUuid } = useDependencies().cryptography;
  const [id, setId] = useState(createUuid);
  const [answers, setAnswers] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);

  useDiscardConfirmation(questionIndex === 0 && answers.length > 0);
  usePreventRemove(questionIndex > 0, ({ data, repeat }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) {
      setQuestionIndex(questionIndex - 1);
      return;
    }

    // Any other action, such as opening a notification, leaves the quiz.
    setAnswers([]);
    setQuestionIndex(0);
    repeat();
  });

  function selectOption(optionIndex: number): void {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = optionIndex;

    setAnswers(nextAnswers);
    setId(createUuid());
  }

  return {
    id,
    answers,
    questionIndex,
    selectOption,
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
  };
}
