import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { newReportSchema, reportSchema } from './schemas.ts';
import { createReport } from './service.ts';

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a user, a message or a highlight to the operator',
        body: newReportSchema,
        response: { 201: reportSchema },
      },
    },
    async ({ userId, body }, reply) => reply.code(201).send(await createReport(dependencies, userId, body)),
  );
}
