import { exists, stopUpload, uploadFiles as startUpload } from '@dr.pogodin/react-native-fs';
import { uploadFiles } from './upload';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn(), stopUpload: jest.fn(), uploadFiles: jest.fn() }));
jest.useFakeTimers();

const JOB_ID = 7;

const REQUEST = {
  url: 'https://api.runback.test/upload',
  parts: [{ fieldName: 'clip', uri: 'file:///documents/clip.mp4', mimeType: 'video/mp4' }],
};

function mockJobResult(createResult) {
  startUpload.mockImplementation(() => ({ jobId: JOB_ID, promise: createResult() }));
}

async function startPendingUpload(options) {
  mockJobResult(() => new Promise(() => undefined));
  const onProgress = jest.fn();
  const onError = jest.fn();
  uploadFiles({ ...REQUEST, onProgress, ...options }).catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return { onProgress, onError };
}

function emitProgress(jobId, totalBytesSent) {
  startUpload.mock.lastCall[0].progress({ jobId, totalBytesSent, totalBytesExpectedToSend: 100 });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  exists.mockResolvedValue(true);
  mockJobResult(async () => ({ statusCode: 201, body: '{}' }));
});

it('resolves with the response', async () => {
  expect(await uploadFiles(REQUEST)).toEqual({ status: 201, body: '{}' });
});

it('passes paths without the file scheme', async () => {
  await uploadFiles(REQUEST);

  expect(startUpload.mock.lastCall[0].files).toEqual([
    { name: 'clip', filename: 'clip.mp4', filepath: '/documents/clip.mp4', filetype: 'video/mp4' },
  ]);
});

it('resolves with an error status, for which the library rejects', async () => {
  const result = { statusCode: 413, body: '{"code":"payload_too_large"}' };
  mockJobResult(() => Promise.reject(Object.assign(new Error('Payload Too Large'), { result })));

  expect(await uploadFiles(REQUEST)).toEqual({ status: 413, body: '{"code":"payload_too_large"}' });
});

it('rejects when the library resolves without a status', async () => {
  mockJobResult(async () => ({ body: '' }));

  await expect(uploadFiles(REQUEST)).rejects.toThrow('the upload received no response');
});

it('rejects when the connection fails', async () => {
  mockJobResult(() => Promise.reject(new Error('Connection reset')));

  await expect(uploadFiles(REQUEST)).rejects.toThrow('Connection reset');
});

it('rejects a part whose file is missing', async () => {
  exists.mockResolvedValue(false);

  await expect(uploadFiles(REQUEST)).rejects.toThrow('part clip has no file at /documents/clip.mp4');
});

it('ignores the progress of other uploads', async () => {
  const { onProgress } = await startPendingUpload();

  emitProgress(JOB_ID + 1, 90);
  emitProgress(JOB_ID, 25);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('rejects after a minute without progress', async () => {
  const { onError } = await startPendingUpload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onError).toHaveBeenCalledWith(new Error('the upload stalled for 60000 ms'));
});

it('lets a slow upload continue while it makes progress', async () => {
  const { onError } = await startPendingUpload();

  await jest.advanceTimersByTimeAsync(50_000);
  emitProgress(JOB_ID, 1);
  await jest.advanceTimersByTimeAsync(50_000);

  expect(onError).not.toHaveBeenCalled();
});

it('does not stop a job that has finished', async () => {
  await uploadFiles(REQUEST);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(stopUpload).not.toHaveBeenCalled();
});

it('stops the job when the signal aborts', async () => {
  const controller = new AbortController();
  await startPendingUpload({ signal: controller.signal });

  controller.abort();

  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});

it('reports no progress after an abort', async () => {
  const controller = new AbortController();
  const { onProgress } = await startPendingUpload({ signal: controller.signal });

  controller.abort();
  emitProgress(JOB_ID, 50);

  expect(onProgress).not.toHaveBeenCalled();
});

it('starts no job when the signal has already aborted', async () => {
  await startPendingUpload({ signal: AbortSignal.abort() });

  expect(startUpload).not.toHaveBeenCalled();
});
