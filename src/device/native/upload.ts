import {
  exists,
  stopUpload,
  uploadFiles as startUpload,
  type UploadFileItemT,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import type { UploadPart, UploadRequest, UploadResponse } from '../files';
import { getFileName, toFilePath } from './fileUri';

/** The library sets no timeout on Android. */
const STALL_TIMEOUT_MS = 60_000;

async function createFileItem({ fieldName, uri, mimeType }: UploadPart): Promise<UploadFileItemT> {
  const filePath = toFilePath(uri);
  // On iOS the library would send the request without the missing part.
  if (!(await exists(filePath))) {
    throw new Error(`part ${fieldName} has no file at ${filePath}`);
  }
  return { name: fieldName, filename: getFileName(uri), filepath: filePath, filetype: mimeType };
}

async function readResponse(resultPromise: Promise<Partial<UploadResultT>>): Promise<UploadResponse> {
  // For a status of 400 or more, the library rejects with the response in `result`.
  const { statusCode, body = '' } = await resultPromise.catch((error: Error & { result?: UploadResultT }) => {
    if (!error.result) {
      throw error;
    }
    return error.result;
  });
  // On iOS a failed connection resolves without a status.
  if (!statusCode) {
    throw new Error('the upload received no response');
  }
  return { status: statusCode, body };
}

export async function uploadFiles({ url, headers, parts, onProgress, signal }: UploadRequest): Promise<UploadResponse> {
  const fileItems = await Promise.all(parts.map(createFileItem));
  if (signal?.aborted) {
    throw new Error('the upload was aborted before it started');
  }

  return new Promise((resolve, reject) => {
    let isActive = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const job = startUpload({
      toUrl: url,
      headers,
      files: fileItems,
      // Each upload receives the progress events of all uploads.
      progress({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
        if (isActive && jobId === job.jobId) {
          restartTimeout();
          onProgress?.(totalBytesSent / totalBytesExpectedToSend);
        }
      },
    });

    function restartTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => cancelJob(`the upload stalled for ${STALL_TIMEOUT_MS} ms`), STALL_TIMEOUT_MS);
    }

    function handleAbort(): void {
      cancelJob('the upload was aborted');
    }

    function stopMonitoring(): void {
      isActive = false;
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', handleAbort);
    }

    // Rejects without waiting for the job, which `stopUpload` does not interrupt on Android.
    function cancelJob(message: string): void {
      stopMonitoring();
      stopUpload(job.jobId);
      reject(new Error(message));
    }

    restartTimeout();
    signal?.addEventListener('abort', handleAbort);
    readResponse(job.promise).finally(stopMonitoring).then(resolve, reject);
  });
}
