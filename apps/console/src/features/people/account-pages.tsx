import { Text } from '@mantine/core';
import type { AccountSummary } from '@portal/contract/reception';
import { routes } from '@portal/contract/route-table';
import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { accountMessages } from '../../i18n/messages/accounts.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { Column } from '../../ui/data-table.tsx';
import { DetailList } from '../../ui/detail-list.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PageHeading, RecordPage } from '../../ui/page.tsx';
import { Panel } from '../../ui/panel.tsx';
import { RecordLink } from '../../ui/record-link.tsx';
import { AccountActions } from './account-actions.tsx';
import { AddRelativeButton } from './add-relative-button.tsx';
import { ProfileTable } from './profile-table.tsx';
import { SearchPage } from './search-page.tsx';

export function AccountSearchPage(): ReactNode {
  const messages = useMessages(accountMessages);
  const labels = useMessages(commonMessages).patient;

  const columns: Column<AccountSummary>[] = [
    {
      header: messages.holder,
      renderCell: ({ id, holderName }) => (
        <RecordLink to={`/accounts/${id}`} coversRow>
          {holderName ?? messages.unnamed}
        </RecordLink>
      ),
    },
    { header: labels.phone, width: 160, renderCell: ({ phone }) => phone ?? messages.released },
    { header: labels.email, renderCell: ({ email }) => email },
    {
      header: messages.relatives,
      renderCell: ({ relativeNames }) => <Text truncate>{relativeNames.join(', ')}</Text>,
    },
  ];

  return (
    <SearchPage
      route={routes.searchAccounts}
      columns={columns}
      Icon={Smartphone}
      messages={messages}
    />
  );
}

export function AccountPage(): ReactNode {
  const messages = useMessages(accountMessages);
  const labels = useMessages(commonMessages).patient;
  const { formatDate } = useFormatters();
  const { userId = '' } = useParams();
  const query = useRouteQuery(routes.getAccountAsBackOffice, { params: { userId } });

  return (
    <RecordPage tabTitle={messages.account} listPath="/accounts" query={query}>
      {({ profiles, ...account }) => (
        <>
          <PageHeading
            title={account.holderName ?? messages.unnamed}
            actions={<AccountActions account={account} />}
          />
          <Panel title={messages.signInDetails}>
            <DetailList
              items={[
                { label: labels.phone, value: account.phone ?? messages.released },
                { label: labels.email, value: account.email },
                { label: messages.registered, value: formatDate(account.createdAt) },
              ]}
            />
          </Panel>
          {profiles.length > 0 ? (
            <Panel title={messages.profiles} actions={<AddRelativeButton userId={userId} />}>
              <ProfileTable label={messages.profiles} profiles={profiles} />
            </Panel>
          ) : (
            <Panel title={messages.profiles}>
              <EmptyState Icon={Smartphone} {...messages.noProfiles} />
            </Panel>
          )}
        </>
      )}
    </RecordPage>
  );
}
