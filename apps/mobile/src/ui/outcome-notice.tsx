import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedAction } from '../api/use-checked-action';
import type { HospitalCallButtonProps } from './contact-buttons';
import { ErrorNotice, Notice } from './notice';

interface OutcomeNoticeProps extends HospitalCallButtonProps {
  action: Pick<CheckedAction<unknown>, 'isChecking' | 'error'>;
  /** Such as "Checking your booking". The default is "Checking your change". */
  checkingTitle?: string;
}

/** Shows that the outcome of `action` is being checked, or else its error. */
export function OutcomeNotice({ action, checkingTitle, hospital }: OutcomeNoticeProps): ReactNode {
  const { t } = useTranslation();

  return action.isChecking ? (
    <Notice
      isResult
      title={checkingTitle ?? t('common.checkingChange')}
      message={t('common.checkingOutcome')}
    />
  ) : (
    <ErrorNotice error={action.error} hospital={hospital} />
  );
}
