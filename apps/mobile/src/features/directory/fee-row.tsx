import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

export function FeeRow({ feeText }: { feeText: string }): ReactNode {
  const { t } = useTranslation();
  return <ListRow icon={Banknote} title={feeText} subtitle={t('directory.fee')} />;
}
