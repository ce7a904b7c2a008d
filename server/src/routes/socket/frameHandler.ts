import type { Logger } from 'pino';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { toApiError } from '../../plugins/errorHandler.ts';
import { closeSocket, sendFrame, type Connection } from '../../realtime/connection.ts';
import { clientFrameSchema, type ClientFrame, type ServerFrame } from '../../realtime/frames.ts';
import { sendMessage } from '../messages/sending.ts';
import { createFrameCounter } from './frameCounter.ts';

const MAX_FRAMES_PER_MINUTE = 300;
/** A client that keeps sending after this many rate_limited errors is disconnected. */
const MAX_REJECTED_FRAMES_PER_MINUTE = 300;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function validateFrame(input: unknown): ClientFrame {
  const result = clientFrameSchema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createFieldError(issue?.path.join('.') || 'frame', issue?.message ?? 'invalid value');
  }
  return result.data;
}

function createErrorFrame(logger: Logger, input: unknown, error: Error): ServerFrame {
  const id = idParamsSchema.safeParse(input).data?.id ?? null;
  const { statusCode, code, message, fieldErrors } = toApiError(error);
  if (statusCode >= 500) {
    logger.error({ err: error }, 'frame failed');
  }
  return { type: 'error', id, code, message, fieldErrors };
}

async function dispatchFrame(dependencies: Dependencies, connection: Connection, frame: ClientFrame): Promise<void> {
  if (frame.type === 'ping') {
    sendFrame([connection], { type: 'pong' });
    return;
  }
  const { message, isDuplicate } = await sendMessage(dependencies, { ...frame, senderId: connection.userId });
  // A new message reaches its sender in channel order, as it reaches every other member.
  if (isDuplicate) {
    sendFrame([connection], { type: 'message.new', message });
  }
}

/** The returned function answers a frame that it cannot handle with an error frame, and never rejects. */
export function createFrameHandler(
  dependencies: Dependencies,
): (connection: Connection, text: string) => Promise<void> {
  const countFrame = createFrameCounter(dependencies.clock);

  return async (connection, text) => {
    const frameCount = countFrame(connection.userId);
    if (frameCount > MAX_FRAMES_PER_MINUTE + MAX_REJECTED_FRAMES_PER_MINUTE) {
      closeSocket(connection.socket, 'rate_limited');
      return;
    }

    const input = parseJson(text);
    try {
      if (frameCount > MAX_FRAMES_PER_MINUTE) {
        throw new ApiError('rate_limited', `at most ${MAX_FRAMES_PER_MINUTE} frames a minute`);
      }
      await dispatchFrame(dependencies, connection, validateFrame(input));
    } catch (error) {
      sendFrame([connection], createErrorFrame(dependencies.logger, input, error as Error));
    }
  };
}
