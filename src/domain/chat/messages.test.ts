import { countRemainingCharacters, isEmojiOnly } from './messages';

test('does not count surrounding whitespace', () => {
  expect(countRemainingCharacters(` ${'a'.repeat(2000)}\n`)).toBe(0);
});

test('counts an emoji as one character', () => {
  expect(countRemainingCharacters('🏀'.repeat(2001))).toBe(-1);
});

test.each(['🏀', '👍🏽', '❤️', '🔥🔥🔥', '⛹️‍♀️'])('treats %s as emoji only', text => {
  expect(isEmojiOnly(text)).toBe(true);
});

test.each(['', '7', 'In 🏀', '好', '🔥'.repeat(9)])('does not treat "%s" as emoji only', text => {
  expect(isEmojiOnly(text)).toBe(false);
});
