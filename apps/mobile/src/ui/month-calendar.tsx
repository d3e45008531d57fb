import { addDays, getCalendarMonth } from '@portal/contract/calendar-dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { AppText } from './app-text';
import { IconButton } from './button';
import { Card } from './card';
import { Row } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const DAY_MARGIN = 3;

// Seven touch targets, plus the card's padding and border.
const MIN_CARD_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (DAY_MARGIN + 1);

// Seven columns leave no room for larger text.
const MAX_CELL_FONT_SCALE = 1.3;

/** Returns the Monday-to-Sunday weeks that contain a day of `month`. */
function listWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (new Date(firstDate).getUTCDay() + 6) % 7;
  const weeks: string[][] = [];

  for (
    let monday = addDays(firstDate, -daysSinceMonday);
    getCalendarMonth(monday) <= month;
    monday = addDays(monday, 7)
  ) {
    weeks.push(WEEKDAY_INDEXES.map((index) => addDays(monday, index)));
  }
  return weeks;
}

function DayCell({
  date,
  isAvailable,
  isSelected,
  onPress,
}: {
  date: string;
  isAvailable: boolean;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { formatDate } = useFormatters();
  const colors = useColors();
  const availableColor = isSelected ? 'onBrand' : 'brand';

  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      aria-selected={isSelected}
      disabled={!isAvailable}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          isAvailable && { backgroundColor: isSelected ? colors.brand : colors.brandSurface },
        ]}
      >
        <AppText
          variant={isAvailable ? 'bodyStrong' : 'body'}
          color={isAvailable ? availableColor : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          isCentered
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  month: string;
  minMonth: string;
  availableDates: string[];
  selectedDate: string | undefined;
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
}

/** A month grid in which only `availableDates` can be chosen. The native pickers cannot mark days. */
export function MonthCalendar({
  month,
  minMonth,
  availableDates,
  selectedDate,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const isNarrowWindow = windowWidth - 2 * SPACING.lg < MIN_CARD_WIDTH;
  const firstDate = `${month}-01`;
  const weeks = listWeeks(month);

  return (
    <Card style={[styles.card, isNarrowWindow && styles.widenedCard]}>
      <Row style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={month <= minMonth}
          onPress={() => onChangeMonth(getCalendarMonth(addDays(firstDate, -1)))}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {formatDate(firstDate, 'monthAndYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => onChangeMonth(getCalendarMonth(addDays(firstDate, 31)))}
        />
      </Row>

      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            isCentered
            style={styles.cell}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>

      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            getCalendarMonth(date) === month ? (
              <DayCell
                key={date}
                date={date}
                isAvailable={availableDates.includes(date)}
                isSelected={date === selectedDate}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: DAY_MARGIN, gap: 0 },
  widenedCard: { marginHorizontal: -SPACING.sm },
  header: { justifyContent: 'space-between' },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  day: { flex: 1, margin: DAY_MARGIN, justifyContent: 'center', borderRadius: RADIUS.control },
});
