import pg from 'pg';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from './database.ts';
import { createFieldError } from './errors.ts';

const INVALID_PARAMETER_VALUE = '22023';

/** Area/Location or a one-word alias such as Singapore. PostgreSQL reads an abbreviation such as CET as a fixed offset. */
const TIME_ZONE_PATTERN = /^(UTC|GMT|Etc\/GMT[+-]\d+|[A-Z][a-z]{3,}|[A-Za-z]+(\/[A-Za-z_-]+){1,2})$/;

/** A phone that knows only its UTC offset reports GMT+05:30 (Android), GMT+0530 (iOS) or +05:30. */
const UTC_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(\d{1,2})(?::?(\d{2}))?$/;

/** The Etc/GMT zones cover only whole hours. */
const TIME_ZONE_BY_FRACTIONAL_OFFSET: Record<string, string> = {
  '-9:30': 'Pacific/Marquesas',
  '-3:30': 'America/St_Johns',
  '-2:30': 'America/St_Johns',
  '+3:30': 'Asia/Tehran',
  '+4:30': 'Asia/Kabul',
  '+5:30': 'Asia/Kolkata',
  '+5:45': 'Asia/Kathmandu',
  '+6:30': 'Asia/Yangon',
  '+8:45': 'Australia/Eucla',
  '+9:30': 'Australia/Darwin',
  '+10:30': 'Australia/Adelaide',
  '+12:45': 'Pacific/Chatham',
  '+13:45': 'Pacific/Chatham',
};

function findTimeZoneByOffset(text: string): string | undefined {
  const [, sign, hours, minutes = '00'] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  if (sign === undefined) {
    return undefined;
  }
  if (minutes !== '00') {
    return TIME_ZONE_BY_FRACTIONAL_OFFSET[`${sign}${Number(hours)}:${minutes}`];
  }
  // The sign of an Etc/GMT name is the opposite of its UTC offset.
  return findTimeZoneByName(`Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`);
}

/** Keeps a `name` that matches TIME_ZONE_PATTERN, and resolves another alias, such as EST5EDT or PRC. */
function findTimeZoneByName(name: string): string | undefined {
  try {
    const canonicalName = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    return [name, canonicalName].find(candidate => TIME_ZONE_PATTERN.test(candidate));
  } catch {
    return undefined;
  }
}

export const timeZoneSchema = z
  .string()
  .transform(text => findTimeZoneByOffset(text) ?? findTimeZoneByName(text))
  .pipe(z.string('expected an IANA time zone name such as America/New_York, or a UTC offset such as GMT+05:30'))
  .describe('An IANA time zone name. A UTC offset such as GMT+05:30 is read as a zone that has this offset.');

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
