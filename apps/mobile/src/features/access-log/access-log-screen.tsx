import { ACCESS_LOG_RETENTION_YEARS } from '@portal/contract/access-log';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { SegmentedTabs } from '../../ui/choices';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { SPACING } from '../../ui/theme';
import { useAccessLog } from './access-log-queries';
import { AccessLogRow } from './access-log-row';

// Entries of the hospital's systems outnumber those of people, so they have their own tab.
const ACTOR_GROUPS = ['people', 'system'] as const;

export function AccessLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const [actorGroup, setActorGroup] = useState<(typeof ACTOR_GROUPS)[number]>('people');
  const logQuery = useAccessLog(actorGroup);

  return (
    <ListScreen
      title={t('access.logTitle')}
      header={
        <SegmentedTabs
          options={ACTOR_GROUPS.map((value) => ({ value, label: t(`access.${value}.tab`) }))}
          value={actorGroup}
          onChange={setActorGroup}
        />
      }
      isGrouped
      query={logQuery}
      getSectionTitle={({ occurredAt }) => formatRelativeDate(occurredAt)}
      renderItem={(entry) => <AccessLogRow entry={entry} />}
      emptyState={{
        icon: Eye,
        title: t(`access.${actorGroup}.emptyTitle`),
        message: t(`access.${actorGroup}.emptyMessage`),
      }}
      endContent={
        <Column gap="md" style={{ marginTop: SPACING.lg }}>
          <AppText variant="caption" color="textSecondary">
            {t('access.logNote', { yearCount: ACCESS_LOG_RETENTION_YEARS })}
          </AppText>
          <HospitalCallButton />
        </Column>
      }
    />
  );
}
