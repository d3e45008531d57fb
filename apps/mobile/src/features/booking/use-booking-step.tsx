import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import {
  buildStepHref,
  type BookingAnswers,
  type BookingStep,
} from '../../navigation/start-booking';
import { FlowCloseButton } from '../../ui/flow-close-button';
import { StepHeader } from '../../ui/progress';
import type { ScreenFrameProps } from '../../ui/screen-frame';
import { listBookingSteps } from './booking-steps';

interface BookingStepState {
  answers: BookingAnswers;
  /** What the user chose on this step before coming back to it. */
  previousAnswer: BookingAnswers | undefined;
  screenProps: ScreenFrameProps;
  header: ReactNode;
  /** Opens `nextStep`, which by default follows this one. */
  submitAnswer: (answer: BookingAnswers, nextStep?: BookingStep) => void;
}

export function useBookingStep(step: BookingStep): BookingStepState {
  const { t } = useTranslation();
  const answers = useLocalSearchParams<BookingAnswers>();
  const [previousAnswer, setPreviousAnswer] = useState<BookingAnswers>();
  const steps = listBookingSteps(answers);

  function submitAnswer(answer: BookingAnswers, nextStep?: BookingStep): void {
    const nextAnswers = { ...answers, ...answer };
    const nextSteps = listBookingSteps(nextAnswers);

    setPreviousAnswer(answer);
    openScreen(
      buildStepHref(nextStep ?? nextSteps[nextSteps.indexOf(step) + 1] ?? 'confirm', nextAnswers),
    );
  }

  return {
    answers,
    previousAnswer,
    screenProps: {
      title: t(answers.appointmentId ? 'booking.rescheduleTitle' : 'booking.title'),
      hasPatientData: true,
    },
    header: (
      <>
        <FlowCloseButton onPress={() => router.dismissAll()} />
        <StepHeader
          stepNumber={steps.indexOf(step) + 1}
          stepCount={steps.length}
          question={t(`booking.questions.${step}`)}
        />
      </>
    ),
    submitAnswer,
  };
}
