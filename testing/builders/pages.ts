export function buildPage(...items) {
  return { items, nextCursor: null };
}
