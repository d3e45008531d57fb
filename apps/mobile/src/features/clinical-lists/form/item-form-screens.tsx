import type { ClinicalDetails, ClinicalItem } from '@portal/contract/clinical-lists';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../../api/changed-fields';
import { closeScreen, returnToTab } from '../../../navigation/open-screen';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../../react/use-first-defined-value';
import { useSelectedProfile } from '../../../session/profile-context';
import { Button } from '../../../ui/button';
import { createSchemaResolver } from '../../../ui/forms/schema-resolver';
import { OutcomeNotice } from '../../../ui/outcome-notice';
import { QueryFallback } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { VISIBLE_SUGGESTIONS_HEIGHT } from '../../documents/drug-suggestions';
import {
  useClinicalItem,
  useCreateClinicalItem,
  useUpdateClinicalItem,
} from '../clinical-list-queries';
import { useRoutedKind } from '../use-routed-kind';
import { ItemFields } from './item-fields';
import { createItemFormSchema, getInitialValues } from './item-form-values';

function useItemForm(
  kind: ClinicalKind,
  item?: ClinicalItem,
): UseFormReturn<ClinicalDetails, unknown, ClinicalDetails> {
  return useForm({
    resolver: createSchemaResolver(createItemFormSchema(kind)),
    defaultValues: getInitialValues(kind, item),
  });
}

function AddItemForm(): ReactNode {
  const { t } = useTranslation();
  const kind = useRoutedKind();
  const form = useItemForm(kind);
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const creation = useCreateClinicalItem(kind, ({ id }) => {
    allowLeaving();
    // A medicine's screen offers its reminder.
    if (kind === 'medication') returnToTab(`/clinical-items/${id}`);
    else closeScreen();
  });
  const submitForm = form.handleSubmit((details) => creation.start(details));

  return (
    <Screen
      title={t(`clinicalLists.add.${kind}`)}
      hasPatientData
      spaceBelowInput={VISIBLE_SUGGESTIONS_HEIGHT}
      footer={
        <>
          <OutcomeNotice action={creation} checkingTitle={t('clinicalLists.checking')} />
          <Button
            label={t('common.save')}
            isLoading={creation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ItemFields control={form.control} kind={kind} />
    </Screen>
  );
}

export function AddItemScreen(): ReactNode {
  // A link can select another profile. The key keeps this one's input from being saved to that one.
  return <AddItemForm key={useSelectedProfile().id} />;
}

function EditItemForm({ item }: { item: ClinicalItem }): ReactNode {
  const { t } = useTranslation();
  const form = useItemForm(item.kind, item);
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const update = useUpdateClinicalItem(item.id, () => {
    allowLeaving();
    closeScreen();
  });
  const submitForm = form.handleSubmit((details) => update.start(pickChangedFields(item, details)));

  return (
    <Screen
      title={t('common.edit')}
      hasPatientData
      spaceBelowInput={VISIBLE_SUGGESTIONS_HEIGHT}
      footer={
        <>
          <OutcomeNotice action={update} />
          <Button
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ItemFields control={form.control} kind={item.kind} />
    </Screen>
  );
}

export function EditItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const itemQuery = useClinicalItem(itemId);
  const item = useFirstDefinedValue(itemQuery.data);

  if (item) return <EditItemForm item={item} />;

  return (
    <Screen title={t('common.edit')} hasPatientData>
      <QueryFallback query={itemQuery} />
    </Screen>
  );
}
