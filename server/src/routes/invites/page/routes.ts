import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../../../app.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError, type ErrorCode } from '../../../lib/errors.ts';
import type { CodeAttemptRunner } from '../codeRateLimit.ts';
import { inviteCodeParamsSchema } from '../schemas.ts';
import { getInvitePreview } from '../service.ts';
import { fontNameSchema, readFont } from './fonts.ts';
import { renderErrorPage, renderInvitePage, type PageText } from './template.ts';

const PAGE_TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, PageText>> = {
  invalid_invite_code: {
    heading: 'This invite doesn’t work anymore',
    subheading: 'The code may have been reset. Ask someone in the squad for a new link.',
  },
  rate_limited: { heading: 'Too many tries', subheading: 'Wait a few minutes, then open your invite again.' },
};

function sendPage(reply: FastifyReply, statusCode: number, html: string): FastifyReply {
  return reply.code(statusCode).type('text/html; charset=utf-8').send(html);
}

export function registerInvitePageRoutes(
  app: App,
  dependencies: Dependencies,
  runCodeAttempt: CodeAttemptRunner,
): void {
  app.get(
    '/invite/:code',
    {
      config: { access: 'public' },
      schema: { summary: 'Show the HTML page of an invite link', params: inviteCodeParamsSchema },
    },
    async (request, reply) => {
      const { code } = request.params;
      try {
        const squad = await runCodeAttempt(request, () => getInvitePreview(dependencies, null, code));
        return sendPage(reply, 200, renderInvitePage(dependencies.config, squad, code));
      } catch (error) {
        const pageText = error instanceof ApiError && PAGE_TEXT_BY_ERROR_CODE[error.code];
        if (!pageText) {
          throw error;
        }
        return sendPage(reply, error.statusCode, renderErrorPage(dependencies.config, pageText));
      }
    },
  );

  app.get(
    '/fonts/:name',
    {
      config: { access: 'public' },
      schema: { summary: 'Download a font of the invite page', params: z.object({ name: fontNameSchema }) },
    },
    async ({ params }, reply) => {
      const font = await readFont(params.name);
      return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
    },
  );
}
