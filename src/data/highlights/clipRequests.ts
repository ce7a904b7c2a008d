import type { UploadRequest } from '@device/files';
import type { Highlight, HighlightUpload } from '@domain/generated/api';
import { readBody, type ApiClient } from '../api/client';
import { hasErrorCode, RequestError } from '../api/errors';
import { sendUpload } from '../api/uploads';
import type { SessionContext } from '../session/sessionContext';
import { findClipUris, VIDEO_MIME_TYPE } from './clipFiles';
import type { ClipRecord } from './clipRecord';

async function createHighlight(api: ApiClient, record: ClipRecord): Promise<HighlightUpload> {
  const { id, game, durationSec, recordedAt, taggedUsers } = record;
  const body = { id, gameId: game.id, durationSec, recordedAt, taggedUserIds: taggedUsers.map(user => user.id) };
  try {
    return await readBody(api.POST('/highlights', { body }));
  } catch (error) {
    // The server has no tombstone for a game that was discarded before it received the game.
    throw hasErrorCode(error, 'not_found') ? new RequestError('game_deleted', error.message, error.status) : error;
  }
}

/** Resolves when the server has the clip, also from an earlier attempt whose response was lost. */
export async function uploadClip(
  { api, device }: SessionContext,
  record: ClipRecord,
  options: Pick<UploadRequest, 'onProgress' | 'signal'>,
): Promise<Highlight> {
  const { highlight, uploadUrl } = await createHighlight(api, record);
  if (uploadUrl === null) {
    return highlight;
  }
  const { videoUri, thumbnailUri } = await findClipUris(device.files, record.id);
  if (videoUri === null || thumbnailUri === null) {
    throw new RequestError('invalid_clip', `a file of clip ${record.id} is missing`, 400);
  }
  const parts = [
    { fieldName: 'clip', uri: videoUri, mimeType: VIDEO_MIME_TYPE },
    { fieldName: 'thumbnail', uri: thumbnailUri, mimeType: 'image/jpeg' },
  ];
  await sendUpload(device.files, { url: uploadUrl, parts, ...options });
  return { ...highlight, uploadState: 'uploaded' };
}

/** Also succeeds when the server does not have the highlight. */
export async function sendDeletion(api: ApiClient, highlightId: string): Promise<void> {
  try {
    await api.DELETE('/highlights/{id}', { params: { path: { id: highlightId } } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
