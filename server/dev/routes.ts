import { z } from 'zod';
import type { App } from '../src/app.ts';
import { identifierSchema, idSchema } from '../src/lib/schemas.ts';
import type { RecordingPushSender } from './fakes/recordingPushSender.ts';
import type { SmtpInbox } from './smtpInbox.ts';

export function registerDevelopmentRoutes(app: App, inbox: SmtpInbox, pushSender: RecordingPushSender): void {
  app.get(
    '/dev/mail',
    { config: { access: 'public' }, schema: { querystring: z.object({ to: identifierSchema.optional() }) } },
    ({ query }) => ({
      items: inbox.mails.filter(mail => query.to === undefined || mail.to === query.to),
      nextCursor: null,
    }),
  );

  app.get(
    '/dev/pushes',
    { config: { access: 'public' }, schema: { querystring: z.object({ userId: idSchema }) } },
    ({ query }) => ({
      items: pushSender.messages.filter(message => message.userId === query.userId).reverse(),
      nextCursor: null,
    }),
  );
}
