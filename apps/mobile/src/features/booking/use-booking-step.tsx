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
  /** True when Confirm returned to this step because its slot was taken. */
  isSlotTaken: boolean;
  /** What the user chose on this step before coming back to it. */
  previousAnswer: BookingAnswers | undefined;
  screenProps: ScreenFrameProps;
  header: ReactNode;
  /** Opens `nextStep`, which by default follows this one. */
  submitAnswer: (answer: BookingAnswers, nextStep?: BookingStep) => void;
}

function closeBooking(): void {
  router.dismissAll();
}

export function useBookingStep(step: BookingStep): BookingStepState {
  const { t } = useTranslation();
  const { isSlotTaken, ...answers } = useLocalSearchParams<
    BookingAnswers & { isSlotTaken?: 'true' }
  >();
  const [previousAnswer, setPreviousAnswer] = useState<BookingAnswers>();
  const steps = listBookingSteps(answers);
  const { hospitalName, unitName, doctorName } = answers;
  const choices = doctorName ? [doctorName] : [hospitalName, unitName];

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
    isSlotTaken: isSlotTaken === 'true',
    previousAnswer,
    screenProps: {
      title: t(answers.appointmentId ? 'booking.rescheduleTitle' : 'booking.title'),
      hasPatientData: true,
    },
    header: (
      <>
        <FlowCloseButton onPress={closeBooking} />
        <StepHeader
          stepNumber={steps.indexOf(step) + 1}
          stepCount={steps.length}
          choices={step === 'confirm' ? [] : choices.filter((name) => name !== undefined)}
          question={t(`booking.questions.${step}`)}
        />
      </>
    ),
    submitAnswer,
  };
}
