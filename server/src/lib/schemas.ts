import { z } from 'zod';
import { SPORTS } from '../catalog/sports.ts';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => new Date(text).toISOString())
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** Response fields come from typed columns, so they declare a format and skip its validation. */
export const responseIdSchema = z.string().meta({ format: 'uuid' });
export const responseTimestampSchema = z.string().meta({ format: 'date-time' });
export const responseDateSchema = z.string().meta({ format: 'date' });
export const noContentSchema = z.undefined().describe('No content');

export const sportSchema = z.enum(SPORTS).meta({ id: 'Sport' });
export const teamSchema = z.enum(['A', 'B']).meta({ id: 'Team' });
export const outcomeSchema = z.enum(['win', 'loss', 'tie']).meta({ id: 'Outcome' });

export const sportFilterSchema = z.object({ sport: sportSchema.optional().describe('Every sport when omitted.') });

export type Team = z.infer<typeof teamSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;

/** The base of every request string that reaches SQL: PostgreSQL cannot store NUL or a lone surrogate. */
export const textSchema = z
  .string()
  .refine(text => !text.includes('\0') && text.isWellFormed(), 'expected text without NUL or lone surrogates')
  .trim();

/** Single-line text, such as a name: each run of whitespace becomes one space. */
export const lineSchema = textSchema.normalize('NFC').overwrite(text => text.replace(/\s+/g, ' '));

/** A handle or an email, read without regard to case, surrounding whitespace or a leading `@`. */
export const identifierSchema = textSchema.toLowerCase().overwrite(text => text.replace(/^@/, ''));
