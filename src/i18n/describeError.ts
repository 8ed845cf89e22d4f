import { ApiError } from '@/api/ApiError';
import { i18n } from '.';
import { en } from './locales/en';

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** Translates a failure into the user's message. The server's `detail` is for programmers and is never shown. */
export function describeError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unexpected';
  return i18n.t(`errors.${isTranslatedCode(code) ? code : 'unexpected'}`);
}
