import { lockSquad } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { findMemberRun, findRunState, type MemberRun, type RunState } from './queries.ts';
import type { RunStatus } from './schemas.ts';

/**
 * Every write to a run, its RSVPs or its series holds the squad's lock. A lock on the run alone would cover neither
 * the other runs of its series nor the cascade from a deleted membership.
 */
export async function lockSquadOfRun(transaction: Transaction, runId: string): Promise<void> {
  const run = await findRunState(transaction, runId);
  if (run) {
    await lockSquad(transaction, run.squadId);
  }
}

/** Throws not_found unless `userId` is a member of the run's squad. */
export async function getMemberRun(database: Queryable, runId: string, userId: string): Promise<MemberRun> {
  const run = await findMemberRun(database, runId, userId);
  if (!run) {
    throw createNotFoundError('run', runId);
  }
  return run;
}

/** Throws not_found for a non-member and host_required for a member who is neither the host nor an admin. */
export async function lockManagedRun(transaction: Transaction, runId: string, userId: string): Promise<RunState> {
  await lockSquadOfRun(transaction, runId);
  const run = await getMemberRun(transaction, runId, userId);
  if (!run.canManage) {
    throw new ApiError('host_required', `user ${userId} is neither the host of run ${runId} nor a squad admin`);
  }
  return run;
}

export function requireRunStatus(run: RunState, allowedStatuses: RunStatus[]): void {
  if (!allowedStatuses.includes(run.status)) {
    throw new ApiError('run_not_scheduled', `run ${run.id} has status ${run.status}`);
  }
}
