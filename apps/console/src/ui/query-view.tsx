import { Box, Center, Loader } from '@mantine/core';
import { hasErrorCode, isRetryableError } from '@portal/contract/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import type { ErrorMessages } from '../i18n/messages/errors.ts';
import { ErrorNotice, Notice } from './notice.tsx';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  errorOverrides?: ErrorMessages;
  children: (data: Data) => ReactNode;
}

/** A failed refresh keeps `children` mounted, and with them any text that is being typed. */
export function QueryView<Data>({
  query,
  errorOverrides,
  children,
}: QueryViewProps<Data>): ReactNode {
  const messages = useMessages(commonMessages);
  const { data, error, isPlaceholderData } = query;
  const refetch = (): void => void query.refetch();

  if (error && (data === undefined || hasErrorCode(error, 'not_found'))) {
    return (
      <Box p="sm">
        <ErrorNotice error={error} overrides={errorOverrides} onRetry={refetch} />
      </Box>
    );
  }
  if (data === undefined) {
    return (
      <Center role="status" aria-label={messages.loading} h={200}>
        <Loader />
      </Center>
    );
  }

  return (
    <>
      {isRetryableError(error) && (
        <Box p="sm">
          <Notice tone="warning" onRetry={refetch}>
            {messages.refreshFailed}
          </Notice>
        </Box>
      )}
      <div className="query-content" inert={isPlaceholderData}>
        {children(data)}
      </div>
    </>
  );
}
