import type { HomeCareRequest } from '@portal/contract/home-care';
import { listRemainingStatuses, type HomeCareStatus } from '@portal/contract/home-care-status';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SPACING, useColors } from '../../ui/theme';

interface TimelineEntry {
  status: HomeCareStatus;
  /** Absent for a status that the request has not reached. */
  occurredAt?: string;
  note?: string;
}

interface EntryProps {
  entry: TimelineEntry;
  isCurrent: boolean;
}

function TimelineMarker({ entry: { status, occurredAt }, isCurrent }: EntryProps): ReactNode {
  if (!occurredAt) return <Icon icon={Circle} color="outline" />;
  if (status === 'cancelled') return <Icon icon={CircleX} color="danger" />;
  if (isCurrent && status !== 'completed') return <Icon icon={CircleDot} />;

  return <Icon icon={CircleCheck} color="success" />;
}

function TimelineRow({ entry, isCurrent, isLast }: EntryProps & { isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useRelativeTime();
  const colors = useColors();
  const statusText = t(`homeCare.statuses.${entry.status}`);
  const timeText = entry.occurredAt && formatRelativeDateTime(entry.occurredAt);
  const labelParts = [statusText, timeText ?? t('homeCare.notReached'), entry.note];

  return (
    <Row accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <Column style={styles.track}>
        <TimelineMarker entry={entry} isCurrent={isCurrent} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spacedText}>
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={timeText ? 'text' : 'textSecondary'}
        >
          {statusText}
        </AppText>
        {timeText ? (
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
        ) : null}
        {entry.note ? <AppText variant="caption">{entry.note}</AppText> : null}
      </Column>
    </Row>
  );
}

/** The stored status history, followed by the statuses that remain. */
export function StatusTimeline({ request }: { request: HomeCareRequest }): ReactNode {
  const entries: TimelineEntry[] = [
    ...request.history,
    ...listRemainingStatuses(request.status).map((status) => ({ status })),
  ];

  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineRow
          key={entry.status}
          entry={entry}
          isCurrent={entry.status === request.status}
          isLast={index === entries.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  spacedText: { paddingBottom: SPACING.md },
});
