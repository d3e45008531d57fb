import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListRow } from '../../ui/list-row';

export function DoseHistoryRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={ListChecks}
      title={t('reminders.history')}
      subtitle={t('reminders.historyHint')}
      onPress={() => openScreen('/doses')}
    />
  );
}
