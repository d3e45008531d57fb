import { hasErrorCode } from '@portal/contract/errors';
import type { LabReport } from '@portal/contract/lab-results';
import { useLocalSearchParams } from 'expo-router';
import FlaskConicalOff from 'lucide-react-native/icons/flask-conical-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadReceipt } from '../../api/use-read-receipt';
import { closeScreen, openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/state-views';
import { StartConversationButton } from '../conversations/start-conversation-button';
import { CriticalNotice } from './critical-notice';
import { LabAttachments } from './lab-attachments';
import { LabReportHeading } from './lab-report-heading';
import { useLabReport } from './lab-result-queries';
import { ReportValueRow } from './lab-value-row';
import { computeRangeBarLayout } from './range-bar-layout';
import { sortFlaggedFirst } from './sort-flagged-first';

function TextSection({ title, text }: { title: string; text: string | null }): ReactNode {
  if (!text) return null;

  return (
    <Section title={title}>
      <Card>
        <AppText>{text}</AppText>
      </Card>
    </Section>
  );
}

function LabReportDetails({ report }: { report: LabReport }): ReactNode {
  const { t } = useTranslation();
  const { status, category, values, conclusion, narrative, attachments, isIncomplete } = report;
  const hasStatusNotice =
    status === 'preliminary' || status === 'amended' || status === 'cancelled';
  const hasContent =
    values.length > 0 || attachments.length > 0 || Boolean(conclusion ?? narrative);
  const isMissingResults = !hasContent && !isIncomplete && status !== 'cancelled';

  const hasRangeBar = status !== 'cancelled' && values.some(computeRangeBarLayout);
  const advice = t(values.length > 0 ? 'labResults.advice' : 'labResults.reportAdvice');

  return (
    <>
      <LabReportHeading report={report} />
      <CriticalNotice values={values} />
      {hasStatusNotice && <Notice message={t(`labResults.statusNotices.${status}`)} />}

      {isIncomplete && status !== 'cancelled' && (
        <Notice tone="warning" message={t('labResults.incomplete')}>
          <HospitalCallButton variant="text" />
        </Notice>
      )}
      {isMissingResults && (
        <Notice message={t('labResults.noValues')}>
          <Button
            variant="text"
            label={t('labResults.openRecords')}
            onPress={() => openScreen('/records')}
          />
          <HospitalCallButton variant="text" />
        </Notice>
      )}
      {values.length > 0 && (
        <ListGroup>
          {sortFlaggedFirst(values).map((labValue) => (
            <ReportValueRow
              key={labValue.id}
              labValue={labValue}
              isReportCancelled={status === 'cancelled'}
            />
          ))}
        </ListGroup>
      )}

      <TextSection
        title={t(
          category === 'laboratory' ? 'labResults.laboratoryComment' : 'labResults.conclusion',
        )}
        text={conclusion}
      />
      <TextSection title={t('labResults.narrative')} text={narrative} />
      <LabAttachments attachments={attachments} />
      <Notice
        tone="neutral"
        message={hasRangeBar ? `${t('labResults.rangeBarLegend')} ${advice}` : advice}
      />
      <StartConversationButton
        subject={{ subjectKind: 'labReport', subjectId: report.id, name: report.name }}
      />
    </>
  );
}

export function LabReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const reportQuery = useLabReport(reportId);
  useReadReceipt('labReport', reportQuery.data);
  const isLaboratoryReport = (reportQuery.data?.category ?? 'laboratory') === 'laboratory';

  return (
    <Screen
      title={t(isLaboratoryReport ? 'labResults.reportTitle' : 'labResults.otherReportTitle')}
      hasPatientData
      onRefresh={reportQuery.refetch}
    >
      {hasErrorCode(reportQuery.error, 'not_found') ? (
        <EmptyState
          icon={FlaskConicalOff}
          tone="neutral"
          title={t('labResults.unavailableTitle')}
          message={t('labResults.unavailableMessage')}
          action={{ label: t('common.back'), onPress: closeScreen }}
        />
      ) : (
        <QueryView query={reportQuery}>
          {(report) => <LabReportDetails report={report} />}
        </QueryView>
      )}
    </Screen>
  );
}
