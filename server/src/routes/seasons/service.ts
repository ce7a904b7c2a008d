import type { Dependencies } from '../../dependencies.ts';
import { lockSquad, requireSquadAdmin } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import type { EventPublisher } from '../../realtime/publisher.ts';
import { createNotifications } from '../notifications/service.ts';
import { listMemberIds } from '../squads/memberQueries.ts';
import {
  assignSeasonGames,
  findActiveSeasonId,
  findEditableFields,
  findSeasonSquadId,
  insertSeason,
  markSeasonEnded,
  updateChampion,
  updateSeasonRow,
} from './queries.ts';
import { getSeason } from './readService.ts';
import type { NewSeason, Season, SeasonFields, SeasonUpdate } from './schemas.ts';
import { storeStandings } from './standingQueries.ts';

interface SeasonResult {
  seasonId: string;
  championUserId: string | null;
}

function publishSeasonUpdate(eventPublisher: EventPublisher, squadId: string, seasonId: string): void {
  eventPublisher.publishEvent({ audience: { squadId }, change: { type: 'season.updated', seasonId, squadId } });
}

function requireValidDateRange({ startsOn, endsOn }: SeasonFields): void {
  if (endsOn < startsOn) {
    throw createFieldError('endsOn', `expected startsOn (${startsOn}) or a later date`);
  }
}

/** Recomputes which games belong to the active season of `squadId`, if it has one. The caller holds the squad lock. */
export async function refreshActiveSeason(
  { eventPublisher }: Dependencies,
  transaction: Transaction,
  squadId: string,
): Promise<void> {
  const seasonId = await findActiveSeasonId(transaction, squadId);
  if (seasonId) {
    await assignSeasonGames(transaction, seasonId);
    transaction.runAfterCommit(() => publishSeasonUpdate(eventPublisher, squadId, seasonId));
  }
}

/** A repeated request for `season.id` in the same squad returns the season that is already stored. */
export async function startSeason(dependencies: Dependencies, userId: string, season: NewSeason): Promise<Season> {
  const { database, clock } = dependencies;
  requireValidDateRange(season);
  await database.runTransaction(async transaction => {
    await lockSquad(transaction, season.squadId);
    await requireSquadAdmin(transaction, season.squadId, userId);
    if (await insertSeason(transaction, season, clock.getCurrentTime())) {
      await refreshActiveSeason(dependencies, transaction, season.squadId);
      return;
    }

    const storedSquadId = await findSeasonSquadId(transaction, season.id);
    if (storedSquadId === undefined) {
      throw new ApiError('season_already_active', `squad ${season.squadId} has an active season`);
    }
    if (storedSquadId !== season.squadId) {
      throw new ApiError('id_in_use', `season ${season.id} belongs to another squad`);
    }
  });
  return getSeason(dependencies, userId, season.id);
}

export async function updateSeason(
  dependencies: Dependencies,
  userId: string,
  { seasonId, ...update }: SeasonUpdate & { seasonId: string },
): Promise<Season> {
  const { squadId } = await getSeason(dependencies, userId, seasonId);
  await dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    await requireSquadAdmin(transaction, squadId, userId);
    const storedFields = await findEditableFields(transaction, seasonId);
    if (!storedFields) {
      throw new ApiError('season_ended', `season ${seasonId} has status ended, expected active`);
    }
    const fields = { ...storedFields, ...update };
    requireValidDateRange(fields);
    await updateSeasonRow(transaction, seasonId, fields);
    await refreshActiveSeason(dependencies, transaction, squadId);
  });
  return getSeason(dependencies, userId, seasonId);
}

async function storeSeasonResult(transaction: Transaction, { seasonId, championUserId }: SeasonResult): Promise<void> {
  const standings = await storeStandings(transaction, seasonId, championUserId);
  if (championUserId === null && standings.length === 0) {
    return;
  }
  if (championUserId === null || !standings.some(standing => standing.isChampion)) {
    throw createFieldError('championUserId', `expected a user in the standings of season ${seasonId}`);
  }
  await updateChampion(transaction, seasonId, championUserId);
}

/** A repeated request with the same `championUserId` returns the ended season. */
export async function endSeason(dependencies: Dependencies, userId: string, result: SeasonResult): Promise<Season> {
  const { database, clock, eventPublisher } = dependencies;
  const { seasonId, championUserId } = result;
  const { squadId } = await getSeason(dependencies, userId, seasonId);
  const now = clock.getCurrentTime();

  await database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    await requireSquadAdmin(transaction, squadId, userId);
    if (!(await markSeasonEnded(transaction, seasonId, now))) {
      return;
    }
    await storeSeasonResult(transaction, result);
    if (championUserId) {
      const userIds = await listMemberIds(transaction, squadId);
      await createNotifications(transaction, {
        kind: 'champion',
        squadId,
        seasonId,
        userIds,
        actorId: userId,
        createdAt: now,
      });
    }
    transaction.runAfterCommit(() => publishSeasonUpdate(eventPublisher, squadId, seasonId));
  });

  const season = await getSeason(dependencies, userId, seasonId);
  if (season.championUserId !== championUserId) {
    throw new ApiError('season_ended', `season ${seasonId} ended with championUserId ${season.championUserId}`);
  }
  return season;
}
