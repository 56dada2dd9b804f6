import { ApiError } from '../utils/apiError';
import { i18n } from '.';
import { en } from './en';

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return Object.hasOwn(en.errors, code);
}

/** Returns the user's wording for `error`, chosen by its API error code. */
export function getErrorMessage(error: unknown): string {
  const code =
    error instanceof ApiError && isTranslatedCode(error.code)
      ? error.code
      : 'unknown';
  return i18n.t(`errors.${code}`);
}
