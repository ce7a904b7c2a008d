import { z } from 'zod';
import { timeZoneSchema } from '../../lib/timeZones.ts';

export const exportQuerySchema = z.object({ timeZone: timeZoneSchema.prefault('UTC') });

export const csvResponseSchema = { content: { 'text/csv': { schema: z.string() } } };
