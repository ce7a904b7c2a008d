import { randomInt } from 'node:crypto';
import { LIMITS } from '../../catalog/limits.ts';
import { textSchema } from '../../lib/schemas.ts';

/** Omits the look-alike characters 0, O, 1, I and L. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const inviteCodeSchema = textSchema
  .toUpperCase()
  .overwrite(code => code.replace(/[\s\p{Dash}]/gu, ''))
  .describe('Case, spaces and hyphens are ignored.');

export function generateInviteCode(): string {
  const generateCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: LIMITS.squad.inviteCodeLength }, generateCharacter).join('');
}
