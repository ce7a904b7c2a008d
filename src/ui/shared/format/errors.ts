import { t } from 'i18next';
import { RequestError } from '@data/api/errors';
import { StorageError } from '@data/sync/recordStore';

export function formatError(error: unknown): string {
  if (error instanceof RequestError || error instanceof StorageError) {
    // A newer server can send a code that this version of the app does not know.
    return t([`errors.${error.code}`, 'errors.unknown']);
  }
  return t('errors.unknown');
}
