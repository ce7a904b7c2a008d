import { z } from 'zod';

const MAX_TOKEN_LENGTH = 1024;

export const deviceSchema = z
  .object({
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'expected printable ASCII without spaces'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });

export type Device = z.infer<typeof deviceSchema>;
