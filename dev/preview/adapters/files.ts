import type { Files, UploadPart, UploadRequest, UploadResponse } from '@device/files';
import { runWhileOnline } from './network';
import { toProxiedUrl } from './proxy';

const CACHE_NAME = 'files';

const objectUrlByFileName = new Map<string, string>();

function getCacheKey(fileName: string): string {
  return `/files/${encodeURIComponent(fileName)}`;
}

async function createFormData(parts: UploadPart[]): Promise<FormData> {
  const formData = new FormData();
  for (const { fieldName, uri, mimeType } of parts) {
    const response = await fetch(uri);
    formData.append(fieldName, new File([await response.blob()], fieldName, { type: mimeType }));
  }
  return formData;
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
async function sendUpload(request: UploadRequest, signal: AbortSignal): Promise<UploadResponse> {
  const formData = await createFormData(request.parts);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', toProxiedUrl(request.url));
    for (const [name, value] of Object.entries(request.headers ?? {})) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = event => request.onProgress?.(event.loaded / event.total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new Error('the upload received no response'));
    xhr.onabort = () => reject(new Error('the upload was aborted'));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(formData);
  });
}

export const files: Files = {
  async storeFile(uri, fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(fileName), await fetch(uri));
    objectUrlByFileName.set(fileName, uri);
  },
  async findFileUri(fileName) {
    const response = await caches.match(getCacheKey(fileName));
    if (!response) {
      return null;
    }
    const objectUrl = objectUrlByFileName.get(fileName) ?? URL.createObjectURL(await response.blob());
    objectUrlByFileName.set(fileName, objectUrl);
    return objectUrl;
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(fileName));
    objectUrlByFileName.delete(fileName);
  },
  deleteTemporaryFile: uri => Promise.resolve(URL.revokeObjectURL(uri)),
  uploadFiles: request => runWhileOnline(request.signal, signal => sendUpload(request, signal)),
};
