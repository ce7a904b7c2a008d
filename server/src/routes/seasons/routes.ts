import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getActiveSeason, getSeason, listSeasons } from './readService.ts';
import {
  activeSeasonResponseSchema,
  endSeasonBodySchema,
  newSeasonSchema,
  seasonSchema,
  seasonSummarySchema,
  seasonUpdateSchema,
} from './schemas.ts';
import { endSeason, startSeason, updateSeason } from './service.ts';

export function registerSeasonRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/squads/:id/seasons',
    {
      schema: {
        summary: "List a squad's seasons, the active one first and then the most recent",
        params: idParamsSchema,
        response: { 200: createPageSchema(seasonSummarySchema) },
      },
    },
    async ({ params, userId }) => ({ items: await listSeasons(dependencies, userId, params.id), nextCursor: null }),
  );

  app.get(
    '/squads/:id/active-season',
    {
      schema: {
        summary: "Get a squad's active season with its standings, if it has one",
        params: idParamsSchema,
        response: { 200: activeSeasonResponseSchema },
      },
    },
    async ({ params, userId }) => ({ season: await getActiveSeason(dependencies, userId, params.id) }),
  );

  app.post(
    '/seasons',
    {
      schema: {
        summary: 'Start a season, as an admin',
        description: "The squad's final games in the date range that have no season are added to it.",
        body: newSeasonSchema,
        response: { 201: seasonSchema },
      },
    },
    async ({ body, userId }, reply) => reply.code(201).send(await startSeason(dependencies, userId, body)),
  );

  app.get(
    '/seasons/:id',
    { schema: { summary: 'Get a season with its standings', params: idParamsSchema, response: { 200: seasonSchema } } },
    ({ params, userId }) => getSeason(dependencies, userId, params.id),
  );

  app.patch(
    '/seasons/:id',
    {
      schema: {
        summary: "Change an active season's name, dates or sport, as an admin",
        description: 'Games that no longer fit leave the season. Final games that fit and have no season are added.',
        params: idParamsSchema,
        body: seasonUpdateSchema,
        response: { 200: seasonSchema },
      },
    },
    ({ params, body, userId }) => updateSeason(dependencies, userId, { seasonId: params.id, ...body }),
  );

  app.post(
    '/seasons/:id/end',
    {
      schema: {
        summary: 'End a season and store its standings and champion, as an admin',
        params: idParamsSchema,
        body: endSeasonBodySchema,
        response: { 200: seasonSchema },
      },
    },
    ({ params, body, userId }) => endSeason(dependencies, userId, { seasonId: params.id, ...body }),
  );
}
