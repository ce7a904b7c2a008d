import type { App } from '../../app.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import {
  countUnreadNotifications,
  getNotificationSettings,
  listNotifications,
  listPendingNotifications,
} from './readQueries.ts';
import { toNotificationPage } from './responses.ts';
import {
  acknowledgeBodySchema,
  markReadBodySchema,
  notificationSchema,
  notificationSettingsSchema,
  unreadCountResponseSchema,
} from './schemas.ts';
import { markNotificationsRead } from './service.ts';
import { deletePendingNotifications, upsertNotificationSettings } from './writeQueries.ts';

const notificationPageSchema = createPageSchema(notificationSchema);

function registerListRoutes(app: App, dependencies: Dependencies): void {
  const { database, urlSigner } = dependencies;

  app.get(
    '/notifications',
    {
      schema: {
        summary: 'List notifications, newest first',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    async ({ userId, query }) =>
      toNotificationPage(urlSigner, await listNotifications(database, userId, query), query.limit),
  );

  app.get(
    '/notifications/unread-count',
    { schema: { summary: 'Count unread notifications', response: { 200: unreadCountResponseSchema } } },
    ({ userId }) => countUnreadNotifications(database, userId),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark notifications read', body: markReadBodySchema, response: { 204: noContentSchema } } },
    async ({ userId, body }, reply) => {
      await markNotificationsRead(dependencies, userId, body.ids);
      return reply.code(204).send();
    },
  );
}

function registerPendingRoutes(app: App, { database, urlSigner }: Dependencies): void {
  app.get(
    '/notifications/pending',
    {
      schema: {
        summary: 'List the unread notifications that this device has not acknowledged, oldest first',
        description: 'Covers those created since the bearer token registered a device with `POST /devices`.',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    async ({ authTokenId, query }) =>
      toNotificationPage(urlSigner, await listPendingNotifications(database, authTokenId, query), query.limit),
  );

  app.post(
    '/notifications/acknowledge',
    {
      schema: {
        summary: 'Record that this device has displayed notifications, which stay unread',
        body: acknowledgeBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ authTokenId, body }, reply) => {
      await deletePendingNotifications(database, authTokenId, body.ids);
      return reply.code(204).send();
    },
  );
}

function registerSettingsRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/me/notification-settings',
    { schema: { summary: 'Get the notification settings', response: { 200: notificationSettingsSchema } } },
    ({ userId }) => getNotificationSettings(database, userId),
  );

  app.put(
    '/me/notification-settings',
    {
      schema: {
        summary: 'Set the notification settings',
        body: notificationSettingsSchema,
        response: { 200: notificationSettingsSchema },
      },
    },
    async ({ userId, body }) => {
      await upsertNotificationSettings(database, userId, body);
      return body;
    },
  );
}

export function registerNotificationRoutes(app: App, dependencies: Dependencies): void {
  registerListRoutes(app, dependencies);
  registerPendingRoutes(app, dependencies);
  registerSettingsRoutes(app, dependencies);
}
