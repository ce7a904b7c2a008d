import { copyFile, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/external/card.png',
  releaseCapture: jest.fn(),
}));

it('does not treat a dismissed sheet as a failure', async () => {
  await sharing.shareText('21–17');

  expect(Share.open).toHaveBeenLastCalledWith({ message: '21–17', failOnCancel: false });
});

it('shares a stored file from the cache directory', async () => {
  await sharing.shareFile('file:///documents/stored/clip.mp4', 'video/mp4');

  expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///cache/shared/clip.mp4', type: 'video/mp4' });
});

it('shares a downloaded file under its name without the query', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });

  await sharing.shareFile('https://api.runback.test/media/image.jpg?signature=abc', 'image/jpeg');

  expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///cache/shared/image.jpg', type: 'image/jpeg' });
});

it('rejects a download that has an error status', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });

  const result = sharing.shareFile('https://api.runback.test/media/image.jpg', 'image/jpeg');

  await expect(result).rejects.toThrow('has status 404');
});

it('copies a captured view into the cache directory', async () => {
  await sharing.shareViewImage({});

  expect(copyFile).toHaveBeenLastCalledWith('/external/card.png', '/cache/shared/card.png');
});

it('replaces path and URL delimiters in a file name', async () => {
  await sharing.shareTextFile({ fileName: 'Tue/Thu #1.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' });

  expect(writeFile).toHaveBeenLastCalledWith('/cache/shared/Tue-Thu-1.ics', 'BEGIN:VCALENDAR', 'utf8');
});
