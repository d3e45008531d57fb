import type { AccessGrant } from '@portal/contract/access-grants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { useEndAccessGrant } from './access-grant-queries';

export function GrantCard({
  grant,
  onEnded,
}: {
  grant: AccessGrant;
  onEnded: (grant: AccessGrant) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { formatDate } = useFormatters();
  const endGrant = useEndAccessGrant(onEnded);
  const { name, maskedEmail, relation, grantedAt } = grant;

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('access.endQuestion', { name }),
      message: t('access.endMessage'),
      confirmLabel: t('access.end'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) endGrant.start(grant);
  }

  return (
    <Card>
      <Row>
        <Avatar name={name} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`access.followerRelations.${relation}`)}
          </AppText>
        </Column>
      </Row>
      <Column>
        <AppText variant="caption">{maskedEmail}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('access.grantedOn', { date: formatDate(grantedAt) })}
        </AppText>
      </Column>
      <OutcomeNotice action={endGrant} checkingTitle={t('access.checkingEnd')} />
      <Button
        variant="destructive"
        label={t('access.end')}
        accessibilityLabel={`${t('access.end')}: ${name}`}
        isLoading={endGrant.isPending}
        onPress={() => void confirmEnd()}
      />
    </Card>
  );
}
