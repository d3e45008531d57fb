import { formatDoctorName } from '@portal/contract/directory';
import type { FollowUp } from '@portal/contract/visits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { startDoctorBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';

export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { description, dueDate, doctor, status, isOverdue, isBooked } = followUp;
  const isPlanned = status === 'planned';
  const bookingAction = { label: t('booking.book'), onPress: () => startDoctorBooking(doctor) };
  const needsBooking = isPlanned && !isBooked;
  const statusBadge = isPlanned ? (
    <StatusBadge label={t('visits.statuses.booked')} tone="success" />
  ) : (
    <StatusBadge
      label={t(`visits.statuses.${status}`)}
      tone={status === 'done' ? 'success' : 'neutral'}
    />
  );

  return (
    <ListRow
      title={description}
      subtitle={formatDoctorName(doctor)}
      action={needsBooking ? bookingAction : undefined}
      badge={needsBooking ? undefined : statusBadge}
    >
      <Row isWrapping gap="xs">
        <AppText variant="caption" color="textSecondary">
          {t('visits.dueOn', { date: formatDate(dueDate) })}
        </AppText>
        {isOverdue && <StatusBadge label={t('visits.statuses.overdue')} tone="danger" />}
      </Row>
    </ListRow>
  );
}
