import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { registerFilmRoomRoutes } from './filmRoomRoutes.ts';
import { pinHighlight, unpinHighlight } from './pinService.ts';
import { highlightSchema, reelHighlightSchema } from './schemas.ts';
import { deleteOwnHighlight, getHighlight, listGameHighlights, listReel, removeOwnTag } from './service.ts';
import { registerUploadRoutes } from './uploadRoutes.ts';

function registerReadRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/highlights/:id',
    { schema: { summary: 'Get a highlight', params: idParamsSchema, response: { 200: highlightSchema } } },
    ({ userId, params }) => getHighlight(dependencies, userId, params.id),
  );

  app.get(
    '/games/:id/highlights',
    {
      schema: {
        summary: "List a game's highlights in the order of recording",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(highlightSchema) },
      },
    },
    ({ userId, params, query }) => listGameHighlights(dependencies, userId, params.id, query),
  );

  app.get(
    '/users/:id/highlights',
    {
      schema: {
        summary: "List a user's reel: the pins, then the other highlights, newest first",
        description: 'The first page holds every pin and at least one other highlight, also when `limit` is smaller.',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reelHighlightSchema) },
      },
    },
    ({ userId, params, query }) => listReel(dependencies, userId, params.id, query),
  );
}

function registerWriteRoutes(app: App, dependencies: Dependencies): void {
  const writeSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  app.delete(
    '/highlights/:id',
    { schema: { summary: 'Delete a highlight that the signed-in user uploaded', ...writeSchema } },
    async ({ userId, params }, reply) => {
      await deleteOwnHighlight(dependencies, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/highlights/:id/pin',
    { schema: { summary: "Pin a highlight of the signed-in user's reel", ...writeSchema } },
    async ({ userId, params }, reply) => {
      await pinHighlight(dependencies, { userId, highlightId: params.id });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/highlights/:id/pin',
    { schema: { summary: 'Unpin a highlight', ...writeSchema } },
    async ({ userId, params }, reply) => {
      await unpinHighlight(dependencies, { userId, highlightId: params.id });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/highlights/:id/tag',
    { schema: { summary: "Remove the signed-in user's tag from a highlight", ...writeSchema } },
    async ({ userId, params }, reply) => {
      await removeOwnTag(dependencies, { userId, highlightId: params.id });
      return reply.code(204).send();
    },
  );
}

export function registerHighlightRoutes(app: App, dependencies: Dependencies): void {
  registerUploadRoutes(app, dependencies);
  registerReadRoutes(app, dependencies);
  registerWriteRoutes(app, dependencies);
  registerFilmRoomRoutes(app, dependencies);
}
