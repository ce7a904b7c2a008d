import type { FastifyRequest } from 'fastify';
import type { App } from '../../app.ts';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../lib/errors.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { imageSchema, imageUploadQuerySchema } from './schemas.ts';
import { storeImage } from './service.ts';

/** Returns an empty buffer when the body has no file part. */
async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: LIMITS.image.maxBytes, files: 1, fields: 0 } });
    const content = part ? await part.toBuffer() : Buffer.alloc(0);
    // toBuffer does not throw when the limit falls between two chunks.
    if (part?.file.truncated) {
      throw new request.server.multipartErrors.RequestFileTooLargeError();
    }
    return content;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createFieldError('file', `exceeds ${LIMITS.image.maxBytes} bytes`, 'payload_too_large');
    }
    throw createFieldError('file', 'expected a complete multipart body with one file part');
  }
}

export function registerImageRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/images/:id',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Upload an image as the multipart part `file`',
        params: idParamsSchema,
        querystring: imageUploadQuerySchema,
        response: { 201: imageSchema },
      },
    },
    async (request, reply) => {
      const input = await readFilePart(request);
      const upload = { id: request.params.id, ownerId: request.userId, kind: request.query.kind, input };
      return reply.code(201).send(await storeImage(dependencies, upload));
    },
  );
}
