import { LIMITS } from '../generated/catalog';

const { inviteCodeLength } = LIMITS.squad;
const GROUP_LENGTH = inviteCodeLength / 2;

/** Half of a code. Codes omit the look-alike characters 0, O, 1, I and L. */
const GROUP = `[2-9A-HJKMNP-Z]{${GROUP_LENGTH}}`;
const UPPERCASE_CODE_PATTERN = new RegExp(`\\b${GROUP}[ -]?${GROUP}\\b`, 'g');
const ANY_CASE_CODE_PATTERN = new RegExp(`\\b${GROUP}-?${GROUP}\\b`, 'gi');
const LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i;

/** A word such as "Saturday" also has the shape of a code, so a match with a digit takes precedence. */
function findEmbeddedCode(text: string): string | undefined {
  const uppercaseMatches = text.match(UPPERCASE_CODE_PATTERN) ?? [];
  const anyCaseMatches = text.match(ANY_CASE_CODE_PATTERN) ?? [];
  return [...uppercaseMatches, ...anyCaseMatches].find(match => /\d/.test(match)) ?? uppercaseMatches.at(-1);
}

function normalizeCode(text = ''): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Reads a typed code, an invite link, or a message that contains either. Returns null when `text` has no code. */
export function parseInviteCode(text: string): string | null {
  const candidates = [LINK_PATTERN.exec(text)?.[1], text, findEmbeddedCode(text)];
  return candidates.map(normalizeCode).find(code => code.length === inviteCodeLength) ?? null;
}

/** "K7QM-2XWD". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)}-${inviteCode.slice(GROUP_LENGTH)}`;
}
