import { getClockTime } from '@portal/contract/calendar-dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { EntryBadges } from './entry-badges';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

export function EntryRow({
  entry,
  hasLargerTotal,
}: {
  entry: VisibleEntry;
  hasLargerTotal: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatReading } = useReadingFormat();
  const { id, type, source, measuredAt, mealContext, note } = entry;

  const details = [
    type !== 'steps' && getClockTime(measuredAt),
    mealContext && t(`indicators.mealContexts.${mealContext}`),
    source === 'healthStore' && t('indicators.fromHealthStore'),
    note,
  ];

  return (
    <ListRow
      title={formatReading(entry)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={
        source === 'derived' ? undefined : () => openScreen(`/indicator-entries/${id}?type=${type}`)
      }
    >
      {hasLargerTotal && (
        <AppText variant="caption" color="textSecondary">
          {t('indicators.notCounted')}
        </AppText>
      )}
      <EntryBadges entry={entry} />
    </ListRow>
  );
}
