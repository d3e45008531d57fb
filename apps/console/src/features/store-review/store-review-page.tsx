import { Code, Stack, Text } from '@mantine/core';
import { routes } from '@portal/contract/route-table';
import type { ReviewerCode } from '@portal/contract/store-review';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { storeReviewMessages } from '../../i18n/messages/store-review.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page } from '../../ui/page.tsx';
import { Panel } from '../../ui/panel.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

const MAX_TEXT_WIDTH = 760;

/** One click selects all of it. */
function CopyableText({ children }: { children: string }): ReactNode {
  return (
    <Code fz="lg" p="sm" w="fit-content" style={{ userSelect: 'all' }}>
      {children}
    </Code>
  );
}

function CodePanel({ expiresAt }: { expiresAt: string | null }): ReactNode {
  const messages = useMessages(storeReviewMessages);
  const { formatDateTime } = useFormatters();
  const [issuedCode, setIssuedCode] = useState<ReviewerCode>();

  const actions = (
    <>
      {expiresAt && (
        <ActionButton
          appearance="secondary"
          isDestructive
          messages={messages.withdrawal}
          onConfirm={() => api.callRoute(routes.withdrawReviewerCode, {})}
        />
      )}
      <ActionButton
        appearance="primary"
        messages={messages.issuance}
        onConfirm={async () =>
          setIssuedCode(await api.callRoute(routes.issueReviewerCode, { body: {} }))
        }
      />
    </>
  );

  return (
    <Panel title={messages.codeTitle} actions={actions}>
      <Stack p="md" gap="sm" maw={MAX_TEXT_WIDTH}>
        <StatusBadge tone={expiresAt ? 'success' : 'neutral'}>
          {expiresAt ? messages.validUntil(formatDateTime(expiresAt)) : messages.noCode}
        </StatusBadge>
        <Text>{messages.introduction}</Text>
        {/* Another expiry means that the code has been withdrawn or replaced. */}
        {issuedCode?.expiresAt === expiresAt && (
          <>
            <CopyableText>{issuedCode.reviewerCode}</CopyableText>
            <Notice tone="warning">{messages.shownOnce}</Notice>
          </>
        )}
      </Stack>
    </Panel>
  );
}

export function StoreReviewPage(): ReactNode {
  const messages = useMessages(storeReviewMessages);
  const status = useRouteQuery(routes.getReviewerCodeStatus, {});

  return (
    <Page title={messages.title}>
      <QueryView query={status}>
        {({ expiresAt, deletionPageUrl }) => (
          <Stack gap="sm">
            <CodePanel expiresAt={expiresAt} />
            <Panel title={messages.deletionTitle}>
              <Stack p="md" gap="sm" maw={MAX_TEXT_WIDTH}>
                <Text>{messages.deletionIntroduction}</Text>
                <CopyableText>{deletionPageUrl}</CopyableText>
              </Stack>
            </Panel>
          </Stack>
        )}
      </QueryView>
    </Page>
  );
}
