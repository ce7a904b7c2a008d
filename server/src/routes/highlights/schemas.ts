import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { pageQuerySchema } from '../../lib/pagination.ts';
import {
  idSchema,
  responseIdSchema,
  responseTimestampSchema,
  sportSchema,
  timestampSchema,
} from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { gameSchema } from '../games/schemas.ts';

const highlightGameSchema = gameSchema
  .pick({ id: true, sport: true, status: true, startedAt: true, scoreA: true, scoreB: true, squadName: true })
  .meta({ id: 'HighlightGame' });

export const highlightSchema = z
  .object({
    id: responseIdSchema,
    uploadState: z.enum(['pending', 'uploaded', 'failed']).describe('Lists hold only uploaded highlights.'),
    videoUrl: z.string().describe('Signed for at least 12 hours, as is `thumbnailUrl`. 404 before the upload.'),
    thumbnailUrl: z.string(),
    durationSec: z.int(),
    recordedAt: responseTimestampSchema,
    game: highlightGameSchema,
    uploader: userSummarySchema,
    taggedUsers: z.array(userSummarySchema),
    isPinned: z.boolean().describe("Pinned to the signed-in user's reel. The uploader and tagged users can pin."),
  })
  .meta({ id: 'Highlight' });

export const reelHighlightSchema = highlightSchema
  .extend({ isPinnedByOwner: z.boolean().describe('Pinned by the user whose reel this is.') })
  .meta({ id: 'ReelHighlight' });

export const newHighlightSchema = z.object({
  id: idSchema,
  gameId: idSchema,
  durationSec: z.number().min(0),
  taggedUserIds: z
    .array(idSchema)
    .max(LIMITS.game.maxPlayerCount)
    .describe('A user who is not a player of the game, or who blocked the uploader, is dropped.'),
  recordedAt: timestampSchema.optional().describe('Defaults to the current time, and is clamped to it.'),
});

export const highlightUploadSchema = z
  .object({
    highlight: highlightSchema,
    uploadUrl: z
      .string()
      .nullable()
      .describe('The signed URL of `POST /highlights/{id}/upload`, or null when the clip is already uploaded.'),
  })
  .meta({ id: 'HighlightUpload' });

export const filmRoomGameQuerySchema = pageQuerySchema.extend({ sport: sportSchema.optional() });

export const filmRoomQuerySchema = filmRoomGameQuerySchema.extend({
  gameId: idSchema.optional(),
  taggedUserId: idSchema.optional(),
});

export const filmRoomFiltersSchema = z
  .object({
    sports: z.array(z.object({ sport: sportSchema, highlightCount: z.int() })),
    taggedUsers: z.array(z.object({ user: userSummarySchema, highlightCount: z.int() })),
  })
  .meta({ id: 'FilmRoomFilters' });

export const filmRoomGameSchema = highlightGameSchema.extend({ highlightCount: z.int() }).meta({ id: 'FilmRoomGame' });

export type HighlightGame = z.infer<typeof highlightGameSchema>;
export type Highlight = z.infer<typeof highlightSchema>;
export type UploadState = Highlight['uploadState'];
export type ReelHighlight = z.infer<typeof reelHighlightSchema>;
export type NewHighlight = z.infer<typeof newHighlightSchema>;
export type HighlightUpload = z.infer<typeof highlightUploadSchema>;
export type FilmRoomQuery = z.infer<typeof filmRoomQuerySchema>;
export type FilmRoomFilters = z.infer<typeof filmRoomFiltersSchema>;
export type FilmRoomGame = z.infer<typeof filmRoomGameSchema>;
