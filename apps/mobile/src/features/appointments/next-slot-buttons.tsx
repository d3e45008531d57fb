import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import type { Slot } from '@portal/contract/slots';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

interface NextSlotButtonsProps {
  doctor: Pick<Doctor, 'title' | 'name'>;
  slots: Slot[] | undefined;
  onSelect: (slot: Slot) => void;
}

/** Follows a `ListRow` inside its card. */
export function NextSlotButtons({ doctor, slots, onSelect }: NextSlotButtonsProps): ReactNode {
  const { formatShortStart } = useAppointmentTime();
  if (!slots?.length) return null;

  return (
    <Row isWrapping gap="sm" style={styles.row}>
      {slots.map((slot) => (
        <Button
          key={slot.id}
          isCompact
          variant="secondary"
          label={formatShortStart(slot)}
          accessibilityLabel={`${formatShortStart(slot)}: ${formatDoctorName(doctor)}`}
          style={styles.button}
          onPress={() => onSelect(slot)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
