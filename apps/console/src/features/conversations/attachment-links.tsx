import { Anchor, Group } from '@mantine/core';
import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import type { StaffAttachment } from '@portal/contract/staff-conversations';
import { Paperclip } from 'lucide-react';
import type { ReactNode } from 'react';
import { BASE_URL } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

interface AttachmentLinksProps {
  conversationId: string;
  attachments: StaffAttachment[];
}

export function AttachmentLinks({ conversationId, attachments }: AttachmentLinksProps): ReactNode {
  const { categories } = useMessages(conversationMessages);
  const { formatDate } = useFormatters();

  return attachments.map(({ id: documentId, title, category, date }) => {
    const params = { conversationId, documentId };
    const url = BASE_URL + buildRoutePath(routes.downloadConversationDocument, { params });

    return (
      <Anchor key={documentId} href={url} target="_blank" w="fit-content" className="user-text">
        <Group component="span" gap={6} wrap="nowrap">
          <Paperclip size={16} />
          {`${title || categories[category]} · ${formatDate(date)}`}
        </Group>
      </Anchor>
    );
  });
}
