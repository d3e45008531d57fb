import {
  formatDoctorName,
  type Doctor,
  type Hospital,
  type Unit,
} from '@portal/contract/directory';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentProps, ReactNode } from 'react';
import { openScreen } from '../../navigation/open-screen';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';

export const UNIT_APPEARANCE = { icon: Stethoscope, tone: 'success' } as const;

/** By default a row opens its directory page. */
type RowOverrides = Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'isSelected' | 'onPress' | 'children'
>;

export function HospitalRow({
  hospital,
  ...overrides
}: { hospital: Hospital } & RowOverrides): ReactNode {
  return (
    <ListRow
      icon={HospitalIcon}
      title={hospital.name}
      subtitle={`${hospital.district}, ${hospital.city}`}
      onPress={() => openScreen(`/directory/hospitals/${hospital.id}`)}
      {...overrides}
    />
  );
}

export function UnitRow({
  unit,
  ...overrides
}: { unit: Pick<Unit, 'id' | 'name'> } & RowOverrides): ReactNode {
  return (
    <ListRow
      {...UNIT_APPEARANCE}
      title={unit.name}
      onPress={() => openScreen(`/directory/units/${unit.id}`)}
      {...overrides}
    />
  );
}

export function DoctorRow({ doctor, ...overrides }: { doctor: Doctor } & RowOverrides): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} />}
      title={formatDoctorName(doctor)}
      subtitle={`${doctor.unit.name} · ${doctor.hospital.name}`}
      onPress={() => openScreen(`/directory/doctors/${doctor.id}`)}
      {...overrides}
    />
  );
}
