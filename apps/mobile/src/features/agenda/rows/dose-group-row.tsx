import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { useRecordDoses } from '../../medication-reminders/use-record-doses';
import type { DoseItem } from '../dose-items';
import { AgendaRowLayout } from './agenda-row-layout';

/** A later group takes the place of a marked one, so only a due group has a button. */
export function DoseGroupRow({ item }: { item: DoseItem }): ReactNode {
  const { t } = useTranslation();
  const recordDoses = useRecordDoses();
  const action = {
    label: t('reminders.markTaken'),
    onPress: () => recordDoses(item.doses, 'taken'),
  };

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.medication}
      item={item}
      title={item.doses.map(({ name }) => name).join(', ')}
      detail={`${t('relativeTime.today')}, ${item.time}`}
      inPlaceAction={item.isDue ? action : undefined}
    />
  );
}
