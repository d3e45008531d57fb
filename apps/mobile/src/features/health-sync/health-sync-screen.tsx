import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { HealthSyncRow } from './health-sync-row';

export function HealthSyncScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('home.firstSteps.enableSync.title')}>
      <ListGroup>
        <HealthSyncRow />
      </ListGroup>
    </Screen>
  );
}
