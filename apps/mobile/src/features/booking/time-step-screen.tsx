import { getClockTime } from '@portal/contract/calendar-dates';
import type { Slot } from '@portal/contract/slots';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { SPACING, useHasLargeText } from '../../ui/theme';
import { useAvailableSlots } from './booking-queries';
import { getSlotFilter } from './booking-steps';
import { useBookingStep } from './use-booking-step';
import { buildStepHref } from '../../navigation/start-booking';
import CalendarX from 'lucide-react-native/icons/calendar-x';

const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;
type DayPeriod = (typeof DAY_PERIODS)[number];

function getDayPeriod(slot: Slot): DayPeriod {
  const time = getClockTime(slot.startsAt);
  if (time < '12:00') return 'morning';

  return time < '17:00' ? 'afternoon' : 'evening';
}

interface SlotGroupProps {
  period: DayPeriod;
  slots: Slot[];
  selectedSlotId: string | undefined;
  onSelect: (slotId: string) => void;
}

function SlotGroup({ period, slots, selectedSlotId, onSelect }: SlotGroupProps): ReactNode {
  const { t } = useTranslation();
  const { formatStartTime } = useAppointmentTime();
  const minWidth = useHasLargeText() ? '50%' : '33.3%';
  if (slots.length === 0) return null;

  return (
    <Column gap="sm">
      <AppText variant="bodyStrong" role="heading">
        {t(`booking.periods.${period}`)}
      </AppText>
      <View style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.id} style={[styles.cell, { minWidth }]}>
            <Button
              variant={slot.id === selectedSlotId ? 'primary' : 'secondary'}
              label={slot.kind === 'video' ? formatStartTime(slot) : getClockTime(slot.startsAt)}
              accessibilityLabel={formatStartTime(slot)}
              onPress={() => onSelect(slot.id)}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

/** In-person buttons show only the time, so this names the time zone when the phone's differs. */
function HospitalTimeNotice({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const { formatStartTime } = useAppointmentTime();
  if (slot.kind === 'video' || formatStartTime(slot) === getClockTime(slot.startsAt)) return null;

  return <Notice tone="neutral" message={t('appointments.hospitalTimeNotice')} />;
}

export function TimeStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date } = useLocalSearchParams<{ date: string }>();
  const { answers, isSlotTaken, screenProps, header, previousAnswer, submitAnswer } =
    useBookingStep('time');
  const slotsQuery = useAvailableSlots(getSlotFilter(answers), date);
  const firstSlot = slotsQuery.data?.items[0];

  return (
    <Screen {...screenProps} onRefresh={slotsQuery.refetch}>
      {header}
      <AppText color="textSecondary">{formatDate(date, 'full')}</AppText>
      {firstSlot && <HospitalTimeNotice slot={firstSlot} />}
      {isSlotTaken ? (
        <Notice
          tone="warning"
          title={t('errors.slot_unavailable')}
          message={t('booking.chooseAnotherTime')}
        />
      ) : null}

      <QueryView query={slotsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CalendarX}
              title={t('booking.noTimes')}
              action={{
                label: t('booking.chooseAnotherDate'),
                onPress: () => router.dismissTo(buildStepHref('date', answers)),
              }}
            />
          ) : (
            DAY_PERIODS.map((period) => (
              <SlotGroup
                key={period}
                period={period}
                slots={items.filter((slot) => getDayPeriod(slot) === period)}
                selectedSlotId={previousAnswer?.slotId}
                onSelect={(slotId) => submitAnswer({ slotId })}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}

// Cell padding replaces a gap, which percentage widths cannot account for.
const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { maxWidth: '100%', padding: SPACING.xs },
});
