import type { SignedInPhone } from '@portal/contract/sign-in';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useHasLargeText } from '../../ui/theme';
import { useSignedInPhones, useSignOutPhone } from './signed-in-phone-queries';

function PhoneCard({
  phone,
  onSignedOut,
}: {
  phone: SignedInPhone;
  onSignedOut: (name: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { formatDate } = useFormatters();
  const { formatAge } = useRelativeTime();
  const hasLargeText = useHasLargeText();

  const { isCurrent, createdAt, lastUsedAt } = phone;
  const name = phone.name || t('accountSecurity.phones.unnamed');
  const signOut = useSignOutPhone(() => onSignedOut(name));

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('accountSecurity.phones.question', { name }),
      message: t('accountSecurity.phones.consequence'),
      confirmLabel: t('accountSecurity.phones.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) signOut.start(phone);
  }

  return (
    <Card>
      <Row>
        {!hasLargeText && <IconTile icon={Smartphone} tone={isCurrent ? 'success' : 'neutral'} />}
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          {isCurrent ? (
            <AppText variant="captionStrong" color="success">
              {t('accountSecurity.phones.current')}
            </AppText>
          ) : (
            <AppText variant="caption">
              {t('accountSecurity.phones.lastUse', { age: formatAge(lastUsedAt) })}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {t('accountSecurity.phones.signedIn', { date: formatDate(createdAt) })}
          </AppText>
        </Column>
      </Row>
      <OutcomeNotice action={signOut} />
      {!isCurrent && (
        <Button
          variant="secondary"
          label={t('accountSecurity.phones.signOut')}
          accessibilityLabel={`${t('accountSecurity.phones.signOut')}: ${name}`}
          isLoading={signOut.isPending}
          onPress={() => void confirmSignOut()}
        />
      )}
    </Card>
  );
}

export function SignedInPhonesScreen(): ReactNode {
  const { t } = useTranslation();
  const phonesQuery = useSignedInPhones();
  const [signedOutName, setSignedOutName] = useState<string>();

  return (
    <Screen title={t('accountSecurity.phones.title')} onRefresh={phonesQuery.refetch}>
      <AppText color="textSecondary">{t('accountSecurity.phones.introduction')}</AppText>
      {signedOutName && (
        <Notice
          isResult
          tone="success"
          message={t('accountSecurity.phones.signedOut', { name: signedOutName })}
        />
      )}
      <QueryView query={phonesQuery}>
        {({ items }) =>
          items.map((phone) => (
            <PhoneCard key={phone.id} phone={phone} onSignedOut={setSignedOutName} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
