import { isUpcomingAppointment, type Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { startRebooking } from '../../navigation/start-booking';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { useNow } from '../../time/use-now';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { DateTile } from '../../ui/date-tile';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { SPACING, useHasLargeText } from '../../ui/theme';
import { AppointmentStatus } from './appointment-status';

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatStartHeading } = useAppointmentTime();
  const hasLargeText = useHasLargeText();
  const isUpcoming = isUpcomingAppointment(appointment, useNow());
  const { id, kind, startsAt, unit, doctor, hospital } = appointment;
  const doctorName = formatDoctorName(doctor);

  return (
    <ListGroup>
      <View>
        <ListRow
          leading={
            !hasLargeText && <DateTile date={startsAt} tone={isUpcoming ? 'info' : 'neutral'} />
          }
          {...formatStartHeading(appointment)}
          onPress={() => openScreen(`/appointments/${id}`)}
        >
          <AppText variant="caption">{doctorName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {kind === 'inPerson' ? hospital.name : t(`appointments.kinds.${kind}`)}
          </AppText>
          <Row isWrapping style={styles.status}>
            <AppText variant="caption" color="textSecondary">
              {unit.name}
            </AppText>
            <AppointmentStatus appointment={appointment} />
          </Row>
        </ListRow>
        {!isUpcoming && (
          <Button
            isCompact
            variant="secondary"
            label={t('appointments.bookAgain')}
            accessibilityLabel={`${t('appointments.bookAgain')}: ${doctorName}`}
            style={styles.action}
            onPress={() => startRebooking(appointment)}
          />
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  action: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
