import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { IconButton } from '../../ui/button';

export function EmergencyCardButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={IdCard}
      color="onHeader"
      label={t('emergencyCard.title')}
      onPress={() => openScreen('/emergency-card')}
    />
  );
}
