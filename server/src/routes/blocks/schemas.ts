import { z } from 'zod';
import { responseTimestampSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

export const blockSchema = z
  .object({ user: userSummarySchema, createdAt: responseTimestampSchema })
  .meta({ id: 'Block' });
