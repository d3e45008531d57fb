import type { PatientSummary } from '@portal/contract/reception';
import { routes } from '@portal/contract/route-table';
import { Smartphone, UserRoundSearch } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { patientMessages } from '../../i18n/messages/patients.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { Column } from '../../ui/data-table.tsx';
import { DetailList } from '../../ui/detail-list.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PageHeading, RecordPage } from '../../ui/page.tsx';
import { Panel } from '../../ui/panel.tsx';
import { RecordLink } from '../../ui/record-link.tsx';
import { ProfileTable } from './profile-table.tsx';
import { SearchPage } from './search-page.tsx';

export function PatientSearchPage(): ReactNode {
  const messages = useMessages(patientMessages);
  const labels = useMessages(commonMessages).patient;
  const { formatDate } = useFormatters();

  const columns: Column<PatientSummary>[] = [
    {
      header: labels.name,
      renderCell: ({ id, name }) => (
        <RecordLink to={`/patients/${id}`} coversRow>
          {name}
        </RecordLink>
      ),
    },
    { header: labels.birthDate, width: 140, renderCell: ({ birthDate }) => formatDate(birthDate) },
    { header: labels.number, width: 170, renderCell: ({ patientNumber }) => patientNumber },
    {
      header: labels.identityNumber,
      width: 170,
      renderCell: ({ identityNumber }) => identityNumber,
    },
    { header: labels.email, renderCell: ({ email }) => email },
  ];

  return (
    <SearchPage
      route={routes.searchPatients}
      columns={columns}
      Icon={UserRoundSearch}
      messages={messages}
    />
  );
}

export function PatientPage(): ReactNode {
  const messages = useMessages(patientMessages);
  const labels = useMessages(commonMessages).patient;
  const { formatDate } = useFormatters();
  const { patientId = '' } = useParams();
  const query = useRouteQuery(routes.getPatientAsBackOffice, { params: { patientId } });

  return (
    <RecordPage tabTitle={labels.label} listPath="/patients" query={query}>
      {({ name, patientNumber, birthDate, identityNumber, email, profiles }) => (
        <>
          <PageHeading title={name} />
          <Panel title={messages.record}>
            <DetailList
              items={[
                { label: labels.number, value: patientNumber },
                { label: labels.birthDate, value: formatDate(birthDate) },
                { label: labels.identityNumber, value: identityNumber },
                { label: labels.email, value: email },
              ]}
            />
          </Panel>
          <Panel title={messages.profiles}>
            {profiles.length > 0 ? (
              <ProfileTable label={messages.profiles} profiles={profiles} showsAccount />
            ) : (
              <EmptyState
                Icon={Smartphone}
                {...(identityNumber ? messages.noProfiles : messages.noIdentityNumber)}
              />
            )}
          </Panel>
        </>
      )}
    </RecordPage>
  );
}
