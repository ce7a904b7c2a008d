import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireDatabaseTimeZone } from '../../lib/timeZones.ts';
import { formatGamesCsv } from './gamesCsv.ts';
import { listExportedGames } from './queries.ts';
import { csvResponseSchema, exportQuerySchema } from './schemas.ts';

export function registerExportRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/me/games.csv',
    {
      schema: {
        summary: 'Export the final games that the signed-in user played or hosted',
        querystring: exportQuerySchema,
        response: { 200: csvResponseSchema },
      },
    },
    async ({ userId, query }, reply) => {
      await requireDatabaseTimeZone(database, query.timeZone);
      const csv = formatGamesCsv(await listExportedGames(database, userId, query.timeZone));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="runback-games.csv"')
        .send(csv);
    },
  );
}
