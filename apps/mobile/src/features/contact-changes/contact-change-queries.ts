import type {
  EmailChange,
  EmailCodeLengths,
  PhoneChallenge,
} from '@portal/contract/contact-changes';
import { routes } from '@portal/contract/route-table';
import { replaceResponse } from '../../api/cache-updates';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';

export type EmailChallenge = EmailCodeLengths & { email: string };

export function useRequestEmailChange(
  onRequested: (challenge: EmailChallenge) => void,
): AsyncAction<string> {
  const { api } = useSession();

  return useAsyncAction(async (email: string) =>
    onRequested({
      email,
      ...(await api.callRoute(routes.requestEmailChange, { body: { email } })),
    }),
  );
}

export function useConfirmEmailChange(
  email: string,
  onChanged: () => void,
): CheckedAction<Omit<EmailChange, 'email'>> {
  return useCheckedAction({
    change: { topic: 'account' },
    sendRequest: (api, codes: Omit<EmailChange, 'email'>) =>
      api.callRoute(routes.confirmEmailChange, { body: { ...codes, email } }),
    readRecord: (api) => api.callRoute(routes.getAccount, {}),
    hasChange: (account) => account.email === email,
    buildCacheUpdates: (account) => [replaceResponse(routes.getAccount, {}, account)],
    onSuccess: onChanged,
  });
}

export function useRequestPhoneChange(
  onRequested: (challenge: PhoneChallenge) => void,
): AsyncAction<string> {
  const { api } = useSession();

  return useAsyncAction(async (phone: string) =>
    onRequested(await api.callRoute(routes.requestPhoneChange, { body: { phone } })),
  );
}

export function useConfirmPhoneChange(
  formattedPhone: string,
  onChanged: () => void,
): CheckedAction<string> {
  const phone = formattedPhone.replaceAll(' ', '');

  return useCheckedAction({
    change: { topic: 'account' },
    sendRequest: (api, verificationCode: string) =>
      api.callRoute(routes.confirmPhoneChange, { body: { phone, verificationCode } }),
    readRecord: (api) => api.callRoute(routes.getAccount, {}),
    hasChange: (account) => account.phone === phone,
    buildCacheUpdates: (account) => [replaceResponse(routes.getAccount, {}, account)],
    onSuccess: onChanged,
  });
}
