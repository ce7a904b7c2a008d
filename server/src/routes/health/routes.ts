import sql from 'sql-template-tag';
import { z } from 'zod';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../lib/errors.ts';

export function registerHealthRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      try {
        await database.executeStatement(sql`SELECT 1`);
      } catch {
        throw new ApiError('service_unavailable', 'the database is unreachable');
      }
      return { status: 'ok' as const };
    },
  );
}
