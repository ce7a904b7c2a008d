import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from '../app.ts';

/** Compiles each route's zod schemas once. Parsing a response also strips every field that its schema does not declare. */
export function registerSchemaCompilers(app: App): void {
  app.setValidatorCompiler<z.ZodType>(route => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return response => JSON.stringify(compiledSchema.parse(response));
  });
}
