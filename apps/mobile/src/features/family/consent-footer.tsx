import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import type { ConsentMethod } from './consent-fields';

interface ConsentFooterProps {
  method: ConsentMethod;
  action: { error: unknown; isPending: boolean };
  onSubmit: () => void;
}

export function ConsentFooter({ method, action, onSubmit }: ConsentFooterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={t(method === 'guardian' ? 'family.addChild' : 'family.sendCode')}
        isLoading={action.isPending}
        onPress={onSubmit}
      />
    </>
  );
}
