import { Text } from '@mantine/core';
import type { ManagedProfile } from '@portal/contract/reception';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { accountMessages } from '../../i18n/messages/accounts.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { profileMessages } from '../../i18n/messages/profiles.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DataTable, TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { RecordLink } from '../../ui/record-link.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { ProfileActions } from './profile-actions.tsx';

const CONSENT_TONES: Record<ManagedProfile['consentStatus'], Tone> = {
  pending: 'warning',
  active: 'success',
  revoked: 'neutral',
};

function HospitalRecordCell({
  profile: { linkedPatient, matchingPatients },
}: {
  profile: ManagedProfile;
}): ReactNode {
  const { noMatch } = useMessages(profileMessages);
  const { notLinked } = useMessages(commonMessages).patient;

  if (!linkedPatient)
    return <Text c="dimmed">{matchingPatients.length > 0 ? notLinked : noMatch}</Text>;
  return (
    <RecordLink to={`/patients/${linkedPatient.id}`}>{linkedPatient.patientNumber}</RecordLink>
  );
}

interface ProfileTableProps {
  label: string;
  profiles: ManagedProfile[];
  showsAccount?: boolean;
}

export function ProfileTable({ label, profiles, showsAccount }: ProfileTableProps): ReactNode {
  const messages = useMessages(profileMessages);
  const accountLabel = useMessages(accountMessages).account;
  const common = useMessages(commonMessages);
  const { formatDate } = useFormatters();

  const accountColumn: Column<ManagedProfile> = {
    header: accountLabel,
    renderCell: ({ account: { id, holderName, phone } }) => (
      <TwoLineCell
        title={<RecordLink to={`/accounts/${id}`}>{holderName}</RecordLink>}
        detail={phone}
      />
    ),
  };
  const identityColumn: Column<ManagedProfile> = {
    header: common.patient.identityNumber,
    width: 160,
    renderCell: ({ identityNumber }) => identityNumber,
  };

  return (
    <DataTable
      label={label}
      rows={profiles}
      getRowKey={({ id }) => id}
      columns={[
        {
          header: messages.profile,
          renderCell: ({ name, relation }) => (
            <TwoLineCell title={<b>{name}</b>} detail={messages.relations[relation]} />
          ),
        },
        showsAccount ? accountColumn : identityColumn,
        {
          header: common.patient.birthDate,
          width: 120,
          renderCell: ({ birthDate }) => formatDate(birthDate),
        },
        {
          header: messages.consent,
          width: 110,
          renderCell: ({ relation, consentStatus }) =>
            relation !== 'self' && (
              <StatusBadge tone={CONSENT_TONES[consentStatus]}>
                {messages.consentStatuses[consentStatus]}
              </StatusBadge>
            ),
        },
        {
          header: messages.hospitalRecord,
          width: 160,
          renderCell: (profile) => <HospitalRecordCell profile={profile} />,
        },
        {
          header: common.actions,
          width: 260,
          align: 'right',
          renderCell: (profile) => <ProfileActions profile={profile} />,
        },
      ]}
    />
  );
}
