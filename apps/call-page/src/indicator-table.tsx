import { INDICATOR_UNITS, type IndicatorType } from '@portal/contract/indicator-rules';
import { convertToUnit } from '@portal/contract/indicator-units';
import type { SharedStatistics, SharedIndicator } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { formatDateTime, formatNumber } from './formatters.ts';
import { sharingMessages } from './sharing-messages.ts';

interface StatisticsRowProps {
  label: string;
  indicator: SharedIndicator;
  statistics: SharedStatistics;
}

function formatValue(type: IndicatorType, value: number): string {
  return formatNumber(convertToUnit(type, value, INDICATOR_UNITS[type]));
}

function StatisticsRow({ label, indicator, statistics }: StatisticsRowProps): ReactNode {
  // An infant's weight is recorded to 10 grams.
  const fractionDigits = indicator.type === 'weight' ? 2 : 1;

  return (
    <tr>
      <th scope="row">{label}</th>
      <td>{formatNumber(indicator.count)}</td>
      <td>{formatNumber(statistics.mean, fractionDigits)}</td>
      <td>{formatValue(indicator.type, statistics.min)}</td>
      <td>{formatValue(indicator.type, statistics.max)}</td>
    </tr>
  );
}

function describeLatestReading({ type, latest }: SharedIndicator): string {
  if (!latest) return sharingMessages.noReadings;

  const values = latest.diastolic === null ? [latest.value] : [latest.value, latest.diastolic];
  const reading = values.map((value) => formatValue(type, value)).join('/');
  return `${sharingMessages.latest}: ${reading} ${sharingMessages.units[type]}, ${formatDateTime(latest.measuredAt)}`;
}

export function IndicatorTable({ indicator }: { indicator: SharedIndicator }): ReactNode {
  const { type, value, diastolic } = indicator;
  const name = sharingMessages.indicatorTypes[type];
  const valueLabel = diastolic ? sharingMessages.systolic : sharingMessages.units[type];

  return (
    <div className="shared-item">
      <h3>{name}</h3>
      <p className="secondary">{describeLatestReading(indicator)}</p>
      {value && (
        <table aria-label={name}>
          <thead>
            <tr>
              <td />
              {sharingMessages.columns.map((column) => (
                <th key={column} scope="col">
                  {column}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            <StatisticsRow label={valueLabel} indicator={indicator} statistics={value} />
            {diastolic && (
              <StatisticsRow
                label={sharingMessages.diastolic}
                indicator={indicator}
                statistics={diastolic}
              />
            )}
          </tbody>
        </table>
      )}
    </div>
  );
}
