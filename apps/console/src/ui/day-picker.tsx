import { ActionIcon, Button, Group } from '@mantine/core';
import { addDays } from '@portal/contract/calendar-dates';
import { calendarDateSchema } from '@portal/contract/fields';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import { CalendarDateInput } from './calendar-date-input.tsx';

/** Without `date`, a page follows the hospital's current day. */
export const dayFilterSchema = z.object({ date: calendarDateSchema.optional().catch(undefined) });

interface DayPickerProps {
  date: string;
  onChange: (filter: z.infer<typeof dayFilterSchema>) => void;
}

export function DayPicker({ date, onChange }: DayPickerProps): ReactNode {
  const { dates } = useMessages(commonMessages);

  return (
    <Group gap={4} wrap="nowrap">
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={dates.previousDay}
        onClick={() => onChange({ date: addDays(date, -1) })}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <CalendarDateInput
        aria-label={dates.label}
        w={136}
        value={date}
        onChange={(value) => value && onChange({ date: value })}
      />
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label={dates.nextDay}
        onClick={() => onChange({ date: addDays(date, 1) })}
      >
        <ChevronRight size={18} />
      </ActionIcon>
      <Button variant="default" px="sm" onClick={() => onChange({ date: undefined })}>
        {dates.today}
      </Button>
    </Group>
  );
}
