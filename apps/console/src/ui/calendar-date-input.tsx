import { DateInput, type DateInputProps } from '@mantine/dates';
import { calendarDateSchema } from '@portal/contract/fields';
import { Calendar } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';

const ERROR_TEXT_HEIGHT = 26;

/** Reads `3.4.2027`, `03/04/2027` and `2027-04-03` as 3 April. Mantine's parser puts the month first. */
export function parseTypedDate(text: string): string | null {
  const parts = text.trim().split(/[./\s-]+/);
  const yearFirstParts = parts[0]?.length === 4 ? parts : parts.toReversed();
  const isoDate = yearFirstParts.map((part) => part.padStart(2, '0')).join('-');

  return calendarDateSchema.safeParse(isoDate).data ?? null;
}

export function CalendarDateInput(
  props: DateInputProps & { ref?: Ref<HTMLInputElement> },
): ReactNode {
  const { dates } = useMessages(commonMessages);

  return (
    <DateInput
      valueFormat="DD.MM.YYYY"
      dateParser={parseTypedDate}
      placeholder={dates.placeholder}
      ariaLabels={dates.controls}
      maxLevel="month"
      hideOutsideDates
      popoverProps={{ shadow: 'md', offset: props.error ? ERROR_TEXT_HEIGHT : undefined }}
      leftSection={<Calendar size={16} />}
      {...props}
    />
  );
}
