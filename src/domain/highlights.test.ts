import { GAME_ID } from '@testing/builders/games';
import { buildHighlight, buildHighlights, TEAMMATE } from '@testing/builders/highlights';
import { USER_ID } from '@testing/builders/users';
import { findSelectedIndex, isClipInSource, isInReel } from './highlights';

describe('isInReel', () => {
  test('includes the uploader', () => {
    expect(isInReel(buildHighlight(), USER_ID)).toBe(true);
  });

  test('includes a tagged user', () => {
    expect(isInReel(buildHighlight({ taggedUsers: [TEAMMATE] }), TEAMMATE.id)).toBe(true);
  });

  test('excludes every other user', () => {
    expect(isInReel(buildHighlight(), TEAMMATE.id)).toBe(false);
  });
});

describe('isClipInSource', () => {
  test.each([
    ['lists an unsent clip in its game', { type: 'game', gameId: GAME_ID }, true],
    ['omits an unsent clip from another game', { type: 'game', gameId: 'other' }, false],
    ["lists an unsent clip in its uploader's reel", { type: 'reel', userId: USER_ID }, true],
    ["omits an unsent clip from a tagged user's reel", { type: 'reel', userId: TEAMMATE.id }, false],
  ])('%s', (_name, source, expected) => {
    expect(isClipInSource(buildHighlight({ taggedUsers: [TEAMMATE] }), source, USER_ID)).toBe(expected);
  });
});

describe('findSelectedIndex', () => {
  test('follows the selected highlight to its new index', () => {
    expect(findSelectedIndex(buildHighlights(3), { id: 'highlight-1', index: 2 })).toBe(0);
  });

  test('selects the highlight that replaced a deleted one', () => {
    expect(findSelectedIndex(buildHighlights(3), { id: 'deleted', index: 1 })).toBe(1);
  });

  test('selects the last highlight when the deleted one was last', () => {
    expect(findSelectedIndex(buildHighlights(3), { id: 'deleted', index: 3 })).toBe(2);
  });

  test('selects nothing in an empty list', () => {
    expect(findSelectedIndex([], { id: 'deleted', index: 0 })).toBe(-1);
  });
});
