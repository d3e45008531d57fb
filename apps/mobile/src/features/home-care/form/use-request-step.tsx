import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { leaveFlow } from '../../../navigation/open-screen';
import { FlowCloseButton } from '../../../ui/flow-close-button';
import { StepHeader } from '../../../ui/progress';
import type { ScreenFrameProps } from '../../../ui/screen-frame';
import { useRequestForm, type RequestDraft } from './request-draft';
import { openStep, useRequestSteps, type RequestStep } from './request-steps';

interface RequestStepState {
  screenProps: ScreenFrameProps;
  header: ReactNode;
  /** Opens the next step, or shows the errors of `fieldNames`. */
  submitStep: (fieldNames?: (keyof RequestDraft)[]) => void;
}

function closeForm(): void {
  leaveFlow('/home-care');
}

export function useRequestStep(step: RequestStep): RequestStepState {
  const { t } = useTranslation();
  const { type, form } = useRequestForm();
  const steps = useRequestSteps(type);
  const stepIndex = steps.indexOf(step);

  async function submitStep(fieldNames?: (keyof RequestDraft)[]): Promise<void> {
    if (fieldNames && !(await form.trigger(fieldNames, { shouldFocus: true }))) return;

    Keyboard.dismiss();
    openStep(type, steps[stepIndex + 1] ?? 'review');
  }

  return {
    screenProps: { title: t(`homeCare.types.${type}`), hasPatientData: true },
    header: (
      <>
        <FlowCloseButton onPress={closeForm} />
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={steps.length}
          question={t(`homeCare.form.questions.${step}`)}
        />
      </>
    ),
    submitStep: (fieldNames) => void submitStep(fieldNames),
  };
}
