import { z } from 'zod';
import { responseIdSchema, responseTimestampSchema, sportSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';

const rosterRecordSchema = z
  .object({ sport: sportSchema, winCount: z.int(), lossCount: z.int() })
  .meta({ id: 'RosterRecord' });

export const rosterEntrySchema = z
  .object({
    user: userSummarySchema.nullable().describe('Null for a guest.'),
    guestId: responseIdSchema.nullable(),
    guestName: z.string().nullable(),
    squadIds: z
      .array(responseIdSchema)
      .describe("The viewer's squads that the user is in, or that the guest played for."),
    lastPlayedAt: responseTimestampSchema
      .nullable()
      .describe("The start of a user's latest recent game with the viewer, or of a guest's latest recent appearance."),
    records: z
      .array(rosterRecordSchema)
      .describe("One per sport played. A guest's covers the recent appearances only."),
  })
  .meta({ id: 'RosterEntry' });

export type RosterEntry = z.infer<typeof rosterEntrySchema>;
