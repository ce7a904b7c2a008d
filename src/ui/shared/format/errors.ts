import { t } from 'i18next';
import { RequestError, type RequestErrorCode } from '@data/api/errors';
import { StorageError } from '@data/sync/recordStore';

/** A newer server can send a `code` that this version of the app does not know. */
export function formatErrorCode(code: RequestErrorCode | StorageError['code']): string {
  return t([`errors.${code}`, 'errors.unknown']);
}

export function formatError(error: unknown): string {
  if (error instanceof RequestError || error instanceof StorageError) {
    return formatErrorCode(error.code);
  }
  return t('errors.unknown');
}
