const LINK_PATTERN = /\b(?:https?:\/\/|runback:\/\/|www\.)[\w-][^\s<>"“”]*/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’…]";

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Removes the punctuation of the surrounding sentence. A parenthesis stays when the link itself opens one. */
function trimLink(candidate: string): string {
  const punctuation = candidate.includes('(') ? TRAILING_PUNCTUATION : `${TRAILING_PUNCTUATION})`;
  let endIndex = candidate.length;
  while (punctuation.includes(candidate.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return candidate.slice(0, endIndex);
}

/** Android opens only a lowercase scheme, and a keyboard capitalizes the first letter of a message. */
function toUrl(link: string): string {
  return /^www\./i.test(link) ? `https://${link}` : link.replace(/^\w+/, scheme => scheme.toLowerCase());
}

/** Splits `text` into plain text and links. The segments' texts, joined, equal `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    segments.push({ text: text.slice(startIndex, match.index), url: null }, { text: link, url: toUrl(link) });
    startIndex = match.index + link.length;
  }
  segments.push({ text: text.slice(startIndex), url: null });
  return segments.filter(segment => segment.text !== '');
}
