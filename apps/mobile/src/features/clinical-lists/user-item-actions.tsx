import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { hasOrderedDates } from '@portal/contract/partial-dates';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedAction } from '../../api/use-checked-action';
import { openScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { usePhoneDate } from '../../time/use-phone-date';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
import { Column } from '../../ui/layout';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { useUpdateClinicalItem } from './clinical-list-queries';

function StopOrRestartButton({ item }: { item: ClinicalItem }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { name: patientName } = useSelectedProfile();
  const today = usePhoneDate();
  const update = useUpdateClinicalItem(item.id);
  const canStop = item.status === 'active' || item.status === 'scheduled';

  async function confirmStop(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('clinicalLists.stopQuestion', { name: item.name }),
      message: t('clinicalLists.stopMessage', { patientName }),
      confirmLabel: t('clinicalLists.stop'),
      cancelLabel: t('common.cancel'),
    });
    const hasStarted = hasOrderedDates({ startDate: item.startDate, endDate: today });
    if (isConfirmed) update.start({ status: 'stopped', endDate: hasStarted ? today : null });
  }

  function restartMedication(): void {
    update.start({ status: 'active', endDate: null });
  }

  return (
    <>
      <OutcomeNotice action={update} />
      <Button
        variant="secondary"
        label={canStop ? t('clinicalLists.stop') : t('clinicalLists.restart')}
        isLoading={update.isPending}
        onPress={canStop ? () => void confirmStop() : restartMedication}
      />
    </>
  );
}

export function UserItemActions({
  item,
  deletion,
}: {
  item: ClinicalItem;
  deletion: CheckedAction<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { name: patientName } = useSelectedProfile();

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => openScreen(`/edit-clinical-item/${item.id}`)}
      />
      {item.kind === 'medication' && <StopOrRestartButton item={item} />}
      <OutcomeNotice action={deletion} />
      <DestructiveButton
        label={t('common.delete')}
        confirmation={{
          title: t('clinicalLists.deleteQuestion', { name: item.name }),
          message: t('clinicalLists.deleteMessage', { patientName }),
        }}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.start()}
      />
    </Column>
  );
}
