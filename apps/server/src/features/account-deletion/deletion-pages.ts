import type { DeletionContactForm } from '@portal/contract/account-deletion';
import { buildRoutePath } from '@portal/contract/api-client';
import type { Language } from '@portal/contract/fields';
import type { RouteDefinition } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import { getOtherLanguage, LANGUAGE_NAMES } from '@portal/contract/language-names';
import type { Configuration } from '../../configuration.ts';
import { escapeHtml, renderDocument, renderPage } from '../../http/message-page.ts';
import { appendHelpPhone } from '../../text/help-phone.ts';
import { DELETION_PAGE_TEXT, type FormError } from './deletion-page-messages.ts';

const INPUT_ATTRIBUTES = {
  phone: 'type="tel" autocomplete="tel" maxlength="40"',
  email: 'type="email" autocomplete="email" maxlength="254"',
  verificationCode: 'inputmode="numeric" autocomplete="one-time-code" maxlength="40"',
};

interface Field {
  name: keyof typeof INPUT_ATTRIBUTES;
  label: string;
  hint: string;
  value?: string;
  error?: string;
}

function buildPath(route: RouteDefinition, language: Language): string {
  return buildRoutePath(route, { query: { language } });
}

function renderField({ name, label, hint, value = '', error }: Field): string {
  // The focus scrolls a small screen to the error.
  const errorAttributes = error ? 'aria-invalid="true" autofocus' : '';

  return `<label for="${name}">${escapeHtml(label)}</label>
    <div id="${name}-description">
      <p class="hint">${escapeHtml(hint)}</p>
      ${error ? `<p class="error" role="alert">${escapeHtml(error)}</p>` : ''}
    </div>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required
      aria-describedby="${name}-description" ${INPUT_ATTRIBUTES[name]} ${errorAttributes}>`;
}

function renderRestartLink(language: Language): string {
  const { startAgain } = DELETION_PAGE_TEXT[language];
  return `<a href="${buildPath(routes.getDeletionPage, language)}">${escapeHtml(startAgain)}</a>`;
}

/** The form has an email field when `email` is defined. */
export function renderContactPage(
  { ORGANIZATION_NAME }: Configuration,
  language: Language,
  { phone, email }: DeletionContactForm,
  formError?: FormError,
): string {
  const text = DELETION_PAGE_TEXT[language];
  const otherLanguage = getOtherLanguage(language);
  const error = formError && text.errors[formError];
  const isPhoneError = formError === 'invalidPhone';

  const phoneField = renderField({
    name: 'phone',
    label: text.phone,
    hint: text.phoneHint,
    value: phone,
    error: isPhoneError ? error : undefined,
  });
  const emailField = renderField({
    name: 'email',
    label: text.email,
    hint: text.emailHint,
    value: email,
    error: isPhoneError ? undefined : error,
  });

  return renderDocument(
    language,
    text.title,
    `<header>
      <strong>${escapeHtml(ORGANIZATION_NAME ?? '')}</strong>
      <a lang="${otherLanguage}" href="${buildPath(routes.getDeletionPage, otherLanguage)}">${LANGUAGE_NAMES[otherLanguage]}</a>
    </header>
    <h1>${escapeHtml(text.title)}</h1>
    <p>${escapeHtml(text.introduction)}</p>
    <ul>${text.consequences.map((consequence) => `<li>${escapeHtml(consequence)}</li>`).join('')}</ul>
    <form id="form" method="post" action="${buildPath(routes.requestDeletionCode, language)}#form">
      ${phoneField}
      ${email === undefined ? '' : emailField}
      <button class="neutral">${escapeHtml(text.sendCode)}</button>
    </form>`,
  );
}

export function renderCodePage(
  language: Language,
  challengeId: string,
  formError?: FormError,
): string {
  const text = DELETION_PAGE_TEXT[language];
  const error = formError && text.errors[formError];

  return renderDocument(
    language,
    text.codeTitle,
    `<h1>${escapeHtml(text.codeTitle)}</h1>
    <p>${escapeHtml(text.codeIntroduction)}</p>
    <form method="post" action="${buildPath(routes.confirmDeletionCode, language)}">
      <input type="hidden" name="challengeId" value="${escapeHtml(challengeId)}">
      ${renderField({ name: 'verificationCode', label: text.code, hint: text.codeHint, error })}
      <button>${escapeHtml(text.deleteAccount)}</button>
    </form>
    ${renderRestartLink(language)}`,
  );
}

export function renderDeletedPage(language: Language): string {
  const { deletedTitle, deletedMessage } = DELETION_PAGE_TEXT[language];
  return renderPage(language, { title: deletedTitle, message: deletedMessage });
}

export function renderFailurePage({ HELP_PHONE }: Configuration, language: Language): string {
  const { failureTitle, failureMessage } = DELETION_PAGE_TEXT[language];

  return renderDocument(
    language,
    failureTitle,
    `<h1>${escapeHtml(failureTitle)}</h1>
    <p>${escapeHtml(appendHelpPhone(failureMessage, language, HELP_PHONE))}</p>
    ${renderRestartLink(language)}`,
  );
}
