import { MAX_SHARED_LAB_REPORT_COUNT } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRowLimit } from '../../api/use-row-limit';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { useLabReports } from '../lab-results/lab-result-queries';
import { LabReportSwitch, type SelectionProps } from './sharing-switches';

const ROW_COUNTS = { initialCount: 3, addedCount: 10 };

/** Starts with the latest and the shared reports, so that the documents below it stay within reach. */
export function LabReportSection({
  savedIds,
  ...selectionProps
}: SelectionProps & { savedIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const reportsQuery = useLabReports();
  const { rowCount, hasMoreRows, showMoreRows } = useRowLimit(reportsQuery, ROW_COUNTS);
  if (reportsQuery.data?.length === 0) return null;

  return (
    <Section title={t('labResults.title')}>
      <AppText variant="caption" color="textSecondary">
        {t('sharing.labReportsHint', { maxCount: MAX_SHARED_LAB_REPORT_COUNT })}
      </AppText>
      <QueryView query={reportsQuery}>
        {(reports) => (
          <ListGroup>
            {reports
              .filter(({ id }, index) => index < rowCount || savedIds.includes(id))
              .map((report) => (
                <LabReportSwitch key={report.id} report={report} {...selectionProps} />
              ))}
            {hasMoreRows && (
              <Button
                isCompact
                variant="text"
                label={t('sharing.olderLabReports')}
                isLoading={reportsQuery.isFetchingNextPage}
                onPress={showMoreRows}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
