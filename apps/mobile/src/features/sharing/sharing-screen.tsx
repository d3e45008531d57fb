import { APPOINTMENT_GRACE_MINUTES } from '@portal/contract/appointments';
import { summaryPeriodSchema } from '@portal/contract/health-summary';
import {
  MAX_SHARED_DOCUMENT_COUNT,
  SHARED_PERIOD_DAYS,
  type SharingSelection,
} from '@portal/contract/sharing';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useLastProfileData } from '../../session/use-last-profile-data';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { getVisibleData, QueryFallback, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useDocuments } from '../documents/document-queries';
import { useLatestIndicators } from '../indicators/indicator-queries';
import { HealthSummarySection } from './health-summary-section';
import { LabReportSection } from './lab-report-section';
import { useSaveSharingSelection, useSharingSelection } from './sharing-queries';
import { DocumentSwitch, IndicatorSwitches } from './sharing-switches';

interface SharingFormProps {
  appointmentId: string;
  savedSelection: SharingSelection;
}

function SharingForm({ appointmentId, savedSelection }: SharingFormProps): ReactNode {
  const { t } = useTranslation();
  const { isInCall, summaryPeriod } = useLocalSearchParams<{
    isInCall?: 'true';
    summaryPeriod?: string;
  }>();
  const proposedPeriod = summaryPeriodSchema.safeParse(summaryPeriod).data;
  const indicatorsQuery = useLatestIndicators();
  const documentsQuery = useDocuments(undefined);
  const [draftSelection, setDraftSelection] = useState<SharingSelection>();
  const selection = draftSelection ?? {
    ...savedSelection,
    summaryPeriod: proposedPeriod ?? savedSelection.summaryPeriod,
  };

  const { allowLeaving } = useDiscardConfirmation(
    draftSelection !== undefined || selection.summaryPeriod !== savedSelection.summaryPeriod,
  );
  const saving = useSaveSharingSelection(appointmentId, () => {
    allowLeaving();
    closeScreen();
  });

  const header = (
    <>
      <Notice
        title={isInCall && t('sharing.callContinues')}
        message={t('sharing.explanation', { minutes: APPOINTMENT_GRACE_MINUTES })}
      />
      <HealthSummarySection selection={selection} onChange={setDraftSelection} />
      <Section title={t('sharing.indicators')}>
        <AppText variant="caption" color="textSecondary">
          {t('sharing.indicatorsHint', { days: SHARED_PERIOD_DAYS })}
        </AppText>
        <QueryView query={indicatorsQuery}>
          {({ items }) => (
            <IndicatorSwitches
              latestEntries={items}
              savedTypes={savedSelection.indicatorTypes}
              selection={selection}
              onChange={setDraftSelection}
            />
          )}
        </QueryView>
      </Section>
      <LabReportSection
        savedIds={savedSelection.labReportIds}
        selection={selection}
        onChange={setDraftSelection}
      />
      <Section title={t('sharing.documents')}>
        <AppText variant="caption" color="textSecondary">
          {t('sharing.documentsHint', { maxCount: MAX_SHARED_DOCUMENT_COUNT })}
        </AppText>
      </Section>
    </>
  );

  return (
    <ListScreen
      title={t('sharing.title')}
      hasPatientData
      header={header}
      query={documentsQuery}
      isGrouped
      renderItem={(document) => (
        <DocumentSwitch document={document} selection={selection} onChange={setDraftSelection} />
      )}
      emptyState={{
        icon: FileText,
        title: t('sharing.noDocuments'),
        message: t('sharing.noDocumentsHint'),
      }}
      footer={
        <>
          <OutcomeNotice action={saving} />
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={() => saving.start(selection)}
          />
        </>
      }
    />
  );
}

export function SharingScreen(): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const selectionQuery = useSharingSelection(appointmentId);

  const savedSelection = useLastProfileData(getVisibleData(selectionQuery));
  if (savedSelection)
    return <SharingForm appointmentId={appointmentId} savedSelection={savedSelection} />;

  return (
    <Screen title={t('sharing.title')}>
      <QueryFallback query={selectionQuery} />
    </Screen>
  );
}
