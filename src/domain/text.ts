const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** Reads a handle or an email without regard to case, surrounding whitespace or a leading `@`. */
export function normalizeIdentifier(text: string): string {
  return text.trim().toLowerCase().replace(/^@/, '');
}

/** Returns `text` in lowercase without accents, for comparison. */
export function foldText(text: string): string {
  const decomposed = text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
  return Array.from(decomposed, letter => BASE_LETTERS[letter] ?? letter).join('');
}

/**
 * Returns the `items` with a folded search key that contains `searchText`, ignoring case, accents and a leading `@`.
 * Those in which it starts a word come first.
 */
export function filterBySearchText<Item>(
  items: Item[],
  searchText: string,
  listSearchKeys: (item: Item) => string[],
): Item[] {
  const foldedText = foldText(normalizeIdentifier(searchText));
  if (foldedText === '') {
    return items;
  }
  const matches = items.filter(item => listSearchKeys(item).some(key => key.includes(foldedText)));
  const prefixMatches = matches.filter(item => listSearchKeys(item).some(key => ` ${key}`.includes(` ${foldedText}`)));
  return [...new Set([...prefixMatches, ...matches])];
}

/** Returns the first characters of the first and last words of `name`, or the first two of its only word. */
export function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  const lastWord = otherWords.at(-1);
  const characters = lastWord ? [firstWord[0], lastWord[0]] : firstWord.slice(0, 2);
  return characters.join('').toUpperCase();
}
