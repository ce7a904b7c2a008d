import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { signatureQuerySchema } from '../../lib/urlSigner.ts';
import { highlightUploadSchema, newHighlightSchema } from './schemas.ts';
import { getHighlight } from './service.ts';
import { readUploadBody } from './uploadBody.ts';
import { createHighlight, storeUpload } from './uploadService.ts';

function getUploadPath(highlightId: string): string {
  return `/highlights/${highlightId}/upload`;
}

export function registerUploadRoutes(app: App, dependencies: Dependencies): void {
  const { urlSigner } = dependencies;

  app.post(
    '/highlights',
    {
      schema: {
        summary: "Create a highlight as the game's host or a player, and get its upload URL",
        description:
          'Send it before each upload attempt: a repeated request returns a fresh `uploadUrl`. ' +
          'Rejections: highlight_limit_reached, clip_too_long.',
        body: newHighlightSchema,
        response: { 201: highlightUploadSchema },
      },
    },
    async ({ userId, body }, reply) => {
      await createHighlight(dependencies, userId, body);
      const highlight = await getHighlight(dependencies, userId, body.id);
      const uploadUrl = highlight.uploadState === 'uploaded' ? null : urlSigner.signPath(getUploadPath(body.id));
      return reply.code(201).send({ highlight, uploadUrl });
    },
  );

  app.post(
    '/highlights/:id/upload',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Upload the multipart file parts `clip` (MP4 or QuickTime) and `thumbnail` to a signed upload URL',
        description:
          'Rejections: invalid_clip, invalid_image, clip_too_long, payload_too_large, highlight_limit_reached.',
        params: idParamsSchema,
        querystring: signatureQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      urlSigner.verifySignature(getUploadPath(request.params.id), request.query);
      await storeUpload(dependencies, request.params.id, destination => readUploadBody(request, destination));
      return reply.code(204).send();
    },
  );
}
