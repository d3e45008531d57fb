import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';

export function ChangedStep({
  field,
  newValue,
}: {
  field: 'email' | 'phone';
  newValue: string;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t(`accountSecurity.${field}.title`)}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`accountSecurity.${field}.changedTitle`)}
        message={t(`accountSecurity.${field}.changedMessage`, { newValue })}
      />
    </Screen>
  );
}
