import { hasErrorCode, isTransientError } from '@portal/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../ui/notice';

export function SignInError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();

  if (isTransientError(error)) return <Notice tone="danger" message={t('signIn.unavailable')} />;
  if (hasErrorCode(error, 'too_many_attempts'))
    return <Notice tone="danger" message={t('signIn.tooManyAttempts')} />;

  return <ErrorNotice error={error} />;
}
