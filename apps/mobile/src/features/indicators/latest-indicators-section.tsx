import type { IndicatorEntry } from '@portal/contract/indicators';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useLatestVisibleEntries } from './indicator-queries';
import { IndicatorGrid, IndicatorTile } from './indicator-tile';
import { UnreadableEntriesNotice } from './unreadable-entries-notice';

const MAX_TILE_COUNT = 6;

function LatestIndicators({ entries }: { entries: IndicatorEntry[] }): ReactNode {
  const { t } = useTranslation();
  const visibleEntries = useLatestVisibleEntries(entries).slice(0, MAX_TILE_COUNT);

  if (visibleEntries.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon={Activity}
          title={t('indicators.startTracking')}
          subtitle={t('indicators.startTrackingHint')}
          onPress={() => openScreen('/indicators')}
        />
      </ListGroup>
    );
  }

  return (
    <Section
      title={t('indicators.latest')}
      action={{ label: t('common.seeAll'), onPress: () => openScreen('/indicators') }}
    >
      <IndicatorGrid>
        {visibleEntries.map((entry) => (
          <IndicatorTile key={entry.type} type={entry.type} entry={entry} />
        ))}
      </IndicatorGrid>
    </Section>
  );
}

/** The latest values on Home, including entries that are still in the queue. */
export function LatestIndicatorsSection({ entries }: { entries: IndicatorEntry[] }): ReactNode {
  return (
    <>
      <UnreadableEntriesNotice />
      <LatestIndicators entries={entries} />
    </>
  );
}
