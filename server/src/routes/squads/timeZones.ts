import pg from 'pg';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../../lib/database.ts';
import { createFieldError } from '../../lib/errors.ts';

const INVALID_PARAMETER_VALUE = '22023';

/** Area/Location or a one-word alias such as Singapore. PostgreSQL reads an abbreviation such as CET as a fixed offset. */
const TIME_ZONE_PATTERN = /^(UTC|GMT|Etc\/GMT[+-]\d+|[A-Z][a-z]{3,}|[A-Za-z]+(\/[A-Za-z_-]+){1,2})$/;

function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return TIME_ZONE_PATTERN.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isIanaTimeZone, 'expected an IANA time zone name such as America/New_York')
  .describe('An IANA time zone name.');

/** PostgreSQL computes a squad's dates, and its time zone database can differ from that of Node. */
export async function requireDatabaseTimeZone(database: Queryable, timeZone: string): Promise<void> {
  try {
    await database.executeStatement(sql`SELECT timestamptz 'epoch' AT TIME ZONE ${timeZone}::text`);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE) {
      throw createFieldError('timeZone', `${timeZone} is missing from the time zone database of PostgreSQL`);
    }
    throw error;
  }
}
