import type { Profile } from '@portal/contract/family';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { ConsentBadge } from './consent-badge';
import { EndLinkButton } from './end-link-button';
import { RoutedRelative } from './routed-relative';
import { SwitchProfileButton } from './switch-profile-button';

function MainAction({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  if (relative.consentStatus === 'active') return <SwitchProfileButton relative={relative} />;

  return (
    <Button
      label={t(relative.consentStatus === 'pending' ? 'family.enterCode' : 'family.renew')}
      onPress={() => openScreen(`/relative-consent/${relative.id}`)}
    />
  );
}

function RelativeDetails({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, consentStatus, consentEmail, guardianUntil, revocationCause } = relative;
  const isActive = consentStatus === 'active';

  return (
    <Screen title={t('family.relativeTitle')} footer={<MainAction relative={relative} />}>
      <Row gap="lg">
        <ProfileAvatar profile={relative} size={56} />
        <Column isFlexible gap="xs">
          <AppText variant="heading">{name}</AppText>
          <ConsentBadge status={consentStatus} />
        </Column>
      </Row>

      {consentStatus === 'pending' && <Notice message={t('family.awaitingConsent', { name })} />}
      {revocationCause && (
        <Notice
          tone="neutral"
          message={t(`family.revocationCauses.${revocationCause}`, { name })}
        />
      )}

      <Card>
        <DetailRow
          label={t('family.relation')}
          value={t(`family.relations.${relative.relation}`)}
        />
        <DetailRow label={t('account.birthDate')} value={formatDate(relative.birthDate)} />
        {consentEmail && <DetailRow label={t('signIn.email')} value={consentEmail} />}
        {isActive && guardianUntil && (
          <DetailRow
            label={t('family.guardianUntil')}
            value={formatDate(guardianUntil)}
            note={t('family.guardianUntilNote')}
          />
        )}
        {isActive && (
          <DetailRow
            label={t('family.hospitalRecords')}
            value={t(relative.isLinked ? 'family.connected' : 'family.notConnected')}
          />
        )}
      </Card>

      {consentStatus !== 'revoked' && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('family.edit')}
          onPress={() => openScreen(`/edit-relative/${relative.id}`)}
        />
      )}
      <EndLinkButton relative={relative} />
    </Screen>
  );
}

export function RelativeScreen(): ReactNode {
  return <RoutedRelative>{(relative) => <RelativeDetails relative={relative} />}</RoutedRelative>;
}
