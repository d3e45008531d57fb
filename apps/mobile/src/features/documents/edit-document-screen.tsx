import type { PatientDocument } from '@portal/contract/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../api/changed-fields';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { Button } from '../../ui/button';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { DocumentFields } from './document-fields';
import { useDocument, useUpdateDocument } from './document-queries';
import { VISIBLE_SUGGESTIONS_HEIGHT } from './drug-suggestions';
import { useDocumentForm } from './use-document-form';

function EditDocumentForm({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();
  const form = useDocumentForm(document);
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const update = useUpdateDocument(document.id, () => {
    allowLeaving();
    closeScreen();
  });
  const submitForm = form.handleSubmit((details) =>
    update.start(pickChangedFields(document, details)),
  );

  return (
    <Screen
      title={t('documents.editTitle')}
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
      <DocumentFields control={form.control} />
    </Screen>
  );
}

export function EditDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const documentQuery = useDocument(documentId);
  const document = useFirstDefinedValue(documentQuery.data);

  if (document) return <EditDocumentForm document={document} />;

  return (
    <Screen title={t('documents.editTitle')} hasPatientData>
      <QueryFallback query={documentQuery} />
    </Screen>
  );
}
