import { GAME_ID } from '@testing/builders/games';
import { buildHighlight, TEAMMATE } from '@testing/builders/highlights';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { countUsedHighlights, mergeHighlights } from './listedHighlights';

const GAME_SOURCE = { type: 'game', gameId: GAME_ID };

/** Merges `serverItems` with one clip on the phone, whose id is 'unsent'. */
function mergeWithClip(serverItems, { source = GAME_SOURCE, ...overrides } = {}) {
  const record = { ...buildHighlight({ id: 'unsent' }), rejectionCode: null, isDiscarded: false, ...overrides };
  const getClipUris = () => ({ videoUri: 'file:///unsent.mp4', thumbnailUri: 'file:///unsent.jpg' });
  return mergeHighlights(serverItems, { records: { unsent: record }, getClipUris }, source, buildUserSummary());
}

describe('mergeHighlights', () => {
  test('lists an unsent clip last in its game', () => {
    expect(mergeWithClip([buildHighlight()])).toMatchObject([{ id: 'dunk' }, { id: 'unsent' }]);
  });

  test('lists an unsent clip first in the reel', () => {
    const highlights = mergeWithClip([buildHighlight()], { source: { type: 'reel', userId: USER_ID } });

    expect(highlights).toMatchObject([{ id: 'unsent' }, { id: 'dunk' }]);
  });

  test("plays an unsent clip from the phone before the server's list has loaded", () => {
    expect(mergeWithClip(undefined)).toMatchObject([{ videoUrl: 'file:///unsent.mp4' }]);
  });

  test('lists a clip once while both the phone and the server have it', () => {
    expect(mergeWithClip([buildHighlight({ id: 'unsent' })])).toHaveLength(1);
  });

  test('hides a discarded clip that the server still has', () => {
    expect(mergeWithClip([buildHighlight({ id: 'unsent' })], { isDiscarded: true })).toEqual([]);
  });

  test("shows only the owner's pins in another user's reel", () => {
    const serverItems = [buildHighlight({ isPinned: true, isPinnedByOwner: false })];

    const highlights = mergeWithClip(serverItems, { source: { type: 'reel', userId: TEAMMATE.id } });

    expect(highlights).toMatchObject([{ isPinnedByOwner: false }]);
  });
});

describe('countUsedHighlights', () => {
  test('counts uploaded and unsent clips', () => {
    expect(countUsedHighlights(mergeWithClip([buildHighlight()]), USER_ID)).toBe(2);
  });

  test("ignores another uploader's highlight", () => {
    expect(countUsedHighlights(mergeWithClip([buildHighlight({ uploader: TEAMMATE })]), USER_ID)).toBe(1);
  });

  test('ignores a rejected clip', () => {
    expect(countUsedHighlights(mergeWithClip([], { rejectionCode: 'invalid_clip' }), USER_ID)).toBe(0);
  });
});
