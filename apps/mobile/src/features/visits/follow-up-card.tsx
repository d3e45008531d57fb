import { formatDoctorName } from '@portal/contract/directory';
import type { FollowUp } from '@portal/contract/visits';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { startDoctorBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import type { Tone } from '../../ui/theme';

const TONE_BY_STATUS: Record<FollowUp['status'] | 'overdue', Tone> = {
  planned: 'info',
  overdue: 'danger',
  done: 'success',
  missed: 'neutral',
};

export function FollowUpCard({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { description, dueDate, doctor } = followUp;
  const displayedStatus = followUp.isOverdue ? 'overdue' : followUp.status;

  return (
    <Card>
      <Row isWrapping gap="sm" style={{ justifyContent: 'space-between' }}>
        <AppText variant="bodyStrong">{description}</AppText>
        <StatusBadge
          label={t(`visits.statuses.${displayedStatus}`)}
          tone={TONE_BY_STATUS[displayedStatus]}
        />
      </Row>
      <Column gap="xs">
        <IconLine icon={CalendarDays} text={t('visits.dueOn', { date: formatDate(dueDate) })} />
        <IconLine icon={UserRound} text={formatDoctorName(doctor)} />
      </Column>
      {followUp.status === 'planned' && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('booking.book')}
          accessibilityLabel={`${t('booking.book')}: ${description}`}
          onPress={() => startDoctorBooking(doctor)}
        />
      )}
    </Card>
  );
}
