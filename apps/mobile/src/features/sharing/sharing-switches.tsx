import type { PatientDocument } from '@portal/contract/documents';
import { indicatorTypeSchema, type IndicatorType } from '@portal/contract/indicator-rules';
import type { IndicatorEntry } from '@portal/contract/indicators';
import type { LabReportSummary } from '@portal/contract/lab-results';
import {
  MAX_SHARED_DOCUMENT_COUNT,
  MAX_SHARED_LAB_REPORT_COUNT,
  type SharingSelection,
} from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { DocumentSwitchRow } from '../documents/document-switch-row';
import { INDICATOR_ICONS } from '../indicators/indicator-icons';
import { useReadingFormat } from '../indicators/use-reading-format';

export interface SelectionProps {
  selection: SharingSelection;
  onChange: (selection: SharingSelection) => void;
}

interface IndicatorSwitchesProps extends SelectionProps {
  latestEntries: IndicatorEntry[];
  savedTypes: IndicatorType[];
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}

export function IndicatorSwitches({
  latestEntries,
  savedTypes,
  selection,
  onChange,
}: IndicatorSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const { formatReading } = useReadingFormat();
  const { formatAge } = useRelativeTime();
  const { indicatorTypes } = selection;

  // A saved type without entries needs its switch too, or the next entry would be shared unnoticed.
  const entriesByType = new Map(latestEntries.map((entry) => [entry.type, entry]));
  const listedTypes = indicatorTypeSchema.options.filter(
    (type) => entriesByType.has(type) || savedTypes.includes(type),
  );
  if (listedTypes.length === 0) return <AppText>{t('sharing.noIndicators')}</AppText>;

  function describeLatestEntry(type: IndicatorType): string {
    const entry = entriesByType.get(type);
    if (!entry) return t('indicators.noEntries');

    return `${formatReading(entry)} · ${formatAge(entry.measuredAt)}`;
  }

  return (
    <ListGroup>
      {listedTypes.map((type) => (
        <SwitchRow
          key={type}
          icon={INDICATOR_ICONS[type]}
          title={t(`indicators.types.${type}`)}
          subtitle={describeLatestEntry(type)}
          value={indicatorTypes.includes(type)}
          onChange={() =>
            onChange({ ...selection, indicatorTypes: toggleItem(indicatorTypes, type) })
          }
        />
      ))}
    </ListGroup>
  );
}

export function LabReportSwitch({
  report,
  selection,
  onChange,
}: SelectionProps & { report: LabReportSummary }): ReactNode {
  const { formatRelativeDate } = useRelativeTime();
  const { labReportIds } = selection;
  const isSelected = labReportIds.includes(report.id);

  return (
    <SwitchRow
      {...RECORD_APPEARANCE.labReport}
      title={report.name}
      subtitle={formatRelativeDate(report.effectiveAt)}
      value={isSelected}
      isDisabled={!isSelected && labReportIds.length >= MAX_SHARED_LAB_REPORT_COUNT}
      onChange={() => onChange({ ...selection, labReportIds: toggleItem(labReportIds, report.id) })}
    />
  );
}

export function DocumentSwitch({
  document,
  selection,
  onChange,
}: SelectionProps & { document: PatientDocument }): ReactNode {
  const { documentIds } = selection;
  const isSelected = documentIds.includes(document.id);

  return (
    <DocumentSwitchRow
      document={document}
      value={isSelected}
      isDisabled={!isSelected && documentIds.length >= MAX_SHARED_DOCUMENT_COUNT}
      onChange={() => onChange({ ...selection, documentIds: toggleItem(documentIds, document.id) })}
    />
  );
}
