import { z } from 'zod';
import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getMemberRun } from './access.ts';
import { formatRunCalendar } from './calendar.ts';
import { cancelRun } from './cancellation.ts';
import { getRun, listRuns } from './reads.ts';
import { getRunRecap } from './recap.ts';
import { resolveRun } from './resolution.ts';
import { setRsvp } from './rsvps.ts';
import {
  newRunSchema,
  rsvpUpdateSchema,
  runCancellationSchema,
  runListQuerySchema,
  runRecapSchema,
  runResolutionSchema,
  runSchema,
  runSummarySchema,
  runUpdateSchema,
} from './schemas.ts';
import { createRun, updateRun } from './service.ts';

function registerReadRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/runs',
    {
      schema: {
        summary: "List the runs of the signed-in user's squads, or of one of them",
        querystring: runListQuerySchema,
        response: { 200: createPageSchema(runSummarySchema) },
      },
    },
    ({ query, userId }) => listRuns(dependencies, userId, query),
  );

  app.get(
    '/runs/:id',
    { schema: { summary: 'Get a run with its RSVPs', params: idParamsSchema, response: { 200: runSchema } } },
    ({ params, userId }) => getRun(dependencies, userId, params.id),
  );

  app.get(
    '/runs/:id/recap',
    {
      schema: {
        summary: "Get a run's final games, each player's record and points, and the top scorers",
        params: idParamsSchema,
        response: { 200: runRecapSchema },
      },
    },
    ({ params, userId }) => getRunRecap(dependencies, userId, params.id),
  );

  app.get(
    '/runs/:id/calendar.ics',
    {
      schema: {
        summary: 'Get a run as an iCalendar file with one event',
        params: idParamsSchema,
        response: { 200: { description: 'An iCalendar file', content: { 'text/calendar': { schema: z.string() } } } },
      },
    },
    async ({ params, userId }, reply) => {
      const run = await getMemberRun(dependencies.database, params.id, userId);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="run.ics"')
        .send(formatRunCalendar(run, dependencies.clock.getCurrentTime()));
    },
  );
}

function registerWriteRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/runs',
    {
      schema: {
        summary: 'Schedule a run and broadcast it to its squad',
        description: 'The host starts as `going`. A run whose start has passed is stored and not broadcast.',
        body: newRunSchema,
        response: { 201: runSchema },
      },
    },
    async ({ body, userId }, reply) => {
      await createRun(dependencies, userId, body);
      return reply.code(201).send(await getRun(dependencies, userId, body.id));
    },
  );

  app.patch(
    '/runs/:id',
    {
      schema: {
        summary: 'Edit a scheduled run, as its host or a squad admin',
        description: 'An absent field keeps its value, also in the later runs that `scope` covers.',
        params: idParamsSchema,
        body: runUpdateSchema,
        response: { 200: runSchema },
      },
    },
    async ({ params, body, userId }) => {
      await updateRun(dependencies, userId, params.id, body);
      return getRun(dependencies, userId, params.id);
    },
  );

  app.post(
    '/runs/:id/cancel',
    {
      schema: {
        summary: 'Cancel a run, as its host or a squad admin',
        params: idParamsSchema,
        body: runCancellationSchema,
        response: { 200: runSchema },
      },
    },
    async ({ params, body, userId }) => {
      await cancelRun(dependencies, userId, params.id, body.scope);
      return getRun(dependencies, userId, params.id);
    },
  );

  app.post(
    '/runs/:id/resolve',
    {
      schema: {
        summary: 'Record whether a started run was played, as its host or a squad admin',
        params: idParamsSchema,
        body: runResolutionSchema,
        response: { 200: runSchema },
      },
    },
    async ({ params, body, userId }) => {
      await resolveRun(dependencies, userId, params.id, body);
      return getRun(dependencies, userId, params.id);
    },
  );

  app.put(
    '/runs/:id/rsvp',
    {
      schema: {
        summary: 'Answer a run until its start',
        description:
          'On a full run, `going` joins the waitlist. From the start on, the request fails with `rsvp_closed`.',
        params: idParamsSchema,
        body: rsvpUpdateSchema,
        response: { 200: runSchema },
      },
    },
    async ({ params, body, userId }) => {
      await setRsvp(dependencies, userId, params.id, body.answer);
      return getRun(dependencies, userId, params.id);
    },
  );
}

export function registerRunRoutes(app: App, dependencies: Dependencies): void {
  registerReadRoutes(app, dependencies);
  registerWriteRoutes(app, dependencies);
}
