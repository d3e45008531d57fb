import { Group } from '@mantine/core';
import { actorGroupSchema } from '@portal/contract/access-log';
import { calendarDateSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMessages } from '../../i18n/language-context.tsx';
import { auditLogMessages } from '../../i18n/messages/audit-log.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import type { ListState } from '../../navigation/use-list-state.ts';
import { CalendarDateInput } from '../../ui/calendar-date-input.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { SearchableSelect } from '../../ui/searchable-select.tsx';

export const auditFilterSchema = z.object({
  actorName: z.string().catch(''),
  actorGroup: actorGroupSchema.optional().catch(undefined),
  lastDate: calendarDateSchema.optional().catch(undefined),
});

/** `listState.search` is the patient number, which must stay out of the URL. */
export function AuditFilters({
  listState,
}: {
  listState: ListState<z.infer<typeof auditFilterSchema>>;
}): ReactNode {
  const messages = useMessages(auditLogMessages);
  const common = useMessages(commonMessages);
  const { filters, setFilters, search, setSearch } = listState;

  return (
    <Group gap="xs">
      <SearchInput label={common.patient.number} width={200} value={search} onChange={setSearch} />
      <SearchInput
        label={messages.actorName}
        value={filters.actorName}
        onChange={(actorName) => setFilters({ actorName })}
      />
      <SearchableSelect
        clearable
        w={220}
        aria-label={messages.actor}
        placeholder={messages.everyone}
        data={actorGroupSchema.options.map((value) => ({
          value,
          label: messages.actorGroups[value],
        }))}
        value={filters.actorGroup ?? null}
        onChange={(actorGroup) => setFilters({ actorGroup })}
      />
      <CalendarDateInput
        clearable
        w={190}
        aria-label={messages.lastDate}
        placeholder={messages.lastDate}
        clearButtonProps={{ 'aria-label': messages.clearDate }}
        value={filters.lastDate ?? null}
        onChange={(lastDate) => setFilters({ lastDate })}
      />
    </Group>
  );
}
