import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { clinicalKindSchema, type ClinicalKind } from '@portal/contract/clinical-status';
import type { EmergencyCard } from '@portal/contract/emergency-card';
import FileHeart from 'lucide-react-native/icons/file-heart';
import IdCard from 'lucide-react-native/icons/id-card';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { LinkTile } from '../../ui/link-tile';
import { getVisibleData } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { TileGrid } from '../../ui/tile-grid';
import { useEmergencyCard } from '../clinical-lists/clinical-list-queries';

export const ClinicalSections = memo(function ClinicalSections({
  immunizationCount,
}: {
  immunizationCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const card = getVisibleData(useEmergencyCard());

  function formatCurrentCount({ length: itemCount }: ClinicalItem[]): string {
    return itemCount > 0 ? t('health.currentCount', { itemCount }) : t('health.noneCurrent');
  }

  function formatAllergies({ allergies, allergyStatement }: EmergencyCard): string {
    if (allergyStatement) return t(`clinicalLists.statements.${allergyStatement.type}`);
    return allergies.map(({ name }) => name).join(', ') || t('clinicalLists.noneRecorded');
  }

  function formatImmunizationCount(count: number): string {
    return count > 0
      ? t('health.counts.immunizations', { count })
      : t('clinicalLists.noneRecorded');
  }

  const subtitleByKind: Record<ClinicalKind, string | undefined> = {
    medication: card && formatCurrentCount(card.medications),
    allergy: card && formatAllergies(card),
    condition: card && formatCurrentCount(card.conditions),
    immunization:
      immunizationCount === undefined ? undefined : formatImmunizationCount(immunizationCount),
  };

  return (
    <>
      <TileGrid>
        {clinicalKindSchema.options.map((kind) => (
          <LinkTile
            key={kind}
            icon={RECORD_APPEARANCE[kind].icon}
            title={t(`clinicalLists.titles.${kind}`)}
            subtitle={subtitleByKind[kind]}
            onPress={() => openScreen(`/clinical-lists/${kind}`)}
          />
        ))}
      </TileGrid>
      <LinkTile
        icon={IdCard}
        title={t('emergencyCard.title')}
        subtitle={card && t('emergencyCard.worksOffline')}
        onPress={() => openScreen('/emergency-card')}
      />
      <LinkTile
        icon={FileHeart}
        title={t('healthSummary.title')}
        subtitle={t('healthSummary.subtitle')}
        onPress={() => openScreen('/health-summary')}
      />
    </>
  );
});
