import { formatDoctorName } from '@portal/contract/directory';
import type { Visit } from '@portal/contract/visits';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hospital from 'lucide-react-native/icons/hospital';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';

/** The unit, time, doctor and hospital of a visit, for a card. */
export function VisitHeading({ visit }: { visit: Visit }): ReactNode {
  const { formatDateTime } = useFormatters();

  return (
    <>
      <AppText variant="subheading">{visit.unit.name}</AppText>
      <Column gap="xs">
        <IconLine icon={CalendarDays} text={formatDateTime(visit.visitedAt)} isStrong />
        <IconLine icon={UserRound} text={formatDoctorName(visit.doctor)} />
        <IconLine icon={Hospital} text={visit.hospital.name} />
      </Column>
    </>
  );
}
