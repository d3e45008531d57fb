import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { startBooking } from '../../navigation/start-booking';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DateTile } from '../../ui/date-tile';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { SPACING, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useJoinAction } from '../appointments/use-join-action';

function NextAppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatStartHeading } = useAppointmentTime();
  const hasLargeText = useHasLargeText();
  const joinAction = useJoinAction(appointment);
  const { id, kind, startsAt, unit, doctor, hospital } = appointment;
  const { title, subtitle } = formatStartHeading(appointment);

  return (
    <Card style={[styles.card, !hasLargeText && styles.horizontal]}>
      <Touchable
        style={!hasLargeText && styles.flexible}
        onPress={() => openScreen(`/appointments/${id}`)}
      >
        <Row>
          {!hasLargeText && <DateTile date={startsAt} tone="info" />}
          <Column isFlexible>
            <AppText variant="subheading">{title}</AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
            <View style={styles.names}>
              <AppText variant="captionStrong">{unit.name}</AppText>
              <AppText variant="caption">{formatDoctorName(doctor)}</AppText>
            </View>
            {!joinAction && (
              <AppText variant="caption" color="textSecondary">
                {kind === 'inPerson' ? hospital.name : t(`appointments.kinds.${kind}`)}
              </AppText>
            )}
          </Column>
          {!joinAction && <Icon icon={ChevronRight} color="outline" size={20} />}
        </Row>
      </Touchable>
      {joinAction && <Button isCompact icon={Video} {...joinAction} />}
    </Card>
  );
}

export function NextAppointmentSection({
  appointment,
}: {
  appointment: Appointment | null;
}): ReactNode {
  const { t } = useTranslation();
  if (appointment) return <NextAppointmentCard appointment={appointment} />;

  return (
    <ListGroup>
      <ListRow
        {...RECORD_APPEARANCE.appointment}
        title={t('home.noAppointments')}
        action={{ label: t('booking.book'), onPress: startBooking }}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
