import { summaryPeriodSchema, type SummaryPeriod } from '@portal/contract/health-summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/choices';

interface SummaryPeriodChipsProps {
  value: SummaryPeriod;
  onChange: (period: SummaryPeriod) => void;
}

export function SummaryPeriodChips(props: SummaryPeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = summaryPeriodSchema.options.map((value) => ({
    value,
    label: t(`healthSummary.periods.${value}`),
  }));

  return <ChipGroup options={options} {...props} />;
}
