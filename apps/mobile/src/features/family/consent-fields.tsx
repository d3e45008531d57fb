import { isMinor, type ConsentRequest } from '@portal/contract/family';
import { calendarDateSchema, emailSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Clock } from '../../ports/clock';
import { useDependencies } from '../../ports/portal-dependencies';
import { useProfiles } from '../../session/profile-context';
import { getPhoneDate } from '../../time/phone-time';
import { FieldFrame } from '../../ui/forms/field-frame';
import { TextField } from '../../ui/forms/text-field';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';

export const CONSENT_SCHEMAS = {
  code: z.object({ email: emailSchema }),
  guardian: z.object({ guardianDeclaration: z.literal(true) }),
};

export type ConsentMethod = keyof typeof CONSENT_SCHEMAS;

/** `birthDate` may be partly typed. It then counts as that of an adult. */
export function getConsentMethod(birthDate: string, clock: Clock): ConsentMethod {
  if (!calendarDateSchema.safeParse(birthDate).success) return 'code';

  const today = getPhoneDate(clock);
  return isMinor(birthDate, today) ? 'guardian' : 'code';
}

function GuardianDeclarationField(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { selfProfile } = useProfiles();
  const { field, fieldState } = useController<ConsentRequest>({ name: 'guardianDeclaration' });

  const isAccountHolderMinor = getConsentMethod(selfProfile.birthDate, clock) === 'guardian';
  if (isAccountHolderMinor)
    return <Notice tone="warning" message={t('family.guardianMustBeAdult')} />;

  return (
    <FieldFrame
      label={t('family.guardianTitle')}
      hint={t('family.guardianHint')}
      error={fieldState.error && t('family.guardianError')}
    >
      <ListGroup>
        <SwitchRow
          title={t('family.guardianDeclaration')}
          value={field.value === true}
          onChange={field.onChange}
        />
      </ListGroup>
    </FieldFrame>
  );
}

/** The field of `CONSENT_SCHEMAS[method]`. Render it inside a `FormProvider`. */
export function ConsentField({ method }: { method: ConsentMethod }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ConsentRequest>();
  if (method === 'guardian') return <GuardianDeclarationField />;

  // Autofill would offer the account holder's own address, which the server refuses.
  return (
    <TextField
      control={control}
      name="email"
      label={t('family.email')}
      hint={t('family.emailHint')}
      errorMessage={t('signIn.emailError')}
      keyboardType="email-address"
      returnKeyType="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
