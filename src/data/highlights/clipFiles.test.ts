import { buildNewClip } from '@testing/builders/highlights';
import { createMemoryFiles } from '@testing/device/memoryFiles';
import { storeClipFiles } from './clipFiles';

const { recording } = buildNewClip();

test('reports a full disk as a storage error', async () => {
  const files = createMemoryFiles();
  jest.spyOn(files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(storeClipFiles(files, 'dunk', recording)).rejects.toMatchObject({ code: 'storage_write_failed' });
});

test('does not move a file again that an earlier attempt stored', async () => {
  const files = createMemoryFiles();
  files.fileNames.add('clip-dunk.jpg');
  const storeFile = jest.spyOn(files, 'storeFile');

  await storeClipFiles(files, 'dunk', recording);

  expect(storeFile.mock.calls).toEqual([['file:///tmp/clip.mp4', 'clip-dunk.mp4']]);
});
