import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppConfiguration } from '../api/app-configuration-provider';
import { openScreen } from '../navigation/open-screen';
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

export function useDialer(): (phone: string) => void {
  const { externalApps } = useDependencies();
  const reportMissingApp = useReportMissingApp();

  return (phone) => void externalApps.dialPhoneNumber(phone).catch(reportMissingApp);
}

type DialButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'accessibilityLabel' | 'variant'
>;

/** Renders nothing when `phone` is null or empty. */
function DialButton({
  phone,
  ...buttonProps
}: DialButtonProps & { phone: string | null }): ReactNode {
  const dialPhone = useDialer();
  if (!phone) return null;

  return (
    <Button icon={Phone} style={styles.button} onPress={() => dialPhone(phone)} {...buttonProps} />
  );
}

function CallButton({ facility }: { facility: FacilityContact }): ReactNode {
  const { t } = useTranslation();

  return (
    <DialButton
      variant="secondary"
      phone={facility.phone}
      label={t('common.call')}
      accessibilityLabel={`${t('common.call')}: ${facility.name}`}
    />
  );
}

export interface HospitalCallButtonProps {
  /** Omit it where no hospital applies. The button then calls the server's `HELP_PHONE`. */
  hospital?: Pick<FacilityContact, 'phone'>;
}

/** Without a number to call, it opens Help, which lists the hospitals' numbers. */
export function HospitalCallButton({
  hospital,
  variant = 'secondary',
}: HospitalCallButtonProps & Pick<DialButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const { helpPhone } = useAppConfiguration();
  const phone = hospital?.phone || helpPhone;

  if (!phone) {
    return (
      <Button
        variant={variant}
        icon={Phone}
        label={t('help.hospitalNumbers')}
        style={styles.button}
        onPress={() => openScreen('/help')}
      />
    );
  }

  return <DialButton variant={variant} phone={phone} label={t('common.callHospital')} />;
}

/** Calls the server's `EMERGENCY_PHONE`. Pass `variant` where another action is the main one. */
export function EmergencyCallButton({
  variant = 'emergency',
}: Pick<DialButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone: phone } = useAppConfiguration();

  return <DialButton variant={variant} phone={phone} label={t('common.callNumber', { phone })} />;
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
