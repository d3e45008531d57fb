import { Group } from '@mantine/core';
import type { ManagedProfile } from '@portal/contract/reception';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { profileMessages } from '../../i18n/messages/profiles.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';

interface ButtonProps {
  profile: ManagedProfile;
  subject: string;
}

function LinkButtons({ profile, subject }: ButtonProps): ReactNode {
  const messages = useMessages(profileMessages);
  const { consentStatus, linkedPatient, matchingPatients } = profile;
  const params = { profileId: profile.id };

  if (consentStatus !== 'active') return null;
  if (linkedPatient) {
    return (
      <ActionButton
        appearance="row"
        isDestructive
        triggerLabel={messages.unlink}
        messages={messages.unlinking}
        subject={subject}
        onConfirm={() => api.callRoute(routes.unlinkPatient, { params })}
      />
    );
  }

  // There are several when the hospital has duplicate records, or records without an identity number.
  return matchingPatients.map(({ patientNumber, name, identityNumber }) => (
    <ActionButton
      key={patientNumber}
      appearance="row"
      triggerLabel={
        matchingPatients.length > 1 || !identityNumber
          ? `${messages.link}: ${patientNumber}`
          : messages.link
      }
      messages={
        identityNumber
          ? messages.linking
          : { ...messages.linking, description: messages.birthDateMatchWarning }
      }
      subject={`${subject}\n${messages.hospitalRecord}: ${name} · ${patientNumber}`}
      onConfirm={() => api.callRoute(routes.linkPatient, { params, body: { patientNumber } })}
    />
  ));
}

function ConsentButton({ profile, subject }: ButtonProps): ReactNode {
  const messages = useMessages(profileMessages);
  const { relation, name, birthDate, identityType, identityNumber } = profile;

  if (relation === 'self') return null;
  if (profile.consentStatus === 'active') {
    return (
      <ActionButton
        appearance="row"
        isDestructive
        messages={messages.revocation}
        subject={subject}
        onConfirm={() =>
          api.callRoute(routes.revokeConsentAsBackOffice, { params: { profileId: profile.id } })
        }
      />
    );
  }

  return (
    <ActionButton
      appearance="row"
      messages={messages.consentRecording}
      subject={subject}
      onConfirm={() =>
        api.callRoute(routes.recordConsent, {
          params: { userId: profile.account.id },
          body: { relation, name, birthDate, identityType, identityNumber },
        })
      }
    />
  );
}

export function ProfileActions({ profile }: { profile: ManagedProfile }): ReactNode {
  const messages = useMessages(profileMessages);
  const { name, relation, consentStatus, account } = profile;
  const subject =
    relation === 'self' ? name : messages.describeSubject(name, account.holderName ?? '');

  return (
    <Group gap={6} justify="flex-end">
      <LinkButtons profile={profile} subject={subject} />
      {/* The key keeps an open dialog from turning into the opposite action. */}
      <ConsentButton key={consentStatus} profile={profile} subject={subject} />
    </Group>
  );
}
