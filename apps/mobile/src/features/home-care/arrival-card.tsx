import type { HomeCareRequest } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { CalendarEventButton } from '../../ui/calendar-event-button';
import { Card } from '../../ui/card';
import { DateTile } from '../../ui/date-tile';
import { Column, Row } from '../../ui/layout';
import { useScheduleText } from './use-schedule-text';

/** Renders nothing until staff have set the arrival. */
export function ArrivalCard({
  request: { arrival, address },
}: {
  request: HomeCareRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatArrival } = useScheduleText();
  const { name: patientName } = useSelectedProfile();
  if (!arrival) return null;

  const title = t('homeCare.calendarTitle', { patientName });
  return (
    <Card>
      <Row accessible>
        <DateTile date={arrival.startsAt} />
        <Column isFlexible>
          <AppText variant="caption" color="textSecondary">
            {t('homeCare.arrival')}
          </AppText>
          <AppText variant="subheading">{formatArrival(arrival)}</AppText>
          <AppText variant="caption">{formatDate(arrival.startsAt, 'full')}</AppText>
        </Column>
      </Row>
      <CalendarEventButton event={{ ...arrival, title, location: address }} />
    </Card>
  );
}
