import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';

export const userIdParamsSchema = z.object({ userId: idSchema });
