import type { PatientDocument } from '@portal/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { useAddPrescriptionMedications } from './document-queries';

export function AddMedicationsButton({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();
  const [addedNames, setAddedNames] = useState<string[]>();
  const addition = useAddPrescriptionMedications(document.id, setAddedNames);

  if (addedNames) {
    const message =
      addedNames.length > 0
        ? t('clinicalLists.prescription.added', { names: addedNames.join(', ') })
        : t('clinicalLists.prescription.alreadyListed');

    return (
      <Notice isResult tone="success" message={message}>
        <Button
          variant="text"
          label={t('clinicalLists.prescription.openList')}
          onPress={() => openScreen('/clinical-lists/medication')}
        />
      </Notice>
    );
  }

  return (
    <>
      <ErrorNotice error={addition.error} />
      <Button
        variant="secondary"
        icon={RECORD_APPEARANCE.medication.icon}
        label={t('clinicalLists.prescription.add')}
        isLoading={addition.isPending}
        onPress={addition.start}
      />
    </>
  );
}
