import {t} from 'i18next';
import errors from '@i18n/en/errors.json';

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
  ) {
    super(`API call failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isServerUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'network';
}

function hasErrorText(code: string): code is keyof typeof errors {
  return code in errors;
}

/** The only mapping from error codes to the text that users read. */
export function getErrorText(error: unknown): string {
  return error instanceof ApiError && hasErrorText(error.code)
    ? t(`errors.${error.code}`)
    : t('errors.unknown');
}
