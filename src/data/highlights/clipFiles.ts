import type { Files } from '@device/files';
import type { RecordedClip } from '@device/media';
import { StorageError } from '../sync/recordStore';

export const VIDEO_MIME_TYPE = 'video/mp4';

/** A URI is null when its file is missing. */
export interface ClipUris {
  videoUri: string | null;
  thumbnailUri: string | null;
}

function getFileNames(clipId: string): { videoFileName: string; thumbnailFileName: string } {
  return { videoFileName: `clip-${clipId}.mp4`, thumbnailFileName: `clip-${clipId}.jpg` };
}

/** `storeFile` moves its source, so a retry skips a file that an earlier attempt stored. */
async function storeFileOnce(files: Files, uri: string, fileName: string): Promise<void> {
  try {
    if ((await files.findFileUri(fileName)) === null) {
      await files.storeFile(uri, fileName);
    }
  } catch (error) {
    throw new StorageError('storage_write_failed', fileName, error);
  }
}

export async function storeClipFiles(files: Files, clipId: string, recording: RecordedClip): Promise<void> {
  const { videoFileName, thumbnailFileName } = getFileNames(clipId);
  await storeFileOnce(files, recording.thumbnailUri, thumbnailFileName);
  await storeFileOnce(files, recording.videoUri, videoFileName);
}

export async function findClipUris(files: Files, clipId: string): Promise<ClipUris> {
  const { videoFileName, thumbnailFileName } = getFileNames(clipId);
  return { videoUri: await files.findFileUri(videoFileName), thumbnailUri: await files.findFileUri(thumbnailFileName) };
}

export async function deleteClipFiles(files: Files, clipId: string): Promise<void> {
  const { videoFileName, thumbnailFileName } = getFileNames(clipId);
  await files.deleteFile(videoFileName);
  await files.deleteFile(thumbnailFileName);
}
