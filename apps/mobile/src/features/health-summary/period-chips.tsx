import { summaryPeriodSchema, type SummaryPeriod } from '@portal/contract/health-summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/choices';

interface PeriodChipsProps {
  value: SummaryPeriod;
  onChange: (period: SummaryPeriod) => void;
}

export function PeriodChips(props: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = summaryPeriodSchema.options.map((value) => ({
    value,
    label: t(`healthSummary.periods.${value}`),
  }));

  return <ChipGroup options={options} {...props} />;
}
