import { formatHospitalPhone } from '@portal/contract/directory';
import Headset from 'lucide-react-native/icons/headset';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { EmergencyCallButton, useDialer } from '../../ui/contact-buttons';
import type { IconComponent } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import type { Tint } from '../../ui/theme';
import { useHospitals } from '../directory/directory-queries';

interface PhoneRowProps {
  icon: IconComponent;
  tone: Tint;
  title: string;
  subtitle: string;
  phone: string;
}

function PhoneRow({ phone, ...rowProps }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const dialPhone = useDialer();

  return (
    <ListRow {...rowProps} action={{ label: t('common.call'), onPress: () => dialPhone(phone) }} />
  );
}

/** These numbers come from the stored configuration, so they are shown offline too. */
function GroupNumbers(): ReactNode {
  const { t } = useTranslation();
  const { helpPhone } = useAppConfiguration();

  return (
    <>
      <Card>
        <Column>
          <AppText variant="subheading">{t('help.emergency')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('help.emergencyHint')}
          </AppText>
        </Column>
        <EmergencyCallButton />
      </Card>
      {helpPhone ? (
        <Section title={t('help.questions')}>
          <ListGroup>
            <PhoneRow
              icon={Headset}
              tone="teal"
              title={t('help.helpLine')}
              subtitle={helpPhone}
              phone={helpPhone}
            />
          </ListGroup>
        </Section>
      ) : null}
    </>
  );
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListScreen
      title={t('shell.menu.help.title')}
      header={<GroupNumbers />}
      query={useHospitals()}
      isGrouped
      getSectionTitle={() => t('help.hospitals')}
      renderItem={(hospital) => (
        <PhoneRow
          icon={Hospital}
          tone="info"
          title={hospital.name}
          subtitle={formatHospitalPhone(hospital)}
          phone={hospital.phone}
        />
      )}
      emptyState={{ icon: Hospital, title: t('help.noHospitals') }}
    />
  );
}
