import { foldText } from '../text';
import { createGuestParticipant, excludeParticipants, type Participant } from './participants';
import { listSearchKeys } from './roster';

/** One code point: NUL, a format character that chat apps insert, or an unpaired surrogate. */
const INVISIBLE_CHARACTER = /^[\0\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ud800-\udfff]$/;

/** "1.", "2)", "(3)", "4:", "5 -", "#6" or a keycap emoji. */
const LIST_NUMBER = /^#\d{1,2}|(?:^|\s)(?:\(?\d{1,2}(?:[.):]|\s?[-–])(?!\d)|(?:\d\ufe0f?\u20e3)+)/;

/** "1 Mike". It is numbering only when every line has it, because a name can also start with a number. */
const BARE_LIST_NUMBER = /^\d{1,2}\s+/;

const BULLET = /^[-–*•]\s/;

/** "Going:" or "Team A:". */
const LINE_LABEL = /^.*:(?:\s|$)/;

const NAME_SEPARATOR = /[,;|\t•·，、]|\s(?:and|&|\+|\/)\s|\s@/;

/** A checkbox, a bullet, an emoji, or the `@` of a mention. */
const LEADING_DECORATION = /^(?:\[[ xX]?\]|[\s~>+\p{P}\p{So}\p{Sk}]|\ufe0f|\u200d)+/u;

/** Emoji, emphasis marks, or a full stop that does not end an abbreviation such as "B." or "Jr.". */
const TRAILING_DECORATION = /(?:[\s!?*_~\p{So}\p{Sk}]|\ufe0f|\u200d|(?<=\w{3})\.)+$/u;

function removeInvisibleCharacters(text: string): string {
  return Array.from(text)
    .filter(character => !INVISIBLE_CHARACTER.test(character))
    .join('');
}

/** Returns one name in the form that the API accepts, apart from its length. */
export function normalizeGuestName(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Drops the title lines above a numbered or bulleted list. */
function listItemLines(text: string): string[] {
  const lines = text
    .split(/[\r\n\u2028]/)
    .map(line => line.trim())
    .filter(line => line !== '');
  if (lines.length > 1 && lines.every(line => BARE_LIST_NUMBER.test(line))) {
    return lines.map(line => line.replace(BARE_LIST_NUMBER, ''));
  }
  const firstItemIndex = lines.findIndex(line => line.search(LIST_NUMBER) === 0 || BULLET.test(line));
  return lines.slice(Math.max(firstItemIndex, 0));
}

/** Reads one name, or a list of names on lines, between commas, numbered or bulleted. Repeated names are kept. */
export function parseGuestNames(text: string): string[] {
  return listItemLines(removeInvisibleCharacters(text))
    .flatMap(line => line.replace(LINE_LABEL, '').split(LIST_NUMBER))
    .flatMap(item => item.split(NAME_SEPARATOR))
    .map(name => normalizeGuestName(name).replace(LEADING_DECORATION, '').replace(TRAILING_DECORATION, ''))
    .filter(name => name !== '');
}

/**
 * Resolves each name to the first unused one of `candidates` with that name or handle, or else to a new guest. A list
 * from a chat has first names, so in a list a first name also resolves to the only user who has it.
 */
export function resolveNames(names: string[], candidates: Participant[], createId: () => string): Participant[] {
  if (names.length === 0) {
    return [];
  }
  const searchIndex = candidates.map(candidate => ({ candidate, keys: listSearchKeys(candidate) }));

  function listExactMatches(name: string): Participant[] {
    const foldedName = foldText(name);
    return searchIndex.filter(({ keys }) => keys.includes(foldedName)).map(({ candidate }) => candidate);
  }

  function listFirstNameMatches(name: string): Participant[] {
    const prefix = `${foldText(name)} `;
    const users = searchIndex
      .filter(({ candidate, keys }) => candidate.user && keys.some(key => key.startsWith(prefix)))
      .map(({ candidate }) => candidate);
    return names.length > 1 && users.length === 1 ? users : [];
  }

  const exactMatches = names.flatMap(listExactMatches);
  const participants: Participant[] = [];
  for (const name of names) {
    const matches = [...listExactMatches(name), ...excludeParticipants(listFirstNameMatches(name), exactMatches)];
    participants.push(excludeParticipants(matches, participants)[0] ?? createGuestParticipant(createId(), name));
  }
  return participants;
}
