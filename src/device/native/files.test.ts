import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

it('moves a temporary file into the documents directory', async () => {
  await files.storeFile('file:///App%20Data/tmp/1.mp4', 'clip.mp4');

  expect(moveFile).toHaveBeenCalledWith('/App Data/tmp/1.mp4', '/App Data/Documents/stored/clip.mp4');
});

it('resolves a file name against the current documents directory', async () => {
  exists.mockResolvedValue(true);

  expect(await files.findFileUri('clip.mp4')).toBe('file:///App%20Data/Documents/stored/clip.mp4');
});

it('finds no URI for a missing file', async () => {
  exists.mockResolvedValue(false);

  expect(await files.findFileUri('clip.mp4')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  exists.mockResolvedValue(false);

  await files.deleteFile('clip.mp4');

  expect(unlink).not.toHaveBeenCalled();
});

it('deletes a temporary file by its URI', async () => {
  exists.mockResolvedValue(true);

  await files.deleteTemporaryFile('file:///App%20Data/tmp/1.mp4');

  expect(unlink).toHaveBeenCalledWith('/App Data/tmp/1.mp4');
});
