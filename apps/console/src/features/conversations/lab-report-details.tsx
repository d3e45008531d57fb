import { Stack, Text } from '@mantine/core';
import {
  CLINICIAN_LAB_TEXT,
  formatLabLimits,
  formatLabResult,
} from '@portal/contract/clinician-lab-text';
import { isCriticalFlag, type LabStatus } from '@portal/contract/lab-results';
import type { SharedLabValue } from '@portal/contract/sharing';
import type { SentRecord } from '@portal/contract/staff-conversations';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Notice } from '../../ui/notice.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { AttachmentLinks } from './attachment-links.tsx';

interface LabReportDetailsProps {
  conversationId: string;
  report: Extract<SentRecord, { kind: 'labReport' }>;
}

function useColumns(reportStatus: LabStatus): Column<SharedLabValue>[] {
  const { labColumns, labFlags, labStatuses, noResult } = useMessages(CLINICIAN_LAB_TEXT);

  return [
    {
      header: labColumns.test,
      renderCell: ({ name, note }) => (
        <>
          <Text className="user-text">{name}</Text>
          <Text c="dimmed" className="user-text">
            {note}
          </Text>
        </>
      ),
    },
    {
      header: labColumns.result,
      renderCell: (labValue) => {
        const { flag, status } = labValue;

        return (
          <>
            <Text className="user-text">{formatLabResult(labValue) ?? noResult}</Text>
            {flag && flag !== 'normal' && (
              <StatusBadge tone={isCriticalFlag(flag) ? 'danger' : 'warning'}>
                {labFlags[flag]}
              </StatusBadge>
            )}
            {status !== reportStatus && <Text c="dimmed">{labStatuses[status]}</Text>}
          </>
        );
      },
    },
    {
      header: labColumns.range,
      renderCell: (labValue) => (
        <Text className="user-text">
          {[formatLabLimits(labValue), labValue.rangeText].filter(Boolean).join('\n')}
        </Text>
      ),
    },
  ];
}

export function LabReportDetails({ conversationId, report }: LabReportDetailsProps): ReactNode {
  const { labStatuses, incompleteReport } = useMessages(CLINICIAN_LAB_TEXT);
  const { formatDate } = useFormatters();
  const { name, status, effectiveAt, values, conclusion, narrative, attachments } = report;
  const columns = useColumns(status);

  return (
    <>
      <Stack gap={4} px="md" py="sm">
        <Text fw={600} className="user-text">
          {name}
        </Text>
        <Text c="dimmed">{`${formatDate(effectiveAt)} · ${labStatuses[status]}`}</Text>
        {report.isIncomplete && <Notice tone="warning">{incompleteReport}</Notice>}
        {conclusion && <Text className="user-text">{conclusion}</Text>}
        {narrative && <Text className="user-text">{narrative}</Text>}
        <AttachmentLinks conversationId={conversationId} attachments={attachments} />
      </Stack>
      {values.length > 0 && (
        <DataTable label={name} columns={columns} rows={values} getRowKey={({ id }) => id} />
      )}
    </>
  );
}
