import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { identifierSchema, responseIdSchema } from '../../lib/schemas.ts';

const emailSchema = identifierSchema.max(LIMITS.email.maxLength).pipe(z.email());

const codeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d*$/)
  .length(LIMITS.signIn.codeLength)
  .describe('Spaces and hyphens are ignored.');

export const startSignInBodySchema = z.object({ email: emailSchema });
export const verifySignInBodySchema = z.object({ email: emailSchema, code: codeSchema });
export const credentialsSchema = z.object({ token: z.string(), userId: responseIdSchema }).meta({ id: 'Credentials' });

export type Credentials = z.infer<typeof credentialsSchema>;
