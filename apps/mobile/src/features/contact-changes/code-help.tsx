import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../react/use-async-action';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';

interface CodeHelpProps {
  field: 'email' | 'phone';
  newValue: string;
  resend: AsyncAction<string>;
  isResent: boolean;
  onCorrect: () => void;
}

export function CodeHelp({
  field,
  newValue,
  resend,
  isResent,
  onCorrect,
}: CodeHelpProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <Column>
        <AppText variant="bodyStrong">{t('signIn.helpTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('accountSecurity.codeHelp')}
        </AppText>
      </Column>
      {isResent && !resend.error && (
        <Notice isResult tone="success" message={t('accountSecurity.resent')} />
      )}
      <ErrorNotice error={resend.error} />
      <Button
        variant="secondary"
        label={t('accountSecurity.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.start(newValue)}
      />
      <Button variant="text" label={t(`accountSecurity.${field}.correct`)} onPress={onCorrect} />
    </Card>
  );
}
