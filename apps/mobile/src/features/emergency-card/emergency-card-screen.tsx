import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/language-provider';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/choices';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useEmergencyCard } from '../clinical-lists/clinical-list-queries';
import { CardContent } from './card-content';

export function EmergencyCardScreen(): ReactNode {
  const { i18n } = useTranslation();
  const [cardLanguage, setCardLanguage] = useState(useLanguage().language);
  const cardQuery = useEmergencyCard();

  // The card is for another reader, so its language must not become that of the account.
  const cardI18n = useMemo(() => i18n.cloneInstance({ lng: cardLanguage }), [i18n, cardLanguage]);

  return (
    <I18nextProvider i18n={cardI18n}>
      <Screen
        title={cardI18n.t('emergencyCard.title')}
        hasPatientData
        onRefresh={cardQuery.refetch}
      >
        <SegmentedTabs options={LANGUAGE_OPTIONS} value={cardLanguage} onChange={setCardLanguage} />
        <QueryView query={cardQuery}>
          {(card) => (
            <>
              <CardContent card={card} />
              <Button
                variant="secondary"
                icon={Pencil}
                label={cardI18n.t('emergencyCard.edit')}
                onPress={() => openScreen('/emergency-details')}
              />
            </>
          )}
        </QueryView>
      </Screen>
    </I18nextProvider>
  );
}
