import { z } from 'zod';
import { responseIdSchema } from '../../lib/schemas.ts';

export const imageUploadQuerySchema = z.object({
  kind: z.enum(['avatar', 'photo']).describe('An avatar is cropped to a square. A photo keeps its aspect ratio.'),
});

export const imageSchema = z
  .object({ id: responseIdSchema, url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'Image' });

export type ImageKind = z.infer<typeof imageUploadQuerySchema>['kind'];
export type Image = z.infer<typeof imageSchema>;
