import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';

/** Omits the look-alike characters 0, O, 1, I and L. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const inviteCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite(code => code.replace(/[^A-Z0-9]/g, ''))
  .describe('Case, spaces, hyphens and other punctuation are ignored.');

export function generateInviteCode(): string {
  const generateCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: LIMITS.squad.inviteCodeLength }, generateCharacter).join('');
}

/** "K7QM-2XWD". */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = inviteCode.length / 2;
  return `${inviteCode.slice(0, groupLength)}-${inviteCode.slice(groupLength)}`;
}
