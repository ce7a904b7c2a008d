import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createClip } from './clips.ts';
import { startGame } from './games.ts';
import { createSolidImage } from './images.ts';
import { listItemIds } from './pages.ts';

export const VALID_PARTS = { clip: await createClip(), thumbnail: await createSolidImage(36, 64).toBuffer() };

/** The body of `POST /highlights`. */
export function buildNewHighlight(game, { taggedUsers = [], ...fields } = {}) {
  const taggedUserIds = taggedUsers.map(user => user.id);
  return { id: randomUUID(), gameId: game.id, durationSec: 2, taggedUserIds, ...fields };
}

export function buildUploadForm(contentByPartName = VALID_PARTS) {
  const form = new FormData();
  for (const [partName, content] of Object.entries(contentByPartName)) {
    form.append(partName, new Blob([content]), partName);
  }
  return form;
}

export function requestUpload(uploader, game, options = {}) {
  return uploader.post('/highlights', buildNewHighlight(game, options));
}

/** Returns the highlight, with its `uploadUrl`. `options` holds `taggedUsers` and any field of `POST /highlights`. */
export async function createPendingHighlight(uploader, game, options = {}) {
  const { status, body } = await requestUpload(uploader, game, options);
  assert.equal(status, 201, body.message);
  return { ...body.highlight, uploadUrl: body.uploadUrl };
}

/** `parts` replaces the content of `clip` or `thumbnail`. */
export function uploadFiles(client, pendingHighlight, parts = {}) {
  return client.post(pendingHighlight.uploadUrl, buildUploadForm({ ...VALID_PARTS, ...parts }));
}

/** Returns the uploaded highlight. */
export async function createHighlight(uploader, game, options = {}) {
  const pendingHighlight = await createPendingHighlight(uploader, game, options);
  const { status, body } = await uploadFiles(uploader, pendingHighlight);
  assert.equal(status, 204, body.message);
  return getHighlight(uploader, pendingHighlight);
}

/** Uploads one highlight to each of `count` new games. Returns their ids, from the earliest recording to the latest. */
export async function createReel(uploader, count) {
  const highlightIds = [];
  for (let index = 0; index < count; index++) {
    const recordedAt = new Date(Date.UTC(2027, 0, 1, index));
    const highlight = await createHighlight(uploader, await startGame(uploader), { recordedAt });
    highlightIds.push(highlight.id);
  }
  return highlightIds;
}

export async function getHighlight(viewer, highlight) {
  return (await viewer.get(`/highlights/${highlight.id}`)).body;
}

export function listReelIds(viewer, owner = viewer) {
  return listItemIds(viewer, `/users/${owner.id}/highlights`);
}

export async function pinHighlights(user, highlightIds) {
  for (const highlightId of highlightIds) {
    const { status, body } = await user.put(`/highlights/${highlightId}/pin`);
    assert.equal(status, 204, body.message);
  }
}

export async function listPinnedIds(user) {
  return (await user.get('/me')).body.pinnedHighlightIds;
}
