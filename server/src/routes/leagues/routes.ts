import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteLeagueInterest, getLeagueInterest, insertLeagueInterest } from './queries.ts';
import { leagueInterestSchema } from './schemas.ts';

export function registerLeagueRoutes(app: App, { database, clock }: Dependencies): void {
  app.get(
    '/me/league-interest',
    { schema: { summary: 'Get the Leagues notification setting', response: { 200: leagueInterestSchema } } },
    request => getLeagueInterest(database, request.userId),
  );

  app.put(
    '/me/league-interest',
    {
      schema: {
        summary: 'Set the Leagues notification setting',
        body: leagueInterestSchema,
        response: { 200: leagueInterestSchema },
      },
    },
    async ({ userId, body }) => {
      if (body.isInterested) {
        await insertLeagueInterest(database, userId, clock.getCurrentTime());
      } else {
        await deleteLeagueInterest(database, userId);
      }
      return body;
    },
  );
}
