/** The fields of `edited` whose value differs from the one in `saved`. */
export function pickChangedFields<Fields extends object>(saved: NoInfer<Fields>, edited: Fields): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(([name, value]) => saved[name as keyof Fields] !== value);
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
