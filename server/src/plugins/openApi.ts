import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { App } from '../app.ts';
import { errorResponseSchema } from '../lib/errors.ts';

/** Collects the route schemas for `app.swagger()`, and adds each route's security and error response. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Runback API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform(document) {
      const { schema = {}, route } = document;
      const response = { ...(schema.response as object), default: errorResponseSchema };
      const security = route.config?.access === 'public' ? [] : undefined;
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
