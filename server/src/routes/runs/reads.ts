import type { Dependencies } from '../../dependencies.ts';
import { requireSquadMember } from '../../lib/access.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { createPage, type Page } from '../../lib/pagination.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { findRunRow, listRunRows, type RunSummaryRow } from './readQueries.ts';
import type { Run, RunListQuery, RunSummary } from './schemas.ts';

function toRunSummary(urlSigner: UrlSigner, row: RunSummaryRow): RunSummary {
  return {
    ...row,
    firstGoingUsers: row.firstGoingUsers.map(user => toUserSummary(urlSigner, user)),
  };
}

export async function listRuns(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  query: RunListQuery,
): Promise<Page<RunSummary>> {
  if (query.squadId) {
    await requireSquadMember(database, query.squadId, viewerId);
  }
  const rows = await listRunRows(database, { viewerId, now: clock.getCurrentTime() }, query);
  const runs = rows.map(row => toRunSummary(urlSigner, row));
  return createPage(runs, query.limit, run => ({ timestamp: run.startsAt, id: run.id }));
}

/** Throws not_found unless `viewerId` is a member of the run's squad. */
export async function getRun(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  runId: string,
): Promise<Run> {
  const row = await findRunRow(database, { viewerId, now: clock.getCurrentTime() }, runId);
  if (!row) {
    throw createNotFoundError('run', runId);
  }
  return {
    ...row,
    ...toRunSummary(urlSigner, row),
    host: row.host && toUserSummary(urlSigner, row.host),
    rsvps: row.rsvps.map(rsvp => ({ ...rsvp, user: toUserSummary(urlSigner, rsvp.user) })),
    membersWithoutRsvp: row.membersWithoutRsvp.map(user => toUserSummary(urlSigner, user)),
  };
}
