import type { Dependencies } from '../../dependencies.ts';
import { requireSquadMember } from '../../lib/access.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { computeSeasonProgress } from './progress.ts';
import { findActiveSeason, findSeason, listSeasonRows, type SeasonRow, type SeasonSummaryRow } from './queries.ts';
import type { Season, SeasonSummary, Standing } from './schemas.ts';
import type { SeasonStandingRow } from './standingQueries.ts';

function toStanding(urlSigner: UrlSigner, row: SeasonStandingRow): Standing {
  return { ...row, user: row.user && toUserSummary(urlSigner, row.user) };
}

function toSeasonSummary(urlSigner: UrlSigner, row: SeasonSummaryRow): SeasonSummary {
  return {
    ...row,
    progress: row.status === 'active' ? computeSeasonProgress(row) : null,
    champion: row.champion && toStanding(urlSigner, row.champion),
  };
}

function toSeason(urlSigner: UrlSigner, row: SeasonRow): Season {
  return {
    ...toSeasonSummary(urlSigner, row),
    standings: row.standings.map(standing => toStanding(urlSigner, standing)),
    liveGameCount: row.liveGameCount,
  };
}

export async function getSeason(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  seasonId: string,
): Promise<Season> {
  const row = await findSeason(database, seasonId, { viewerId, now: clock.getCurrentTime() });
  if (!row) {
    throw createNotFoundError('season', seasonId);
  }
  return toSeason(urlSigner, row);
}

export async function getActiveSeason(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  squadId: string,
): Promise<Season | null> {
  const row = await findActiveSeason(database, squadId, { viewerId, now: clock.getCurrentTime() });
  if (!row) {
    await requireSquadMember(database, squadId, viewerId);
    return null;
  }
  return toSeason(urlSigner, row);
}

export async function listSeasons(
  { database, clock, urlSigner }: Dependencies,
  viewerId: string,
  squadId: string,
): Promise<SeasonSummary[]> {
  const rows = await listSeasonRows(database, squadId, { viewerId, now: clock.getCurrentTime() });
  if (rows.length === 0) {
    await requireSquadMember(database, squadId, viewerId);
  }
  return rows.map(row => toSeasonSummary(urlSigner, row));
}
