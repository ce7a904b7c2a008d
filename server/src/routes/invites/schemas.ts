import { z } from 'zod';
import { LIMITS } from '../../catalog/limits.ts';
import { identifierSchema, idSchema, responseTimestampSchema } from '../../lib/schemas.ts';
import { userSummarySchema } from '../../lib/userSummary.ts';
import { inviteCodeSchema } from '../squads/inviteCodes.ts';
import { squadSchema } from '../squads/schemas.ts';

const squadPreviewSchema = squadSchema
  .pick({ id: true, name: true, photoUrl: true, sport: true, memberCount: true })
  .meta({ id: 'SquadPreview' });

export const invitePreviewSchema = squadPreviewSchema
  .extend({ isMember: z.boolean().describe('True when the signed-in user is already a member.') })
  .meta({ id: 'InvitePreview' });

export const squadInviteSchema = z
  .object({ user: userSummarySchema, inviter: userSummarySchema, createdAt: responseTimestampSchema })
  .meta({ id: 'SquadInvite' });

export const receivedInviteSchema = z
  .object({ squad: squadPreviewSchema, inviter: userSummarySchema, createdAt: responseTimestampSchema })
  .meta({ id: 'ReceivedInvite' });

export const newInviteSchema = z.object({ handle: identifierSchema.min(1).max(LIMITS.handle.maxLength) });
export const squadIdParamsSchema = z.object({ squadId: idSchema });
export const joinBodySchema = z.object({ inviteCode: inviteCodeSchema });
export const inviteCodeParamsSchema = z.object({ code: inviteCodeSchema });

export type SquadPreview = z.infer<typeof squadPreviewSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type SquadInvite = z.infer<typeof squadInviteSchema>;
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
