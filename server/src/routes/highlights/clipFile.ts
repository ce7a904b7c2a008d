import { open, type FileHandle } from 'node:fs/promises';
import { FilePathSource, Input, Logging, LogLevel, MP4, QTFF } from 'mediabunny';
import { createFieldError } from '../../lib/errors.ts';

const BOX_HEADER_BYTES = 8;

/** Bounds the time that one file takes. A 60 s clip at 60 frames a second, with a fragment per frame, has 7,200. */
const MAX_BOX_COUNT = 10_000;

// mediabunny prints its warnings about a malformed file to the console, outside the structured log.
Logging.level = LogLevel.Silent;

/** A size field of 0 means that the box extends to the end of the file, and 1 that a 64-bit size follows the type. */
async function readBoxSize(file: FileHandle, offset: number, fileSize: number): Promise<number> {
  const { buffer: header } = await file.read({ buffer: Buffer.alloc(16), position: offset });
  const sizeField = header.readUInt32BE(0);
  if (sizeField === 0) {
    return fileSize - offset;
  }
  return sizeField === 1 ? Number(header.readBigUInt64BE(8)) : sizeField;
}

/** The sizes of a complete file's top-level boxes add up to its byte count. mediabunny also reads a truncated file. */
async function isCompleteFile(filePath: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size: fileSize } = await file.stat();
    let offset = 0;
    for (let boxCount = 0; offset + BOX_HEADER_BYTES <= fileSize && boxCount < MAX_BOX_COUNT; boxCount++) {
      offset += await readBoxSize(file, offset, fileSize);
    }
    return offset === fileSize;
  } finally {
    await file.close();
  }
}

/** Returns undefined unless the file is MP4 or QuickTime and has video frames. */
async function readVideoDuration(filePath: string): Promise<number | undefined> {
  // A read-ahead that fails after dispose() would otherwise be an unhandled rejection.
  const source = new FilePathSource(filePath, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const videoDurationSec = await input.computeDuration(await input.getVideoTracks());
    return videoDurationSec > 0 ? await input.computeDuration() : undefined;
  } catch {
    return undefined;
  } finally {
    input.dispose();
  }
}

/** Returns the seconds that the samples span, whatever the file's header declares. Throws invalid_clip. */
export async function measureClipDuration(filePath: string): Promise<number> {
  const durationSec = await readVideoDuration(filePath);
  if (durationSec === undefined || !(await isCompleteFile(filePath))) {
    throw createFieldError('clip', 'expected a complete MP4 or QuickTime video', 'invalid_clip');
  }
  return durationSec;
}
