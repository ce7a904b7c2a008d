import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { UrlSigner } from './urlSigner.ts';

export const MEDIA_TABLE_NAMES = ['images', 'highlights'] as const;

/** The database row that owns a directory of media files. */
export interface MediaOwner {
  tableName: (typeof MEDIA_TABLE_NAMES)[number];
  id: string;
}

export interface MediaKey extends MediaOwner {
  fileName: string;
}

export interface MediaStore {
  rootDirectory: string;
  temporaryDirectory: string;
  /** Calls `callback` with an unused path and afterwards deletes whatever is left at that path. */
  runWithTemporaryFile<Result>(callback: (temporaryPath: string) => Promise<Result>): Promise<Result>;
  /** Moves a complete file into the store atomically, so that a partial file is never served. */
  commitFile(temporaryPath: string, key: MediaKey): Promise<void>;
  storeFile(key: MediaKey, content: Buffer): Promise<void>;
  deleteFiles(owner: MediaOwner): Promise<void>;
}

export function getRelativeMediaPath({ tableName, id, fileName }: MediaKey): string {
  return `${tableName}/${id}/${fileName}`;
}

export function getMediaUrl(urlSigner: UrlSigner, key: MediaKey): string {
  return urlSigner.signPath(`/media/${getRelativeMediaPath(key)}`);
}

export function createMediaStore(rootDirectory: string): MediaStore {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');

  async function runWithTemporaryFile<Result>(callback: (temporaryPath: string) => Promise<Result>): Promise<Result> {
    await mkdir(temporaryDirectory, { recursive: true });
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    try {
      return await callback(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async function commitFile(temporaryPath: string, key: MediaKey): Promise<void> {
    const filePath = path.join(rootDirectory, getRelativeMediaPath(key));
    await mkdir(path.dirname(filePath), { recursive: true });
    await rename(temporaryPath, filePath);
  }

  function storeFile(key: MediaKey, content: Buffer): Promise<void> {
    return runWithTemporaryFile(async temporaryPath => {
      await writeFile(temporaryPath, content, { flush: true });
      await commitFile(temporaryPath, key);
    });
  }

  function deleteFiles({ tableName, id }: MediaOwner): Promise<void> {
    return rm(path.join(rootDirectory, tableName, id), { recursive: true, force: true });
  }

  return { rootDirectory, temporaryDirectory, runWithTemporaryFile, commitFile, storeFile, deleteFiles };
}
