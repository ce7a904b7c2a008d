import { CachesDirectoryPath, copyFile, downloadFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Sharing } from '../sharing';
import { deletePath } from './files';
import { getFileName, toFilePath, toFileUri } from './fileUri';

/** On Android, other apps can read only files in the cache directory. */
const DIRECTORY_PATH = `${CachesDirectoryPath}/shared`;

/** Deletes the file that was shared before. The receiving app may still read a file after the sheet closes. */
async function prepareFilePath(fileName: string): Promise<string> {
  await deletePath(DIRECTORY_PATH);
  await mkdir(DIRECTORY_PATH);
  return `${DIRECTORY_PATH}/${fileName.replace(/[^\w.-]+/g, '-')}`;
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

async function downloadToPath(url: string, filePath: string): Promise<void> {
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: filePath }).promise;
  if (statusCode !== 200) {
    throw new Error(`the download to ${filePath} has status ${statusCode}`);
  }
}

async function shareFile(uri: string, mimeType: string): Promise<void> {
  const filePath = await prepareFilePath(getFileName(uri.replace(/\?.*/, '')));
  await (/^https?:/.test(uri) ? downloadToPath(uri, filePath) : copyFile(toFilePath(uri), filePath));
  await openShareSheet({ url: toFileUri(filePath), type: mimeType });
}

export const sharing: Sharing = {
  shareText: text => openShareSheet({ message: text }),
  shareFile,
  async shareTextFile({ fileName, mimeType, content }) {
    const filePath = await prepareFilePath(fileName);
    await writeFile(filePath, content, 'utf8');
    await openShareSheet({ url: toFileUri(filePath), type: mimeType });
  },
  async shareViewImage(view) {
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    try {
      await shareFile(uri, 'image/png');
    } finally {
      releaseCapture(uri);
    }
  },
  copyText: text => Clipboard.setString(text),
};
