import { DEFAULT_SUMMARY_PERIOD, type SummaryPeriod } from '@portal/contract/health-summary';
import FileHeart from 'lucide-react-native/icons/file-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { SummaryPeriodChips } from './summary-period-chips';
import type { SelectionProps } from './sharing-switches';

export function HealthSummarySection({ selection, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { summaryPeriod } = selection;

  function setPeriod(period: SummaryPeriod | null): void {
    onChange({ ...selection, summaryPeriod: period });
  }

  return (
    <Column gap="sm">
      <ListGroup>
        <SwitchRow
          icon={FileHeart}
          title={t('healthSummary.title')}
          subtitle={t('healthSummary.contents')}
          value={summaryPeriod !== null}
          onChange={(isShared) => setPeriod(isShared ? DEFAULT_SUMMARY_PERIOD : null)}
        />
      </ListGroup>
      {summaryPeriod && (
        <>
          <SummaryPeriodChips value={summaryPeriod} onChange={setPeriod} />
          <Button
            variant="text"
            label={t('healthSummary.view')}
            onPress={() => openScreen(`/view-summary?period=${summaryPeriod}`)}
          />
        </>
      )}
    </Column>
  );
}
