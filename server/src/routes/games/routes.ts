import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getGame } from './detail.ts';
import { createEventAppender, deleteEvent } from './eventService.ts';
import { listGames } from './list.ts';
import type { GameRequest } from './queries.ts';
import {
  eventParamsSchema,
  gameEndSchema,
  gameListQuerySchema,
  gameUpdateSchema,
  newEventsSchema,
  newGameSchema,
} from './requestSchemas.ts';
import { gameListItemSchema, gameSchema } from './schemas.ts';
import { createGame, deleteGame, finalizeGame, updateGame } from './service.ts';
import { withdrawFromGame } from './withdrawals.ts';

function toGameRequest({ params, userId }: { params: { id: string }; userId: string }): GameRequest {
  return { gameId: params.id, userId };
}

export function registerGameRoutes(app: App, dependencies: Dependencies): void {
  const appendEvents = createEventAppender(dependencies);

  app.post(
    '/games',
    { schema: { summary: 'Start a game', body: newGameSchema, response: { 201: gameSchema } } },
    async ({ userId, body }, reply) => {
      await createGame(dependencies, userId, body);
      return reply.code(201).send(await getGame(dependencies, { gameId: body.id, userId }));
    },
  );

  app.get(
    '/games',
    {
      schema: {
        summary: 'List visible games, newest first',
        description:
          'Without `userId`, `squadId`, `seasonId` and `runId` it lists the games that the viewer hosts or plays in, ' +
          "and with `status=live` also the live games of the viewer's squads.",
        querystring: gameListQuerySchema,
        response: { 200: createPageSchema(gameListItemSchema) },
      },
    },
    request => listGames(dependencies.database, request.userId, request.query),
  );

  app.get(
    '/games/:id',
    { schema: { summary: 'Get a game', params: idParamsSchema, response: { 200: gameSchema } } },
    request => getGame(dependencies, toGameRequest(request)),
  );

  app.put(
    '/games/:id',
    {
      schema: {
        summary: "Replace a game's players, timer and settings",
        description:
          'The events of a player who changes team follow that player. The scoring events of an omitted player ' +
          'become team events with the same ids, and their other events are deleted. `sport` is immutable.',
        params: idParamsSchema,
        body: gameUpdateSchema,
        response: { 200: gameSchema },
      },
    },
    async request => {
      await updateGame(dependencies, toGameRequest(request), request.body);
      return getGame(dependencies, toGameRequest(request));
    },
  );

  app.delete(
    '/games/:id',
    {
      schema: {
        summary: 'Delete a game',
        description: "Accepts an unknown id. The caller's later writes to the id answer game_deleted.",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteGame(dependencies, toGameRequest(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/games/:id/events',
    {
      schema: {
        summary: 'Add events to a game',
        description: 'An event whose id is stored or deleted is ignored. One invalid event rejects the whole request.',
        params: idParamsSchema,
        body: newEventsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await appendEvents({ ...toGameRequest(request), events: request.body.events });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/games/:id/events/:eventId',
    { schema: { summary: 'Delete an event', params: eventParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteEvent(dependencies, toGameRequest(request), request.params.eventId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/games/:id/final',
    { schema: { summary: 'End a game', params: idParamsSchema, body: gameEndSchema, response: { 200: gameSchema } } },
    async request => {
      await finalizeGame(dependencies, toGameRequest(request), request.body);
      return getGame(dependencies, toGameRequest(request));
    },
  );

  app.delete(
    '/games/:id/players/me',
    {
      schema: {
        summary: 'Replace the signed-in user in a game with an unnamed guest',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withdrawFromGame(dependencies, toGameRequest(request));
      return reply.code(204).send();
    },
  );
}
