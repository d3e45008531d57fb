import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarEvent } from '../ports/calendar';
import { useDependencies } from '../ports/portal-dependencies';
import { useAsyncAction } from '../react/use-async-action';
import { Button } from './button';
import { Row } from './layout';
import { Notice } from './notice';

interface CalendarEventButtonProps {
  event: CalendarEvent;
  /** A compact button that shares the row. An error appears below both. */
  adjacentButton?: ReactNode;
}

export function CalendarEventButton({
  event,
  adjacentButton,
}: CalendarEventButtonProps): ReactNode {
  const { t } = useTranslation();
  const { calendar, externalApps } = useDependencies();
  const openDialog = useAsyncAction(() => calendar.openEventDialog(event));

  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          isCompact={Boolean(adjacentButton)}
          variant="secondary"
          icon={CalendarPlus}
          label={t('appointments.addToCalendar')}
          style={styles.button}
          onPress={openDialog.start}
        />
        {adjacentButton}
      </Row>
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

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
