import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { pageQuerySchema } from '../../lib/pagination.ts';
import {
  idSchema,
  responseIdSchema,
  responseTimestampSchema,
  sportSchema,
  textSchema,
  timestampSchema,
} from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { winLossRecordSchema } from '../../lib/winLossRecord.ts';
import { gameListItemSchema } from '../games/schemas.ts';

const runStatusSchema = z.enum(['scheduled', 'played', 'cancelled', 'didnt_happen']).meta({ id: 'RunStatus' });
const rsvpAnswerSchema = z.enum(['going', 'maybe', 'out']).meta({ id: 'RsvpAnswer' });
const waitlistPositionSchema = z.int().nullable().describe('Starts at 1. Null unless a `going` answer is waitlisted.');

const rsvpSchema = z
  .object({ user: userSummarySchema, answer: rsvpAnswerSchema, waitlistPosition: waitlistPositionSchema })
  .meta({ id: 'Rsvp' });

export const runSummarySchema = z
  .object({
    id: responseIdSchema,
    squadId: responseIdSchema,
    squadName: z.string(),
    sport: sportSchema,
    startsAt: responseTimestampSchema,
    locationText: z.string(),
    status: runStatusSchema,
    isOverdue: z.boolean(),
    repeatsWeekly: z.boolean(),
    capacity: z.int().nullable(),
    headcount: z.int().describe('The guests, and the members who are going and not waitlisted.'),
    firstGoingUsers: z.array(userSummarySchema).describe('The first three members in the headcount.'),
    viewerAnswer: rsvpAnswerSchema.nullable(),
    viewerWaitlistPosition: waitlistPositionSchema,
  })
  .meta({ id: 'RunSummary' });

export const runSchema = runSummarySchema
  .extend({
    host: userSummarySchema.nullable().describe('Null after the host deleted their account.'),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    note: z.string().nullable(),
    guestCount: z.int(),
    nextWeekStartsAt: responseTimestampSchema
      .nullable()
      .describe('The start that the weekly series assigns to the week after this run. Null without a series.'),
    rsvps: z.array(rsvpSchema).describe('The answers of current members, in the order in which they were given.'),
    membersWithoutRsvp: z.array(userSummarySchema),
    gameId: responseIdSchema.nullable().describe('The first game of the run.'),
    gameCount: z.int(),
    canManage: z.boolean().describe('True for the host and for squad admins, who may edit, cancel and resolve.'),
  })
  .meta({ id: 'Run' });

const runRecapPlayerSchema = winLossRecordSchema
  .extend({
    user: userSummarySchema.nullable().describe('Null for a guest.'),
    guestId: responseIdSchema.nullable(),
    guestName: z.string().nullable().describe('Null for a user and for an unnamed guest.'),
    points: z.int(),
  })
  .meta({ id: 'RunRecapPlayer' });

export const runRecapSchema = z
  .object({
    games: z.array(gameListItemSchema).describe(`The last ${LIMITS.page.maxSize} final games, in order of play.`),
    players: z.array(runRecapPlayerSchema).describe('Ordered by wins, then fewer losses, then points.'),
    topScorers: z.array(runRecapPlayerSchema).describe('Several after a tie on points. Empty when no player scored.'),
  })
  .meta({ id: 'RunRecap' });

const runFilterSchema = z.enum(['upcoming', 'mine', 'overdue', 'past']).meta({
  id: 'RunFilter',
  description: [
    `\`upcoming\`: runs of every status, cancelled included, until ${LIMITS.run.overdueAfterHours} hours after their start, earliest first.`,
    '`mine`: upcoming runs that the viewer hosts or answered `going` or `maybe`.',
    '`past`: runs that are no longer upcoming, latest first.',
    '`overdue`: past runs that the viewer hosts and that are still `scheduled`.',
  ].join(' '),
});

export const runListQuerySchema = pageQuerySchema.extend({
  filter: runFilterSchema.default('upcoming'),
  squadId: idSchema.optional(),
});

const runFieldsSchema = z.object({
  sport: sportSchema,
  startsAt: timestampSchema,
  locationText: textSchema.min(1).max(LIMITS.run.maxLocationLength),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  note: textSchema
    .max(LIMITS.run.maxNoteLength)
    .nullable()
    .overwrite(note => note || null)
    .optional(),
  capacity: z.int().min(1).max(LIMITS.run.maxCapacity).nullish().describe('At least the headcount. Null is no limit.'),
  guestCount: z.int().min(0).max(LIMITS.run.maxGuestCount).optional(),
});

/** `lat` and `lng` are both numbers, both null or both absent. */
function checkCoordinatePair({ lat, lng }: RunFields, context: z.RefinementCtx): void {
  if (typeof lat !== typeof lng) {
    const path = [typeof lat === 'number' ? 'lng' : 'lat'];
    context.addIssue({ code: 'custom', path, message: 'expected lat and lng together' });
  }
}

const runScopeSchema = z
  .enum(['single', 'following'])
  .meta({ id: 'RunScope', description: '`following` also covers every later run of a weekly series.' });

export const newRunSchema = runFieldsSchema
  .extend({ id: idSchema, squadId: idSchema, repeatsWeekly: z.boolean().optional() })
  .superRefine(checkCoordinatePair);

export const runUpdateSchema = runFieldsSchema
  .extend({
    repeatsWeekly: z
      .boolean()
      .describe(
        'Starts or stops the weekly series. Runs that are already open remain. The caller who starts it replaces a host who left the squad.',
      ),
    scope: runScopeSchema,
  })
  .partial()
  .superRefine(checkCoordinatePair);

export const runCancellationSchema = z.object({ scope: runScopeSchema.default('single') });

export const runResolutionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('played'),
    gameId: idSchema
      .optional()
      .describe("A final game without a run, of the run's squad or hosted by the caller. It joins the run's squad."),
  }),
  z.object({ status: z.literal('didnt_happen') }),
]);

export const rsvpUpdateSchema = z.object({ answer: rsvpAnswerSchema });

export type RunStatus = z.infer<typeof runStatusSchema>;
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;
export type RunSummary = z.infer<typeof runSummarySchema>;
export type Run = z.infer<typeof runSchema>;
export type RunRecapPlayer = z.infer<typeof runRecapPlayerSchema>;
export type RunRecap = z.infer<typeof runRecapSchema>;
export type RunFilter = z.infer<typeof runFilterSchema>;
export type RunListQuery = z.infer<typeof runListQuerySchema>;
export type RunFields = Partial<z.infer<typeof runFieldsSchema>>;
export type RunScope = z.infer<typeof runScopeSchema>;
export type NewRun = z.infer<typeof newRunSchema>;
export type RunUpdate = z.infer<typeof runUpdateSchema>;
export type RunResolution = z.infer<typeof runResolutionSchema>;
