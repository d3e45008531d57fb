import type { Appointment } from '@portal/contract/appointments';
import type { SharingSelection } from '@portal/contract/sharing';
import Activity from 'lucide-react-native/icons/activity';
import FileHeart from 'lucide-react-native/icons/file-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryView } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { Section } from '../../ui/section';
import { useSaveSharingSelection, useSharingSelection } from './sharing-queries';

interface SharingSummaryProps {
  appointmentId: string;
  selection: SharingSelection;
}

function SharingSummary({
  appointmentId,
  selection: { indicatorTypes, documentIds, labReportIds, summaryPeriod },
}: SharingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useSaveSharingSelection(appointmentId);

  const isSharing =
    summaryPeriod !== null || indicatorTypes.length + labReportIds.length + documentIds.length > 0;
  const indicatorNames = indicatorTypes.map((type) => t(`indicators.types.${type}`));

  return (
    <>
      <AppText>{t(isSharing ? 'sharing.visibleToDoctor' : 'sharing.nothingShared')}</AppText>
      {summaryPeriod && <IconLine isStrong icon={FileHeart} text={t('healthSummary.title')} />}
      {indicatorNames.length > 0 && (
        <IconLine isStrong icon={Activity} text={indicatorNames.join(', ')} />
      )}
      {labReportIds.length > 0 && (
        <IconLine
          isStrong
          icon={RECORD_APPEARANCE.labReport.icon}
          text={t('sharing.labReportCount', { count: labReportIds.length })}
        />
      )}
      {documentIds.length > 0 && (
        <IconLine
          isStrong
          icon={RECORD_APPEARANCE.document.icon}
          text={t('sharing.documentCount', { count: documentIds.length })}
        />
      )}
      <Button
        variant="secondary"
        label={t(isSharing ? 'sharing.change' : 'sharing.choose')}
        onPress={() => openScreen(`/sharing/${appointmentId}`)}
      />
      <OutcomeNotice action={withdrawal} />
      {isSharing && (
        <Button
          variant="text"
          label={t('sharing.stop')}
          isLoading={withdrawal.isPending}
          onPress={() =>
            withdrawal.start({
              indicatorTypes: [],
              documentIds: [],
              labReportIds: [],
              summaryPeriod: null,
            })
          }
        />
      )}
    </>
  );
}

export function SharingSection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const selectionQuery = useSharingSelection(appointment.id);

  return (
    <Section title={t('sharing.title')}>
      <Card>
        <QueryView query={selectionQuery}>
          {(selection) => <SharingSummary appointmentId={appointment.id} selection={selection} />}
        </QueryView>
      </Card>
    </Section>
  );
}
