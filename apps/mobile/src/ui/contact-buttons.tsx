import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../ports/external-apps';
import { useDependencies } from '../ports/portal-dependencies';
import { Button } from './button';
import { Row } from './layout';

/** Call and Directions for a hospital or a pharmacy. */
export function ContactButtons({
  facility,
}: {
  facility: Coordinates & { name: string; phone: string };
}): ReactNode {
  const { t } = useTranslation();
  const { externalApps, dialogs } = useDependencies();
  const { name, phone, latitude, longitude } = facility;

  function reportMissingApp(): void {
    dialogs.showMessage(t('common.noAppAvailable'));
  }

  return (
    <Row gap="sm" isWrapping>
      {phone !== '' && (
        <Button
          variant="secondary"
          icon={Phone}
          label={t('common.call')}
          accessibilityLabel={`${t('common.call')}: ${name}`}
          style={styles.button}
          onPress={() => void externalApps.dialPhoneNumber(phone).catch(reportMissingApp)}
        />
      )}
      <Button
        variant="secondary"
        icon={Navigation}
        label={t('common.directions')}
        accessibilityLabel={`${t('common.directions')}: ${name}`}
        style={styles.button}
        onPress={() =>
          void externalApps.openDirections({ latitude, longitude }).catch(reportMissingApp)
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
