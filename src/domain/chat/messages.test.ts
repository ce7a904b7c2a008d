import { countRemainingCharacters } from './messages';

test('does not count surrounding whitespace', () => {
  expect(countRemainingCharacters(` ${'a'.repeat(2000)}\n`)).toBe(0);
});

test('counts an emoji as one character', () => {
  expect(countRemainingCharacters('🏀'.repeat(2001))).toBe(-1);
});
