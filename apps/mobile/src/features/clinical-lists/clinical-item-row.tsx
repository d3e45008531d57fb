import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { isCurrentItem } from '@portal/contract/clinical-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDosageFormat } from '../../i18n/use-dosage-format';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { ItemBadges } from './item-badges';
import { usePeriodText } from './use-period-text';

const MAX_NOTE_LINE_COUNT = 3;

export function ClinicalItemRow({
  item,
  listKind,
}: {
  item: ClinicalItem;
  listKind: ClinicalItem['kind'];
}): ReactNode {
  const { t } = useTranslation();
  const formatDosage = useDosageFormat();
  const periodText = usePeriodText(item);
  const { icon, tone } = RECORD_APPEARANCE[listKind];
  const detail = formatDosage(item) || item.reaction;

  return (
    <ListRow
      icon={icon}
      tone={isCurrentItem(item) ? tone : 'neutral'}
      title={item.name}
      onPress={() => openScreen(`/clinical-items/${item.id}`)}
    >
      <ItemBadges item={item} />
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {item.note ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
          {item.note}
        </AppText>
      ) : null}
      {[periodText, t(`clinicalLists.sources.${item.source}`)].filter(Boolean).map((text) => (
        <AppText key={text} variant="caption" color="textSecondary">
          {text}
        </AppText>
      ))}
    </ListRow>
  );
}
