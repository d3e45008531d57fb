import { ApiError } from '@portal/contract/errors';
import { useTranslation } from 'react-i18next';

/** Returns the text that users see for `error`. */
export function useErrorText(error: unknown): string {
  const { t } = useTranslation();
  return t(`errors.${error instanceof ApiError ? error.code : 'internal_error'}`);
}
