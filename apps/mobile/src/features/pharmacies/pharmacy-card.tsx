import type { Pharmacy } from '@portal/contract/pharmacies';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ContactButtons } from '../../ui/contact-buttons';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../../ui/theme';
import { formatDistance } from './format-distance';

interface PharmacyCardProps {
  pharmacy: Pharmacy;
  now: Date;
}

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

function DutyHours({ pharmacy, now }: PharmacyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useRelativeTime();
  const { startsAt, endsAt } = pharmacy;
  const isOpen = Date.parse(startsAt) <= now.getTime();

  return (
    <>
      {!isOpen && (
        <AppText variant="captionStrong" color="warning">
          {t('pharmacies.dutyStart', { time: formatRelativeDateTime(startsAt) })}
        </AppText>
      )}
      <AppText variant="captionStrong" color={isOpen ? 'success' : 'textSecondary'}>
        {t('pharmacies.dutyEnd', { time: formatRelativeDateTime(endsAt) })}
      </AppText>
    </>
  );
}

export function PharmacyCard({ pharmacy, now }: PharmacyCardProps): ReactNode {
  const { formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { name, address, district, city, distanceMeters, formattedPhone, note } = pharmacy;

  return (
    <Card style={styles.card}>
      <Column>
        <Row gap="sm" isWrapping={hasLargeText}>
          <AppText role="heading" variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          {distanceMeters !== null && (
            <StatusBadge tone="info" label={formatDistance(distanceMeters, formatNumber)} />
          )}
        </Row>
        <DutyHours pharmacy={pharmacy} now={now} />
      </Column>
      <Column gap="xs">
        <IconLine icon={MapPin} text={[address, district, city].filter(Boolean).join(', ')} />
        {formattedPhone ? <IconLine icon={Phone} text={formattedPhone} /> : null}
      </Column>
      {note ? <DutyNote note={note} /> : null}
      <ContactButtons facility={pharmacy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  name: { flexGrow: 1 },
  note: { padding: SPACING.sm, borderRadius: RADIUS.control },
});
