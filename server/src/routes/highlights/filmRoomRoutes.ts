import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, createPageSchema } from '../../lib/pagination.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { getFilmRoomFiltersRow, listFilmRoomGameRows, listFilmRoomRows } from './filmRoomQueries.ts';
import { createHighlightPage, toHighlight } from './highlightRow.ts';
import {
  filmRoomFiltersSchema,
  filmRoomGameQuerySchema,
  filmRoomGameSchema,
  filmRoomQuerySchema,
  highlightSchema,
} from './schemas.ts';

export function registerFilmRoomRoutes(app: App, { database, clock, urlSigner }: Dependencies): void {
  app.get(
    '/film-room',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'List the highlights that the signed-in Pro user uploaded or is tagged in, newest first',
        querystring: filmRoomQuerySchema,
        response: { 200: createPageSchema(highlightSchema) },
      },
    },
    async ({ userId, query }) => {
      const rows = await listFilmRoomRows(database, { viewerId: userId, now: clock.getCurrentTime() }, query);
      const highlights = rows.map(row => toHighlight(urlSigner, row));
      return createHighlightPage(highlights, query.limit);
    },
  );

  app.get(
    '/film-room/filters',
    {
      config: { access: 'pro' },
      schema: {
        summary: "Get the options of the Film Room's sport and tagged player filters, most highlights first",
        response: { 200: filmRoomFiltersSchema },
      },
    },
    async ({ userId }) => {
      const { sports, taggedUsers } = await getFilmRoomFiltersRow(database, userId);
      return {
        sports,
        taggedUsers: taggedUsers.map(option => ({ ...option, user: toUserSummary(urlSigner, option.user) })),
      };
    },
  );

  app.get(
    '/film-room/games',
    {
      config: { access: 'pro' },
      schema: {
        summary: "List the options of the Film Room's game filter, newest first",
        querystring: filmRoomGameQuerySchema,
        response: { 200: createPageSchema(filmRoomGameSchema) },
      },
    },
    async ({ userId, query }) => {
      const games = await listFilmRoomGameRows(database, userId, query);
      return createPage(games, query.limit, ({ startedAt, id }) => ({ timestamp: startedAt, id }));
    },
  );
}
