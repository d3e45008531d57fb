import type { DeletionCodeForm, DeletionContactForm } from '@portal/contract/account-deletion';
import { hasErrorCode } from '@portal/contract/errors';
import { emailSchema, type Language } from '@portal/contract/fields';
import { routes } from '@portal/contract/route-table';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { completeChallenge } from '../sign-in/complete-challenge.ts';
import { createChallenge } from '../sign-in/create-challenge.ts';
import { deletionCodeMailJob } from './account-deletion-jobs.ts';
import type { FormError } from './deletion-page-messages.ts';
import { renderCodePage, renderContactPage, renderDeletedPage } from './deletion-pages.ts';
import { closeAccountAndConfirm } from './request-account-deletion.ts';

const DELETION_CHALLENGE = { purpose: 'accountDeletion', mailJob: deletionCodeMailJob } as const;

/** Returns the next page. */
export async function submitContactForm(
  dependencies: ServerDependencies,
  language: Language,
  form: DeletionContactForm,
): Promise<string> {
  const { configuration } = dependencies;
  const renderError = (formError: FormError): string =>
    renderContactPage(configuration, language, form, formError);

  const email = emailSchema.optional().safeParse(form.email);
  if (!email.success) return renderError('invalidEmail');

  try {
    const request = { phone: form.phone, accountEmail: email.data, language };
    const { challengeId } = await createChallenge(dependencies, DELETION_CHALLENGE, request);
    return renderCodePage(language, challengeId);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_phone')) return renderError('invalidPhone');
    if (!hasErrorCode(error, 'too_many_codes')) throw error;
    if (email.data) return renderError('tooManyCodes');

    // Anyone can use up the number's quota. A request with the address has its own.
    return renderContactPage(configuration, language, { ...form, email: '' });
  }
}

/** Returns the next page. */
export async function submitCodeForm(
  dependencies: ServerDependencies,
  language: Language,
  form: DeletionCodeForm,
): Promise<string> {
  const renderError = (formError: FormError): string =>
    renderCodePage(language, form.challengeId, formError);

  const attempt = routes.createSession.body.safeParse(form).data;
  if (!attempt) return renderError('invalidCode');

  try {
    await completeChallenge(
      dependencies,
      { ...attempt, purpose: DELETION_CHALLENGE.purpose },
      (transaction, { id: userId }) =>
        closeAccountAndConfirm(dependencies, transaction, { kind: 'account', userId }, userId),
    );
    return renderDeletedPage(language);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_code')) return renderError('invalidCode');
    if (hasErrorCode(error, 'too_many_attempts')) return renderError('tooManyAttempts');
    throw error;
  }
}
