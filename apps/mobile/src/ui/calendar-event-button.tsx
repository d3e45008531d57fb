import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../ports/calendar';
import { useDependencies } from '../ports/portal-dependencies';
import { useAsyncAction } from '../react/use-async-action';
import { Button } from './button';
import { Notice } from './notice';

export function CalendarEventButton({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const { calendar, externalApps } = useDependencies();
  const openDialog = useAsyncAction(() => calendar.openEventDialog(event));

  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('appointments.addToCalendar')}
        onPress={openDialog.start}
      />
      {openDialog.error ? (
        <Notice tone="danger" message={t('appointments.calendarFailed')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void externalApps.openSystemSettings()}
          />
        </Notice>
      ) : null}
    </>
  );
}
