import type { UnsentMessage } from '@domain/chat/messages';
import type { ErrorCode, ErrorResponse, ServerFrame } from '@domain/generated/api';
import { RequestError } from '../api/errors';
import { uploadImage } from '../api/uploads';
import type { Realtime } from '../realtime/realtime';
import type { SessionContext } from '../session/sessionContext';
import { createHistoryOptions, isCachedThrough } from './history';
import { findLocalImageUri } from './localImages';

const SERVER_ERROR_CODES: ErrorCode[] = ['internal_error', 'service_unavailable', 'storage_full'];

/** An error frame has no HTTP status, and `isRejection` needs its class. */
function createFrameError({ code, message }: ErrorResponse): RequestError {
  return new RequestError(code, message, SERVER_ERROR_CODES.includes(code) ? 500 : 400);
}

function isReplyTo(messageId: string, frame: ServerFrame): boolean {
  return (
    (frame.type === 'message.new' && frame.message.id === messageId) ||
    (frame.type === 'error' && frame.id === messageId)
  );
}

export async function uploadStoredImage(context: SessionContext, imageId: string): Promise<void> {
  const uri = await findLocalImageUri(context.device.files, imageId);
  if (uri === null) {
    throw new RequestError('invalid_image', `the file of image ${imageId} is missing`, 400);
  }
  await uploadImage(context, { id: imageId, uri, kind: 'photo' });
}

/** Resolves when the server has stored the message. It is idempotent, and rejects with a RequestError. */
export async function deliverMessage(
  context: SessionContext,
  realtime: Realtime,
  { id, channelId, text, image }: UnsentMessage,
): Promise<void> {
  const request = { type: 'message.send', id, channelId, text, imageId: image?.id } as const;
  const reply = await realtime.sendRequest(request, frame => isReplyTo(id, frame));
  if (reply.type === 'error') {
    throw createFrameError(reply);
  }
  // Beyond a gap, the message would leave the screen until the catch-up ends.
  if (reply.type === 'message.new' && !isCachedThrough(context.queryClient, channelId, reply.message.sequenceNumber)) {
    await Promise.allSettled([context.queryClient.query(createHistoryOptions(context, channelId))]);
  }
}
