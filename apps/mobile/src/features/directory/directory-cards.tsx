import {
  formatDoctorName,
  type Doctor,
  type Hospital,
  type Unit,
} from '@portal/contract/directory';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { openScreen } from '../../navigation/open-screen';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list-row';

/** By default a card opens its directory page. */
interface SelectionProps {
  isSelected?: boolean;
  onPress?: () => void;
}

export function HospitalCard({
  hospital,
  ...selection
}: { hospital: Hospital } & SelectionProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={HospitalIcon}
        title={hospital.name}
        subtitle={`${hospital.district}, ${hospital.city}`}
        onPress={() => openScreen(`/directory/hospitals/${hospital.id}`)}
        {...selection}
      />
    </ListGroup>
  );
}

export function UnitCard({
  unit,
  subtitle = unit.hospital.name,
  ...selection
}: { unit: Unit; subtitle?: string } & SelectionProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={Stethoscope}
        title={unit.name}
        subtitle={subtitle}
        onPress={() => openScreen(`/directory/units/${unit.id}`)}
        {...selection}
      />
    </ListGroup>
  );
}

export function DoctorCard({
  doctor,
  ...selection
}: { doctor: Doctor } & SelectionProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} />}
        title={formatDoctorName(doctor)}
        subtitle={`${doctor.unit.name}\n${doctor.hospital.name}`}
        onPress={() => openScreen(`/directory/doctors/${doctor.id}`)}
        {...selection}
      />
    </ListGroup>
  );
}
