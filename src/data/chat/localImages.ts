import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import type { Files } from '@device/files';
import type { PickedImage } from '@device/media';
import type { LocalImage } from '@domain/chat/messages';
import { StorageError } from '../sync/recordStore';

export const localImageSchema = v.object({ id: v.string(), width: v.number(), height: v.number() });

function getFileName(imageId: string): string {
  return `message-${imageId}.jpg`;
}

/** Moves the picker's temporary file into storage that survives a restart. */
export async function storeLocalImage(files: Files, { uri, width, height }: PickedImage): Promise<LocalImage> {
  const id = createId();
  await files.storeFile(uri, getFileName(id)).catch((error: unknown) => {
    throw new StorageError('storage_write_failed', getFileName(id), error);
  });
  return { id, width, height };
}

/** Returns null when the file is missing. */
export function findLocalImageUri(files: Files, imageId: string): Promise<string | null> {
  return files.findFileUri(getFileName(imageId));
}

export async function deleteLocalImage(files: Files, image: LocalImage | null): Promise<void> {
  if (image) {
    await files.deleteFile(getFileName(image.id));
  }
}
