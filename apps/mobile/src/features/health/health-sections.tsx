import type { HealthOverview } from '@portal/contract/timeline';
import Activity from 'lucide-react-native/icons/activity';
import Folder from 'lucide-react-native/icons/folder';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Messages } from '../../i18n/message-catalogue';
import { openScreen } from '../../navigation/open-screen';
import type { IconComponent } from '../../ui/icon';
import { LinkTile } from '../../ui/link-tile';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { TileGrid } from '../../ui/tile-grid';

type Counts = HealthOverview['counts'];

interface HealthSection {
  name: keyof Messages['health']['sections'];
  icon: IconComponent;
  href: string;
  /** The tile shows the first of these that is not zero. */
  countNames: (keyof Counts)[];
}

const SECTIONS: HealthSection[] = [
  { name: 'indicators', icon: Activity, href: '/indicators', countNames: ['indicatorTypes'] },
  {
    name: 'labResults',
    icon: RECORD_APPEARANCE.labReport.icon,
    href: '/lab-results',
    countNames: ['labReports'],
  },
  { name: 'records', icon: Folder, href: '/records', countNames: ['documents'] },
  {
    name: 'visits',
    icon: RECORD_APPEARANCE.visit.icon,
    href: '/visits',
    countNames: ['plannedFollowUps', 'visits'],
  },
];

/** Shown also without `counts`, because each section has a cache of its own. */
export const HealthSections = memo(function HealthSections({
  counts,
}: {
  counts: Counts | undefined;
}): ReactNode {
  const { t } = useTranslation();

  function formatCount({ countNames }: HealthSection): string | undefined {
    if (!counts) return undefined;

    const countName = countNames.find((name) => counts[name] > 0);
    return countName
      ? t(`health.counts.${countName}`, { count: counts[countName] })
      : t('health.noRecords');
  }

  return (
    <TileGrid>
      {SECTIONS.map((section) => (
        <LinkTile
          key={section.name}
          icon={section.icon}
          title={t(`health.sections.${section.name}`)}
          subtitle={formatCount(section)}
          onPress={() => openScreen(section.href)}
        />
      ))}
    </TileGrid>
  );
});
