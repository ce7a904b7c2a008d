import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { listHostedGuests } from './guestQueries.ts';
import { guestLinkQuerySchema, guestLinkSchema, guestSchema, newGuestLinkSchema } from './schemas.ts';
import { acceptGuestLink, cancelGuestLink, createGuestLink, getGuestLink, listGuestLinks } from './service.ts';

export function registerGuestLinkRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/guests',
    {
      schema: {
        summary: 'List the named guests of the games that the signed-in user hosted, most recent first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(guestSchema) },
      },
    },
    async ({ userId, query }) => {
      const guests = await listHostedGuests(dependencies.database, userId, query);
      return createPage(guests, query.limit, guest => ({ timestamp: guest.lastPlayedAt, id: guest.guestId }));
    },
  );

  app.get(
    '/guest-links',
    {
      schema: {
        summary: "List pending offers of guests' games, newest first",
        description: 'A `friends.updated` frame reports each change to both users of an offer.',
        querystring: guestLinkQuerySchema,
        response: { 200: createPageSchema(guestLinkSchema) },
      },
    },
    ({ userId, query }) => listGuestLinks(dependencies, userId, query),
  );

  app.post(
    '/guest-links',
    {
      schema: {
        summary: "Offer a guest's games to a friend or a squad member",
        description: "It cancels the sender's pending offer of the same guest.",
        body: newGuestLinkSchema,
        response: { 201: guestLinkSchema },
      },
    },
    async ({ userId, body }, reply) => {
      await createGuestLink(dependencies, userId, body);
      return reply.code(201).send(await getGuestLink(dependencies, body.id, userId));
    },
  );

  app.post(
    '/guest-links/:id/accept',
    {
      schema: {
        summary: "Accept a guest's games",
        description:
          "It moves the games that the sender hosted or that belong to the sender's squads, and skips those that " +
          'already have the recipient.',
        params: idParamsSchema,
        response: { 200: guestLinkSchema },
      },
    },
    async ({ userId, params }) => {
      await acceptGuestLink(dependencies, params.id, userId);
      return getGuestLink(dependencies, params.id, userId);
    },
  );

  app.delete(
    '/guest-links/:id',
    { schema: { summary: 'Decline or withdraw an offer', params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await cancelGuestLink(dependencies, params.id, userId);
      return reply.code(204).send();
    },
  );
}
