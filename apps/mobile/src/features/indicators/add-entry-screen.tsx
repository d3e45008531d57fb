import { indicatorTypeSchema, type MeasuredType } from '@portal/contract/indicator-rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { EntryFormScreen } from './entry-form-screen';
import { useAddEntry } from './indicator-queries';
import { useEntryForm } from './use-entry-form';

function AddEntryForm({ type }: { type: MeasuredType }): ReactNode {
  const { cryptography } = useDependencies();
  const [entryId] = useState(() => cryptography.createUuid());
  const { form, closeForm } = useEntryForm(type);
  const addition = useAddEntry(entryId, closeForm);

  return <EntryFormScreen type={type} form={form} saveAction={addition} />;
}

export function AddEntryScreen(): ReactNode {
  const profile = useSelectedProfile();
  const type = indicatorTypeSchema.safeParse(useLocalSearchParams().type).data;
  if (!type || type === 'bmi') return <Redirect href="/indicators" />;

  // A link can select another profile. The key keeps a typed value from being saved to that one.
  return <AddEntryForm key={`${profile.id}/${type}`} type={type} />;
}
