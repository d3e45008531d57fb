import { hasErrorCode } from '@portal/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../offline/connection-provider';
import { Notice } from './notice';
import { ErrorState, LoadingState } from './state-views';

export interface ViewableQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Only a 404, which also stands for lost access, hides cached data. */
export function getVisibleData<Data>({ data, error }: ViewableQuery<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

/** What a query without visible data shows. */
export function QueryFallback({ query }: { query: ViewableQuery<unknown> }): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
}

/** Marks cached data after a server error. Offline, the screen's banner does that. */
export function StaleDataNotice({ query }: { query: ViewableQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();

  if (!isOnline || !query.error || getVisibleData(query) === undefined) return null;
  return <Notice tone="neutral" message={t('common.refreshFailed')} />;
}

/** Renders the loading state, the error state, or `children` with the data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: ViewableQuery<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} />;

  return (
    <>
      <StaleDataNotice query={query} />
      {children(data)}
    </>
  );
}
