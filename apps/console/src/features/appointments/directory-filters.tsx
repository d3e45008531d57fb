import { Group } from '@mantine/core';
import { codeSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import type { ListState } from '../../navigation/use-list-state.ts';
import { ErrorNotice } from '../../ui/notice.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { SearchableSelect } from '../../ui/searchable-select.tsx';
import {
  listDoctorOptions,
  listHospitalOptions,
  listUnitOptions,
  useDoctors,
} from './directory-options.ts';

const codeFilterSchema = codeSchema.optional().catch(undefined);

export const directoryFilterSchema = z.object({
  hospitalCode: codeFilterSchema,
  unitCode: codeFilterSchema,
  doctorCode: codeFilterSchema,
});

interface DirectoryFiltersProps {
  listState: ListState<z.infer<typeof directoryFilterSchema>>;
  /** Further filters, at the end of the row. */
  children?: ReactNode;
}

/** The patient search, and the hospital, unit and doctor filters. */
export function DirectoryFilters({ listState, children }: DirectoryFiltersProps): ReactNode {
  const messages = useMessages(appointmentMessages);
  const { doctors, error, refetch } = useDoctors();

  const { filters, setFilters, search, setSearch } = listState;
  const { hospitalCode = null, unitCode = null, doctorCode = null } = filters;
  const hospitalDoctors = doctors.filter(
    ({ hospital }) => !hospitalCode || hospital.code === hospitalCode,
  );
  const unitDoctors = hospitalDoctors.filter(({ unit }) => !unitCode || unit.code === unitCode);

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;

  return (
    <Group gap="xs" wrap="nowrap">
      <SearchInput label={messages.search} value={search} onChange={setSearch} width={230} />
      <SearchableSelect
        clearable
        flex={1}
        aria-label={messages.hospital}
        placeholder={messages.allHospitals}
        data={listHospitalOptions(doctors)}
        value={hospitalCode}
        onChange={(value) => setFilters({ hospitalCode: value, unitCode: null, doctorCode: null })}
      />
      <SearchableSelect
        clearable
        flex={1}
        aria-label={messages.unit}
        placeholder={messages.allUnits}
        data={listUnitOptions(hospitalDoctors)}
        value={unitCode}
        onChange={(value) => setFilters({ unitCode: value, doctorCode: null })}
      />
      <SearchableSelect
        clearable
        flex={1}
        aria-label={messages.doctor}
        placeholder={messages.allDoctors}
        data={listDoctorOptions(unitDoctors)}
        value={doctorCode}
        onChange={(value) => setFilters({ doctorCode: value })}
      />
      {children}
    </Group>
  );
}
