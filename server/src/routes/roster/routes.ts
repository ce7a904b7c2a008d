import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { listRosterRows, MAX_ROSTER_SIZE, RECENT_APPEARANCE_COUNT, RECENT_GAME_COUNT } from './queries.ts';
import { rosterEntrySchema } from './schemas.ts';

export function registerRosterRoutes(app: App, { database, urlSigner }: Dependencies): void {
  app.get(
    '/roster',
    {
      schema: {
        summary: 'List the players that the signed-in user can draft',
        description:
          `The viewer, friends, squad members, and the named guests among the last ${RECENT_APPEARANCE_COUNT} guest ` +
          'appearances in each squad and with the viewer as host. The viewer comes first, then the players of the ' +
          `viewer's last ${RECENT_GAME_COUNT} games, the most recent first. It does not page, and holds at most ` +
          `${MAX_ROSTER_SIZE} entries.`,
        response: { 200: createPageSchema(rosterEntrySchema) },
      },
    },
    async request => {
      const rows = await listRosterRows(database, request.userId);
      const items = rows.map(row => ({ ...row, user: row.user && toUserSummary(urlSigner, row.user) }));
      return { items, nextCursor: null };
    },
  );
}
