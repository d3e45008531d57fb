import { getCalendarMonth } from '@portal/contract/calendar-dates';
import type { Slot, SlotFilter } from '@portal/contract/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { ListGroup, ListRow } from '../../ui/list-row';
import { MonthCalendar } from '../../ui/month-calendar';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { useAvailableDates, useEarliestSlot } from './booking-queries';
import { getSlotFilter } from './booking-steps';
import { DoctorAlternatives } from './doctor-alternatives';
import { useBookingStep } from './use-booking-step';
import { buildSlotAnswers, type BookingAnswers } from '../../navigation/start-booking';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Zap from 'lucide-react-native/icons/zap';

interface AvailabilityCalendarProps {
  filter: SlotFilter;
  earliestSlot: Slot;
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
}

function AvailabilityCalendar({
  filter,
  earliestSlot,
  ...selection
}: AvailabilityCalendarProps): ReactNode {
  const { t } = useTranslation();
  const firstMonth = getCalendarMonth(earliestSlot.startsAt);
  const [month, setMonth] = useState(firstMonth);
  const datesQuery = useAvailableDates(filter, month);

  return (
    <>
      <MonthCalendar
        month={month}
        minMonth={firstMonth}
        availableDates={datesQuery.data?.items ?? []}
        onChangeMonth={setMonth}
        {...selection}
      />
      <QueryView query={datesQuery}>
        {({ items }) => (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(items.length > 0 ? 'booking.calendarLegend' : 'booking.noDatesInMonth')}
          </AppText>
        )}
      </QueryView>
    </>
  );
}

function NoSlotsState({ answers }: { answers: BookingAnswers }): ReactNode {
  const { t } = useTranslation();
  if (answers.doctorId) return <DoctorAlternatives doctorId={answers.doctorId} answers={answers} />;

  return (
    <EmptyState
      icon={CalendarX}
      title={t('booking.noSlots')}
      message={t('booking.noSlotsHint')}
      action={{ label: t('common.back'), onPress: closeScreen }}
    />
  );
}

export function DateStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatShortStart } = useAppointmentTime();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('date');
  const filter = getSlotFilter(answers);
  const earliestSlotQuery = useEarliestSlot(filter);

  return (
    <Screen {...screenProps}>
      {header}
      <QueryView query={earliestSlotQuery}>
        {({ slot }) =>
          slot ? (
            <>
              <ListGroup>
                <ListRow
                  icon={Zap}
                  title={t('booking.earliest')}
                  subtitle={formatShortStart(slot)}
                  onPress={() => submitAnswer(buildSlotAnswers(slot), 'confirm')}
                />
              </ListGroup>
              <AvailabilityCalendar
                filter={filter}
                earliestSlot={slot}
                selectedDate={previousAnswer?.date}
                onSelectDate={(date) => submitAnswer({ date })}
              />
            </>
          ) : (
            <NoSlotsState answers={answers} />
          )
        }
      </QueryView>
    </Screen>
  );
}
