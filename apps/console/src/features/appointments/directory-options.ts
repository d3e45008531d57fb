import type { ComboboxItem } from '@mantine/core';
import { formatDoctorName } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { DoctorSummary } from '@portal/contract/staff-schedule';
import { useRouteQuery } from '../../api/use-route-query.ts';

export function useDoctors(): {
  doctors: DoctorSummary[];
  error: Error | null;
  refetch: () => void;
} {
  const { data, error, refetch } = useRouteQuery(
    routes.listDoctorsAsBackOffice,
    {},
    { isStatic: true },
  );

  return { doctors: data?.items ?? [], error: data ? null : error, refetch: () => void refetch() };
}

function sortDistinctOptions(options: ComboboxItem[]): ComboboxItem[] {
  const optionByValue = new Map(options.map((option) => [option.value, option]));
  return [...optionByValue.values()].toSorted((first, second) =>
    first.label.localeCompare(second.label),
  );
}

export function listHospitalOptions(doctors: DoctorSummary[]): ComboboxItem[] {
  return sortDistinctOptions(
    doctors.map(({ hospital }) => ({ value: hospital.code, label: hospital.name })),
  );
}

export function listUnitOptions(doctors: DoctorSummary[]): ComboboxItem[] {
  return sortDistinctOptions(
    doctors.map(({ unit, hospital }) => ({
      value: unit.code,
      label: `${unit.name}, ${hospital.name}`,
    })),
  );
}

export function listDoctorOptions(doctors: DoctorSummary[]): ComboboxItem[] {
  return doctors.map((doctor) => ({
    value: doctor.code,
    label: `${formatDoctorName(doctor)}, ${doctor.unit.name}, ${doctor.hospital.name}`,
  }));
}
