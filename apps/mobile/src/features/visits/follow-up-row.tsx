import { formatDoctorName } from '@portal/contract/directory';
import { isFollowUpArranged, type FollowUp } from '@portal/contract/visits';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { startDoctorBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { SPACING } from '../../ui/theme';
import { useFollowUpArrangement } from './use-follow-up-arrangement';

function FollowUpDetails({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dueDate, isOverdue, tests, request } = followUp;

  return (
    <>
      <Row isWrapping gap="xs">
        <AppText variant="caption" color="textSecondary">
          {t('visits.dueOn', { date: formatDate(dueDate) })}
        </AppText>
        {isOverdue && !request && (
          <StatusBadge label={t('visits.statuses.overdue')} tone="danger" />
        )}
      </Row>
      {tests.length > 0 && (
        <AppText variant="caption">{tests.map(({ name }) => name).join(', ')}</AppText>
      )}
    </>
  );
}

function PlannedFollowUpRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const arrangement = useFollowUpArrangement(followUp);
  const { id, description, doctor, canOrderTests } = followUp;
  const bookingAction = { label: t('booking.book'), onPress: () => startDoctorBooking(doctor) };
  const href = arrangement?.href;

  return (
    <>
      <ListRow
        title={description}
        subtitle={formatDoctorName(doctor)}
        action={arrangement ? undefined : bookingAction}
        badge={
          arrangement && isFollowUpArranged(followUp) && <StatusBadge {...arrangement.badge} />
        }
        onPress={href ? () => openScreen(href) : undefined}
      >
        <FollowUpDetails followUp={followUp} />
        {arrangement && <AppText variant="captionStrong">{arrangement.text}</AppText>}
      </ListRow>
      {canOrderTests && (
        <Button
          variant="secondary"
          icon={TestTubes}
          label={t('visits.orderTests')}
          style={styles.orderButton}
          onPress={() => openScreen(`/order-tests/${id}`)}
        />
      )}
    </>
  );
}

export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { description, doctor, status } = followUp;
  if (status === 'planned') return <PlannedFollowUpRow followUp={followUp} />;

  const tone = status === 'done' ? 'success' : 'neutral';
  return (
    <ListRow
      title={description}
      subtitle={formatDoctorName(doctor)}
      badge={<StatusBadge label={t(`visits.statuses.${status}`)} tone={tone} />}
    >
      <FollowUpDetails followUp={followUp} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  orderButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
