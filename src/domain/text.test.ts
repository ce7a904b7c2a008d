import { foldText, getInitials, normalizeIdentifier } from './text';

test('normalizes a handle as people type it', () => {
  expect(normalizeIdentifier(' @Ana_B ')).toBe('ana_b');
});

test.each([
  ['Jokić', 'jokic'],
  ['Đoković', 'dokovic'],
  ['Ødegaard', 'odegaard'],
  ['O’Neal', "o'neal"],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['Maya Chen', 'MC'],
  ['Ana de la Cruz', 'AC'],
  ['Mike', 'MI'],
  ['🏀 King', '🏀K'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
