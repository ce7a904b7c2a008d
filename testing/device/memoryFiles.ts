import type { Files, UploadRequest, UploadResponse } from '@device/files';

/** `uploadFiles` rejects until a test gives it a response. */
export function createMemoryFiles() {
  const fileNames = new Set<string>();
  const files = {
    storeFile: async (_uri, fileName) => void fileNames.add(fileName),
    findFileUri: async fileName => (fileNames.has(fileName) ? `file:///documents/${fileName}` : null),
    deleteFile: async fileName => void fileNames.delete(fileName),
    deleteTemporaryFile: jest.fn<Promise<void>, [string]>().mockResolvedValue(undefined),
    uploadFiles: jest
      .fn<Promise<UploadResponse>, [UploadRequest]>()
      .mockRejectedValue(new Error('the upload received no response')),
  } satisfies Files;
  return { ...files, fileNames };
}
