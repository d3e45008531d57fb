import { appointmentStatusSchema } from '@portal/contract/appointments';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import type { ListState } from '../../navigation/use-list-state.ts';
import { dayFilterSchema } from '../../ui/day-picker.tsx';
import { SearchableSelect } from '../../ui/searchable-select.tsx';
import { DirectoryFilters, directoryFilterSchema } from './directory-filters.tsx';

export const appointmentFilterSchema = dayFilterSchema.extend({
  ...directoryFilterSchema.shape,
  status: appointmentStatusSchema.optional().catch(undefined),
});

interface AppointmentFiltersProps {
  listState: ListState<z.infer<typeof appointmentFilterSchema>>;
}

export function AppointmentFilters({ listState }: AppointmentFiltersProps): ReactNode {
  const messages = useMessages(appointmentMessages);
  const common = useMessages(commonMessages);
  const { filters, setFilters } = listState;

  return (
    <DirectoryFilters listState={listState}>
      <SearchableSelect
        clearable
        w={160}
        aria-label={common.status}
        placeholder={messages.allStatuses}
        data={appointmentStatusSchema.options.map((value) => ({
          value,
          label: messages.statuses[value],
        }))}
        value={filters.status ?? null}
        onChange={(value) => setFilters({ status: value })}
      />
    </DirectoryFilters>
  );
}
