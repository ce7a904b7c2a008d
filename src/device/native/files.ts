import { DocumentDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import type { Files } from '../files';
import { toFilePath, toFileUri } from './fileUri';
import { uploadFiles } from './upload';

const DIRECTORY_PATH = `${DocumentDirectoryPath}/stored`;

function getStoredPath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: Files = {
  async storeFile(uri, fileName) {
    await mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(toFilePath(uri), getStoredPath(fileName));
  },
  async findFileUri(fileName) {
    const filePath = getStoredPath(fileName);
    return (await exists(filePath)) ? toFileUri(filePath) : null;
  },
  deleteFile: fileName => deletePath(getStoredPath(fileName)),
  deleteTemporaryFile: uri => deletePath(toFilePath(uri)),
  uploadFiles,
};
