import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { EntryBadges } from './entry-badges';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

export function EntryCard({ entry }: { entry: VisibleEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { formatReading } = useReadingFormat();
  const isEditable = entry.source !== 'derived';

  return (
    <Card
      style={{ paddingVertical: SPACING.md }}
      onPress={
        isEditable
          ? () => openScreen(`/indicator-entries/${entry.id}?type=${entry.type}`)
          : undefined
      }
    >
      <Row>
        <Column isFlexible gap="xs">
          <AppText variant="bodyStrong">{formatReading(entry)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {entry.type === 'steps'
              ? formatDate(entry.measuredAt)
              : formatDateTime(entry.measuredAt)}
          </AppText>
          {entry.source === 'healthStore' && (
            <AppText variant="caption" color="textSecondary">
              {t('indicators.fromHealthStore')}
            </AppText>
          )}
          {entry.note !== '' && <AppText variant="caption">{entry.note}</AppText>}
          <EntryBadges entry={entry} />
        </Column>
        {isEditable && <Icon icon={ChevronRight} color="outline" size={20} />}
      </Row>
    </Card>
  );
}
