import { Box, Text } from '@mantine/core';
import { formatDoctorName } from '@portal/contract/directory';
import type { StaffConversation } from '@portal/contract/staff-conversations';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DetailList } from '../../ui/detail-list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { LabReportDetails } from './lab-report-details.tsx';

export function SubjectDetails({ conversation }: { conversation: StaffConversation }): ReactNode {
  const { visit, medication, subjectUnavailable } = useMessages(conversationMessages);
  const { formatDateTime } = useFormatters();
  const { subject } = conversation;

  switch (subject?.kind) {
    case undefined:
      return (
        <Text c="dimmed" px="md" py="sm">
          {subjectUnavailable}
        </Text>
      );
    case 'labReport':
      return <LabReportDetails conversationId={conversation.id} report={subject} />;
    case 'visit':
      return (
        <DetailList
          items={[
            { label: visit.date, value: formatDateTime(subject.visitedAt) },
            { label: visit.doctor, value: formatDoctorName(subject.doctor) },
            { label: visit.summary, value: subject.summary },
          ]}
        />
      );
    case 'medication':
      return (
        <>
          <DetailList
            items={[
              { label: medication.name, value: subject.name },
              { label: medication.dosage, value: subject.dosage },
              { label: medication.source, value: medication.sources[subject.source] },
            ]}
          />
          {!subject.isCurrent && (
            <Box px="md" pb="sm">
              <Notice tone="warning">{medication.notCurrent}</Notice>
            </Box>
          )}
        </>
      );
  }
}
