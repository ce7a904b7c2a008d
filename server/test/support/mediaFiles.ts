import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the sorted paths of all files in the media directory, relative to it. */
export async function listMediaFiles(server) {
  const { rootDirectory } = server.dependencies.mediaStore;
  const entries = await readdir(rootDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the file names of one image or highlight. */
export async function listFileNames(server, { id }) {
  const filePaths = await listMediaFiles(server);
  return filePaths.filter(filePath => filePath.includes(id)).map(filePath => path.basename(filePath));
}
