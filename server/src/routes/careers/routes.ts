import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, sportFilterSchema } from '../../lib/schemas.ts';
import { careerInsightsSchema, careerSchema } from './schemas.ts';
import { getCareer, getCareerInsights } from './service.ts';

export function registerCareerRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/users/:id/career',
    {
      schema: {
        summary: "Get a user's overall record and splits by sport",
        params: idParamsSchema,
        response: { 200: careerSchema },
      },
    },
    ({ params }) => getCareer(dependencies, params.id),
  );

  app.get(
    '/users/:id/insights',
    {
      schema: {
        summary: "Get a user's streaks, personal bests, win percentage history and teammate records",
        params: idParamsSchema,
        querystring: sportFilterSchema,
        response: { 200: careerInsightsSchema },
      },
    },
    ({ userId: viewerId, params, query }) =>
      getCareerInsights(dependencies, { userId: params.id, viewerId, sport: query.sport }),
  );
}
