import type { AccessGrant } from '@portal/contract/access-grants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { DestructiveButton } from '../../ui/destructive-button';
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
  const { formatDate } = useFormatters();
  const endGrant = useEndAccessGrant(onEnded);
  const { name, maskedEmail, relation, grantedAt } = grant;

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
      <DestructiveButton
        label={t('access.end')}
        confirmation={{
          title: t('access.endQuestion', { name }),
          message: t('access.endMessage'),
        }}
        accessibilityLabel={`${t('access.end')}: ${name}`}
        isLoading={endGrant.isPending}
        onConfirm={() => endGrant.start(grant)}
      />
    </Card>
  );
}
