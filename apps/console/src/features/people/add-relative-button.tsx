import { SimpleGrid } from '@mantine/core';
import { relativeDetailsSchema } from '@portal/contract/family';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { profileMessages } from '../../i18n/messages/profiles.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { DateField, SelectField } from '../../ui/forms/choice-fields.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';

const DEFAULT_VALUES = {
  name: '',
  birthDate: '',
  relation: '',
  identityType: 'nationalId',
  identityNumber: '',
};

export function AddRelativeButton({ userId }: { userId: string }): ReactNode {
  const messages = useMessages(profileMessages);
  const labels = useMessages(commonMessages).patient;
  const { name, relation, identityType, identityNumber } = relativeDetailsSchema.shape;

  return (
    <ActionButton
      appearance="row"
      triggerLabel={messages.addRelative}
      messages={messages.consentRecording}
      defaultValues={DEFAULT_VALUES}
      onConfirm={(values) =>
        api.callRoute(routes.recordConsent, {
          params: { userId },
          body: relativeDetailsSchema.parse(values),
        })
      }
    >
      <TextField name="name" label={labels.name} schema={name} />
      <SimpleGrid cols={2} spacing="sm">
        <SelectField
          name="identityType"
          label={messages.identityType}
          options={identityType.options.map((value) => ({
            value,
            label: messages.identityTypes[value],
          }))}
        />
        <TextField
          name="identityNumber"
          label={labels.identityNumber}
          schema={identityNumber}
          invalidText={messages.invalidIdentityNumber}
        />
        <DateField name="birthDate" label={labels.birthDate} />
        <SelectField
          name="relation"
          label={messages.relation}
          options={relation.options.map((value) => ({ value, label: messages.relations[value] }))}
        />
      </SimpleGrid>
    </ActionButton>
  );
}
