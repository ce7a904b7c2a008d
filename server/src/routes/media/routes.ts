import send from '@fastify/send';
import { z } from 'zod';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { getRelativeMediaPath, MEDIA_TABLE_NAMES } from '../../lib/mediaStore.ts';
import { idSchema } from '../../lib/schemas.ts';
import { signatureQuerySchema } from '../../lib/urlSigner.ts';

const mediaParamsSchema = z.object({
  tableName: z.enum(MEDIA_TABLE_NAMES),
  id: idSchema,
  fileName: z.string().regex(/^\w+\.\w+$/),
});

export function registerMediaRoutes(app: App, { mediaStore, urlSigner }: Dependencies): void {
  app.get(
    '/media/:tableName/:id/:fileName',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download a file by its signed URL, with Range support',
        params: mediaParamsSchema,
        querystring: signatureQuerySchema,
      },
    },
    async (request, reply) => {
      const relativePath = getRelativeMediaPath(request.params);
      urlSigner.verifySignature(`/media/${relativePath}`, request.query);

      const file = await send(request.raw, relativePath, { root: mediaStore.rootDirectory, cacheControl: false });
      if (file.statusCode === 404) {
        throw createNotFoundError('file', relativePath);
      }
      if (file.statusCode === 412 || file.statusCode === 416) {
        const contentRange = file.headers['Content-Range'];
        return reply
          .code(file.statusCode)
          .headers(contentRange ? { 'content-range': contentRange } : {})
          .send({ code: 'validation_failed', message: 'the file does not satisfy the Range or precondition header' });
      }
      if (file.type === 'error') {
        throw file.metadata.error;
      }
      return reply
        .code(file.statusCode)
        .headers({ ...file.headers, 'cache-control': 'private, max-age=43200, immutable' })
        .send(file.stream);
    },
  );
}
