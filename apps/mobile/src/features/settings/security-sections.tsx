import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useAccount } from '../account/account-queries';
import { AppLockSetting } from '../app-lock/app-lock-setting';
import { PrivacyPolicyRow } from '../privacy-policy/privacy-policy-links';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('access.section')}>
      <ListGroup>
        <ListRow
          icon={Eye}
          tone="teal"
          title={t('access.logRow')}
          onPress={() => openScreen('/settings/access-log')}
        />
        <ListRow
          icon={UsersRound}
          tone="purple"
          title={t('access.grantsTitle')}
          onPress={() => openScreen('/settings/followers')}
        />
        <PrivacyPolicyRow />
      </ListGroup>
    </Section>
  );
}

export function SignInSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  // The store reviewers' account has neither a number nor a mailbox.
  const hasContactDetails = account?.phone !== '';

  return (
    <Section title={t('accountSecurity.section')}>
      <ListGroup>
        {hasContactDetails && (
          <ListRow
            icon={Mail}
            title={t('signIn.email')}
            subtitle={account?.email}
            onPress={() => openScreen('/change-email')}
          />
        )}
        {hasContactDetails && (
          <ListRow
            icon={Phone}
            title={t('signIn.phone')}
            subtitle={account?.formattedPhone}
            onPress={() => openScreen('/change-phone')}
          />
        )}
        <ListRow
          icon={Smartphone}
          title={t('accountSecurity.phones.title')}
          onPress={() => openScreen('/settings/phones')}
        />
      </ListGroup>
      <AppLockSetting />
    </Section>
  );
}
