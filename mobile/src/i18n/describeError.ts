import type { Language } from '@hoverbook/core/common/language';
import { isApiError } from '../services/apiError';
import { commonStrings } from './commonStrings';

/** What the user reads about a failure: the server's own message where there is one. */
export function describeError(error: unknown, language: Language): string {
  const t = commonStrings[language];
  if (!isApiError(error)) return t('unknownError');
  if (error.status === null) return t('offlineMessage');
  return error.serverMessage ?? t('unknownError');
}
