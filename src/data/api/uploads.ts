import { v4 as createId } from 'uuid';
import type { Files, UploadRequest } from '@device/files';
import type { Image } from '@domain/generated/api';
import type { SessionContext } from '../session/sessionContext';
import { createResponseError, RequestError } from './errors';

interface ImageUpload {
  id: string;
  uri: string;
  kind: 'avatar' | 'photo';
}

/** Returns the JSON body of a multipart upload. Rejects with a RequestError, as ApiClient does. */
export async function sendUpload<Body>(files: Files, request: UploadRequest): Promise<Body> {
  const { status, body } = await files.uploadFiles(request).catch((error: unknown) => {
    throw new RequestError('network', `upload failed: ${String(error)}`);
  });
  const isApiSuccess = status === 204 || (status === 201 && body.startsWith('{'));
  if (!isApiSuccess) {
    throw createResponseError(status, body);
  }
  return JSON.parse(body || 'null') as Body;
}

export function uploadImage({ device, token }: SessionContext, { id, uri, kind }: ImageUpload): Promise<Image> {
  return sendUpload(device.files, {
    url: `${device.config.apiUrl}/images/${id}?kind=${kind}`,
    headers: { authorization: `Bearer ${token}` },
    parts: [{ fieldName: 'file', uri, mimeType: 'image/jpeg' }],
  });
}

/** The URI of a newly picked image, null to remove the current image, or undefined to keep it. */
export type AvatarChange = string | null | undefined;

/** Returns the value for a request's image id field. */
export async function uploadAvatarChange(
  session: SessionContext,
  change: AvatarChange,
): Promise<string | null | undefined> {
  if (typeof change !== 'string') {
    return change;
  }
  const image = await uploadImage(session, { id: createId(), uri: change, kind: 'avatar' });
  return image.id;
}
