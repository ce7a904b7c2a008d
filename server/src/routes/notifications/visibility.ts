import sql, { type Sql } from 'sql-template-tag';
import { buildBlockCondition, buildMemberCondition } from '../../lib/access.ts';

/** True when a block suppresses the notification. A change to a run that the user has answered is never suppressed. */
export function buildBlockedActorCondition(kind: Sql, userId: Sql, actorId: Sql): Sql {
  return sql`(
    ${kind} NOT IN ('run_changed', 'run_cancelled', 'waitlist_promoted') AND ${buildBlockCondition(userId, actorId)}
  )`;
}

const PENDING_INVITE_CONDITION = sql`EXISTS (
  SELECT FROM squad_invites
  WHERE squad_invites.squad_id = notifications.squad_id AND squad_invites.user_id = notifications.user_id
)`;

/** True when the recipient of the `notifications` row in scope may still see it. */
export const VISIBLE_NOTIFICATION_CONDITION = sql`
  (
    notifications.squad_id IS NULL
    OR ${buildMemberCondition(sql`notifications.squad_id`, sql`notifications.user_id`)}
    OR (notifications.kind = 'squad_invite' AND ${PENDING_INVITE_CONDITION})
  )
  AND NOT ${buildBlockedActorCondition(sql`notifications.kind`, sql`notifications.user_id`, sql`notifications.actor_id`)}`;
