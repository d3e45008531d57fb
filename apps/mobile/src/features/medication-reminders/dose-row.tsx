import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { StatusBadge } from '../../ui/status-badge';
import type { DayDose } from './day-doses';

const TONE_BY_STATUS = { taken: 'success', skipped: 'warning', unmarked: 'neutral' } as const;

interface DoseRowProps extends Pick<ComponentProps<typeof ListRow>, 'action' | 'onPress'> {
  dose: DayDose;
}

/** `action` takes the place of the status. */
export function DoseRow({
  dose: { name, time, record },
  action,
  onPress,
}: DoseRowProps): ReactNode {
  const { t } = useTranslation();
  const status = record?.status ?? 'unmarked';
  const recorderText = record?.recordedBy && t('reminders.recordedBy', { name: record.recordedBy });

  return (
    <ListRow
      {...RECORD_APPEARANCE.medication}
      title={name}
      subtitle={[record?.time ?? time, recorderText].filter(Boolean).join(' · ')}
      badge={
        !action && (
          <StatusBadge tone={TONE_BY_STATUS[status]} label={t(`reminders.statuses.${status}`)} />
        )
      }
      action={action}
      onPress={onPress}
    />
  );
}
