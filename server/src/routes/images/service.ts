import type { ResizeOptions } from 'sharp';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../lib/errors.ts';
import { encodeImage, getImageKey, getImageUrl } from '../../lib/images.ts';
import { getImage, insertImage } from './queries.ts';
import type { Image, ImageKind } from './schemas.ts';

interface ImageUpload {
  id: string;
  ownerId: string;
  kind: ImageKind;
  input: Buffer;
}

const SIZE_BY_KIND: Record<ImageKind, ResizeOptions> = {
  avatar: { width: 512, height: 512, fit: 'cover' },
  photo: { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true },
};

/** A repeated upload of `id` by its owner returns the image that is already stored. */
export async function storeImage(
  dependencies: Dependencies,
  { id, ownerId, kind, input }: ImageUpload,
): Promise<Image> {
  const { database, clock, mediaStore, urlSigner } = dependencies;
  const { content, width, height } = await encodeImage(input, SIZE_BY_KIND[kind], 'file');

  const image = await database.runTransaction(async transaction => {
    if (await insertImage(transaction, { id, ownerId, width, height }, clock.getCurrentTime())) {
      await mediaStore.storeFile(getImageKey(id), content);
    }
    return getImage(transaction, id);
  });
  if (image.ownerId !== ownerId) {
    throw new ApiError('id_in_use', `image ${id} belongs to another user`);
  }
  return { ...image, url: getImageUrl(urlSigner, id) };
}
