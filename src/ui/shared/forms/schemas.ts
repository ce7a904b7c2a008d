import { t } from 'i18next';
import * as v from 'valibot';

/** Trimmed text of at most `maxLength` code points, which is how the server counts characters. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(maxLength, () => t('common.validation.tooLong', { maxLength })),
  );
}

export function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}
