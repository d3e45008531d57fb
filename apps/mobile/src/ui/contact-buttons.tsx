import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppConfiguration } from '../api/app-configuration-provider';
import type { Coordinates } from '../ports/external-apps';
import { useDependencies } from '../ports/portal-dependencies';
import { Button } from './button';
import { Row } from './layout';

interface FacilityContact {
  name: string;
  phone: string;
}

function useReportMissingApp(): () => void {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();

  return () => dialogs.showMessage(t('common.noAppAvailable'));
}

/** Renders nothing when `facility.phone` is empty. */
export function CallButton({ facility }: { facility: FacilityContact }): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const reportMissingApp = useReportMissingApp();
  if (facility.phone === '') return null;

  return (
    <Button
      variant="secondary"
      icon={Phone}
      label={t('common.call')}
      accessibilityLabel={`${t('common.call')}: ${facility.name}`}
      style={styles.button}
      onPress={() => void externalApps.dialPhoneNumber(facility.phone).catch(reportMissingApp)}
    />
  );
}

/** Calls the server's `EMERGENCY_PHONE`. Pass `variant` where another action is the main one. */
export function EmergencyCallButton({
  variant = 'emergency',
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const { emergencyPhone } = useAppConfiguration();
  const reportMissingApp = useReportMissingApp();

  return (
    <Button
      variant={variant}
      icon={Phone}
      label={t('common.callNumber', { phone: emergencyPhone })}
      style={styles.button}
      onPress={() => void externalApps.dialPhoneNumber(emergencyPhone).catch(reportMissingApp)}
    />
  );
}

/** Call and Directions for a hospital or a pharmacy. */
export function ContactButtons({
  facility,
}: {
  facility: Coordinates & FacilityContact;
}): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const reportMissingApp = useReportMissingApp();
  const { name, latitude, longitude } = facility;

  return (
    <Row gap="sm" isWrapping>
      <CallButton facility={facility} />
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
