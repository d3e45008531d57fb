import { emailSchema } from '@portal/contract/fields';
import type { AccountSummary } from '@portal/contract/reception';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { accountMessages } from '../../i18n/messages/accounts.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';

export function AccountActions({ account }: { account: AccountSummary }): ReactNode {
  const messages = useMessages(accountMessages);
  const navigate = useNavigate();

  const { id: userId, holderName, phone, email } = account;
  const subject = `${holderName ?? messages.unnamed} · ${phone ?? email}`;

  const deleteAccount = async (): Promise<void> => {
    await api.callRoute(routes.deleteAccountAsBackOffice, { params: { userId } });
    await navigate('/accounts', { replace: true });
  };

  return (
    <>
      {phone && (
        <>
          <ActionButton
            appearance="secondary"
            messages={messages.emailChange}
            subject={subject}
            defaultValues={{ email: '' }}
            onConfirm={(values) =>
              api.callRoute(routes.changeAccountEmail, { body: { phone, ...values } })
            }
          >
            <TextField
              name="email"
              label={messages.newEmail}
              schema={emailSchema}
              invalidText={messages.invalidEmail}
              inputMode="email"
            />
          </ActionButton>
          <ActionButton
            appearance="secondary"
            isDestructive
            messages={messages.phoneRelease}
            subject={subject}
            onConfirm={() => api.callRoute(routes.releasePhoneNumber, { body: { phone } })}
          />
        </>
      )}
      <ActionButton
        appearance="secondary"
        isDestructive
        messages={messages.deletion}
        subject={subject}
        onConfirm={deleteAccount}
      />
    </>
  );
}
