import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import {
  identifierSchema,
  idSchema,
  lineSchema,
  responseIdSchema,
  responseTimestampSchema,
  sportSchema,
} from '../../lib/schemas.ts';

export const bannerColorSchema = z
  .enum(['indigo', 'blue', 'teal', 'orange', 'rose', 'purple'])
  .meta({ id: 'BannerColor' });

export const currentUserSchema = z
  .object({
    id: responseIdSchema,
    email: z.string(),
    handle: z.string().nullable().describe('Null until profile setup is complete.'),
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    sports: z.array(sportSchema),
    isPro: z.boolean(),
    proExpiresAt: responseTimestampSchema.nullable(),
    bannerColor: bannerColorSchema.nullable().describe('Null while `isPro` is false.'),
    pinnedHighlightIds: z.array(responseIdSchema).describe('Oldest pin first, without the pins that Pro expiry hides.'),
    createdAt: responseTimestampSchema,
  })
  .meta({ id: 'CurrentUser' });

export const profileUpdateSchema = z
  .object({
    handle: identifierSchema
      .min(LIMITS.handle.minLength)
      .max(LIMITS.handle.maxLength)
      .regex(new RegExp(LIMITS.handle.pattern)),
    displayName: lineSchema.min(1).max(LIMITS.name.maxLength),
    sports: z
      .array(sportSchema)
      .max(sportSchema.options.length)
      .overwrite(sports => [...new Set(sports)]),
    avatarImageId: idSchema.nullable(),
    bannerColor: bannerColorSchema.nullable(),
  })
  .partial();

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
