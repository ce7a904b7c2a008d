import { GAME_ID } from './games';
import { buildCurrentUser, buildUserSummary } from './users';

export const TEAMMATE = buildUserSummary({
  id: '77777777-7777-4777-8777-777777777777',
  handle: 'cleo',
  displayName: 'Cleo Diaz',
});

export function buildProUser(overrides = {}) {
  return buildCurrentUser({ isPro: true, proExpiresAt: '2100-01-01T12:00:00.000Z', ...overrides });
}

function buildHighlightGame(overrides = {}) {
  return {
    id: GAME_ID,
    sport: 'basketball',
    status: 'final',
    startedAt: '2027-01-08T18:00:00.000Z',
    scoreA: 21,
    scoreB: 17,
    squadName: null,
    ...overrides,
  };
}

/** A 5-second highlight that the signed-in user uploaded. */
export function buildHighlight({ id = 'dunk', ...overrides } = {}) {
  return {
    id,
    uploadState: 'uploaded',
    videoUrl: `https://media.runback.test/${id}.mp4`,
    thumbnailUrl: `https://media.runback.test/${id}.jpg`,
    durationSec: 5,
    recordedAt: '2027-01-08T18:05:00.000Z',
    game: buildHighlightGame(),
    uploader: buildUserSummary(),
    taggedUsers: [],
    isPinned: false,
    ...overrides,
  };
}

export function buildHighlights(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => buildHighlight({ id: `highlight-${index + 1}`, ...overrides }));
}

export function buildHighlightPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

/** The response to `POST /highlights`. The upload URL ends with the highlight's id. */
export function buildHighlightUpload({ body: { id } }) {
  return { highlight: buildHighlight({ id, uploadState: 'pending' }), uploadUrl: `https://upload.runback.test/${id}` };
}

/** The input of `session.clips.addClip`. */
export function buildNewClip(overrides = {}) {
  return {
    id: 'dunk',
    game: buildHighlightGame(),
    recording: { videoUri: 'file:///tmp/clip.mp4', thumbnailUri: 'file:///tmp/clip.jpg', durationSec: 5.2 },
    recordedAt: new Date().toISOString(),
    taggedUsers: [],
    ...overrides,
  };
}
