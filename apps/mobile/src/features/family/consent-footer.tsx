import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { OutcomeNotice } from '../../ui/outcome-notice';
import type { ConsentMethod } from './consent-fields';

interface ConsentFooterProps {
  method: ConsentMethod;
  action: { error: unknown; isPending: boolean; isChecking?: boolean };
  onSubmit: () => void;
}

export function ConsentFooter({ method, action, onSubmit }: ConsentFooterProps): ReactNode {
  const { t } = useTranslation();
  const { error, isPending, isChecking = false } = action;

  return (
    <>
      <OutcomeNotice action={{ error, isChecking }} />
      <Button
        label={t(method === 'guardian' ? 'family.addChild' : 'family.sendCode')}
        isLoading={isPending}
        onPress={onSubmit}
      />
    </>
  );
}
