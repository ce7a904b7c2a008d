import { t } from 'i18next';
import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('common.validation.tooLong', { maxLength }) });
}
