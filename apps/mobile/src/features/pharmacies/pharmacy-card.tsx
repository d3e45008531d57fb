import { getClockTime } from '@portal/contract/calendar-dates';
import type { Pharmacy } from '@portal/contract/pharmacies';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ContactButtons } from '../../ui/contact-buttons';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { formatDistance } from './format-distance';

// A warning Notice would be announced for every row that scrolls into view.
function DutyNote({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Column accessible style={[styles.note, { backgroundColor: colors.warningSurface }]}>
      <AppText variant="captionStrong" color="warning">
        {t('pharmacies.limitedHours')}
      </AppText>
      <AppText variant="caption">{note}</AppText>
    </Column>
  );
}

export function PharmacyCard({ pharmacy, now }: { pharmacy: Pharmacy; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { name, address, district, city, distanceMeters, startsAt, endsAt, note } = pharmacy;

  function formatDutyTime(instant: string): string {
    return `${formatDate(instant, 'dayAndMonth')} ${getClockTime(instant)}`;
  }

  return (
    <Card>
      <Row>
        <AppText role="heading" variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {distanceMeters !== null && (
          <StatusBadge tone="info" label={formatDistance(distanceMeters, formatNumber)} />
        )}
      </Row>
      {Date.parse(startsAt) > now.getTime() && (
        <StatusBadge
          tone="warning"
          label={t('pharmacies.startsLater', { time: getClockTime(startsAt) })}
        />
      )}
      <Column gap="sm">
        <IconLine icon={MapPin} text={[address, district, city].filter(Boolean).join(', ')} />
        <IconLine
          icon={Clock}
          text={t('pharmacies.dutyHours', {
            start: formatDutyTime(startsAt),
            end: formatDutyTime(endsAt),
          })}
        />
      </Column>
      {note ? <DutyNote note={note} /> : null}
      <ContactButtons facility={pharmacy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  note: { padding: SPACING.md, borderRadius: RADIUS.control },
});
