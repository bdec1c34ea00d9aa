import type {TFunction} from 'i18next';

import {ApiError, getErrorCode} from '../../api/client';
import {getLocalDate} from '../../domain/dates';
import {formatDayAndMonth, formatTime} from '../../i18n/format';

export function formatSignInError(error: unknown, t: TFunction): string {
  const code = getErrorCode(error);
  const retryAt = error instanceof ApiError ? error.response?.retryAt : null;
  if (retryAt) {
    return t(
      code === 'rate_limited' ? 'account.errors.codeLimit' : 'account.errors.addressLocked',
      {
        time: formatTime(retryAt),
        date: formatDayAndMonth(getLocalDate(new Date(retryAt)), t),
      },
    );
  }
  switch (code) {
    case 'too_many_attempts':
      return t('account.errors.codeLocked');
    // The code is always six digits, so only the address can fail the server's validation.
    case 'invalid_request':
      return t('account.errors.invalidEmail');
    default:
      return t(`errors.api.${code}`);
  }
}
