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
import { useHospitals } from '../directory/directory-queries';

function PhoneRow({
  icon,
  name,
  phone,
}: {
  icon: IconComponent;
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const dialPhone = useDialer();

  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={phone}
      action={{ label: t('common.call'), onPress: () => dialPhone(phone) }}
    />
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
            <PhoneRow icon={Headset} name={t('help.helpLine')} phone={helpPhone} />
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
      renderItem={({ name, phone }) => <PhoneRow icon={Hospital} name={name} phone={phone} />}
      emptyState={{ icon: Hospital, title: t('help.noHospitals') }}
    />
  );
}
