export interface UploadPart {
  fieldName: string;
  uri: string;
  mimeType: string;
}

export interface UploadRequest {
  url: string;
  headers?: Record<string, string>;
  parts: UploadPart[];
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Stored files are addressed by `fileName`, because the documents directory moves when an iOS app is updated. */
export interface Files {
  /** Moves the temporary file at `uri` into storage that survives a restart. */
  storeFile(uri: string, fileName: string): Promise<void>;
  /** Returns null when the file does not exist. */
  findFileUri(fileName: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Does nothing when no file exists at `uri`. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Sends a multipart POST. Resolves for every HTTP status; rejects when no response arrives or the transfer stalls. */
  uploadFiles(request: UploadRequest): Promise<UploadResponse>;
}
