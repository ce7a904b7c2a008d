import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { LIMITS } from '../../catalog/limits.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';

export interface ClipDestination {
  clipPath: string;
  maxClipBytes: number;
}

/** The parser has one size limit for all parts, and reports it only at the end of a part. */
async function* readChunks({ fieldname, file }: MultipartFile, maxBytes: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw createFieldError(fieldname, `exceeds ${maxBytes} bytes`, 'payload_too_large');
    }
    yield chunk;
  }
}

async function readParts(request: FastifyRequest, { clipPath, maxClipBytes }: ClipDestination): Promise<Buffer> {
  let hasClip = false;
  let thumbnail: Buffer | undefined;
  for await (const part of request.files({ limits: { files: 2, fields: 0, fileSize: Infinity } })) {
    if (part.fieldname === 'clip') {
      await writeFile(clipPath, readChunks(part, maxClipBytes), { flush: true });
      hasClip = true;
    } else if (part.fieldname === 'thumbnail') {
      thumbnail = await buffer(readChunks(part, LIMITS.image.maxBytes));
    } else {
      throw createFieldError('body', 'expected only the file parts clip and thumbnail');
    }
  }
  if (!hasClip) {
    throw createFieldError('clip', 'the file part is missing');
  }
  if (!thumbnail) {
    throw createFieldError('thumbnail', 'the file part is missing');
  }
  return thumbnail;
}

/** Streams the `clip` part to `destination.clipPath`, and returns the content of the `thumbnail` part. */
export async function readUploadBody(request: FastifyRequest, destination: ClipDestination): Promise<Buffer> {
  try {
    return await readParts(request, destination);
  } catch (error) {
    // Android reads the response only after it has sent the whole body, so the remainder is discarded.
    request.raw.unpipe().resume();

    const isFileSystemError = error instanceof Error && 'syscall' in error;
    if (error instanceof ApiError || isFileSystemError) {
      throw error;
    }
    throw createFieldError('body', 'expected a complete multipart body with the file parts clip and thumbnail');
  }
}
