import { Group, Text } from '@mantine/core';
import type { AppointmentClash } from '@portal/contract/appointment-imports';
import type { DryRunReport, RowChange } from '@portal/contract/dry-run';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { importMessages } from '../../i18n/messages/imports.ts';
import { rowErrorMessages } from '../../i18n/messages/row-errors.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DataTable, TwoLineCell } from '../../ui/data-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const COUNTED_OUTCOMES = ['created', 'changed', 'removed', 'unchanged', 'refused'] as const;
const OUTCOME_TONES: Record<RowChange['outcome'], Tone> = {
  created: 'success',
  changed: 'info',
  removed: 'danger',
};
const ROW_NUMBER_WIDTH = 90;

interface ReportProps {
  report: DryRunReport;
}

function ErrorPanel({ report }: ReportProps): ReactNode {
  const messages = useMessages(importMessages);
  const textByKind = useMessages(rowErrorMessages);

  return (
    <Panel title={messages.errors}>
      <DataTable
        label={messages.errors}
        rows={report.errors}
        getRowKey={(_error, index) => index}
        columns={[
          { header: messages.row, width: ROW_NUMBER_WIDTH, renderCell: ({ row }) => row },
          { header: messages.column, width: 200, renderCell: ({ field }) => <b>{field}</b> },
          {
            header: messages.cause,
            renderCell: ({ kind, message }) => (
              <TwoLineCell title={textByKind[kind]} detail={<span lang="en">{message}</span>} />
            ),
          },
        ]}
      />
    </Panel>
  );
}

function ClashPanel({ clashes }: { clashes: AppointmentClash[] }): ReactNode {
  const messages = useMessages(importMessages);

  return (
    <Panel title={messages.clashes}>
      <DataTable
        label={messages.clashes}
        rows={clashes}
        getRowKey={(_clash, index) => index}
        columns={[
          { header: messages.row, width: ROW_NUMBER_WIDTH, renderCell: ({ row }) => row },
          { header: messages.record, width: 200, renderCell: ({ code }) => code },
          { header: messages.cause, renderCell: ({ cause }) => messages.clashCauses[cause] },
        ]}
      />
    </Panel>
  );
}

function ChangePanel({ report: { changes, rowCounts } }: ReportProps): ReactNode {
  const messages = useMessages(importMessages);
  const isTruncated = changes.length < rowCounts.created + rowCounts.changed + rowCounts.removed;

  return (
    <Panel
      title={messages.changes}
      actions={isTruncated && <Text c="dimmed">{messages.truncated}</Text>}
    >
      <DataTable
        label={messages.changes}
        rows={changes}
        getRowKey={({ row }) => row}
        columns={[
          { header: messages.row, width: ROW_NUMBER_WIDTH, renderCell: ({ row }) => row },
          { header: messages.record, renderCell: ({ key }) => key },
          {
            header: messages.outcome,
            width: 130,
            renderCell: ({ outcome }) => (
              <StatusBadge tone={OUTCOME_TONES[outcome]}>{messages.outcomes[outcome]}</StatusBadge>
            ),
          },
          { header: messages.changedFields, renderCell: ({ fields }) => fields.join(', ') },
        ]}
      />
    </Panel>
  );
}

export function ImportReport({
  report,
  clashes,
}: ReportProps & { clashes?: AppointmentClash[] }): ReactNode {
  const { outcomes } = useMessages(importMessages);
  const { formatNumber } = useFormatters();
  const { rowCounts, errors, changes } = report;

  return (
    <>
      <Group gap="sm">
        {COUNTED_OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={outcomes[outcome]}
            value={formatNumber(rowCounts[outcome])}
          />
        ))}
        {rowCounts.unchecked > 0 && (
          <StatTile label={outcomes.unchecked} value={formatNumber(rowCounts.unchecked)} />
        )}
      </Group>
      {errors.length > 0 && <ErrorPanel report={report} />}
      {clashes && <ClashPanel clashes={clashes} />}
      {changes.length > 0 && <ChangePanel report={report} />}
    </>
  );
}
