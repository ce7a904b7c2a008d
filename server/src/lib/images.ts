import sharp, { type ResizeOptions } from 'sharp';
import sql from 'sql-template-tag';
import { LIMITS } from '../catalog/limits.ts';
import type { Queryable } from './database.ts';
import { createFieldError } from './errors.ts';
import { getMediaUrl, type MediaKey } from './mediaStore.ts';
import type { UrlSigner } from './urlSigner.ts';

export interface EncodedImage {
  content: Buffer;
  width: number;
  height: number;
}

/** True when no avatar, squad photo or message uses the `images` row in scope. */
export const UNREFERENCED_IMAGE_CONDITION = sql`
  NOT EXISTS (SELECT FROM users WHERE avatar_image_id = images.id)
  AND NOT EXISTS (SELECT FROM squads WHERE photo_image_id = images.id)
  AND NOT EXISTS (SELECT FROM messages WHERE image_id = images.id)`;

// Uploads are untrusted, so every decoder is off except those of the accepted formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp', 'VipsForeignLoadNsgif'],
});

export function getImageKey(imageId: string): MediaKey {
  return { tableName: 'images', id: imageId, fileName: 'image.jpg' };
}

export function getImageUrl(urlSigner: UrlSigner, imageId: string): string {
  return getMediaUrl(urlSigner, getImageKey(imageId));
}

/** Re-encodes `input` as an upright JPEG without metadata. Throws invalid_image for `fieldName`. */
export async function encodeImage(input: Buffer, size: ResizeOptions, fieldName: string): Promise<EncodedImage> {
  try {
    const { data, info } = await sharp(input, { limitInputPixels: LIMITS.image.maxPixelCount, autoOrient: true })
      .resize(size)
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
  } catch {
    const message = `expected a JPEG, PNG, WebP or GIF image of at most ${LIMITS.image.maxPixelCount} pixels`;
    throw createFieldError(fieldName, message, 'invalid_image');
  }
}

/** Throws validation_failed for `fieldName` unless `ownerId` uploaded `imageId`. */
export async function requireOwnImage(
  database: Queryable,
  { imageId, ownerId, fieldName }: { imageId: string; ownerId: string; fieldName: string },
): Promise<void> {
  const isOwnImage = await database.hasRow(sql`SELECT FROM images WHERE id = ${imageId} AND owner_id = ${ownerId}`);
  if (!isOwnImage) {
    throw createFieldError(fieldName, `image ${imageId} was not uploaded by user ${ownerId}`);
  }
}
