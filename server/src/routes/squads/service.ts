import type { Dependencies } from '../../dependencies.ts';
import { lockSquad, requireSquadAdmin } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { getImageUrl, requireOwnImage } from '../../lib/images.ts';
import { requireDatabaseTimeZone } from '../../lib/timeZones.ts';
import { refreshActiveSeason } from '../seasons/service.ts';
import { publishSquadUpdate } from './events.ts';
import { generateInviteCode } from './inviteCodes.ts';
import { insertMember, listMemberIds, type SquadUserKey } from './memberQueries.ts';
import {
  deleteSquadRow,
  findUserSquad,
  insertSquad,
  isSquadCreator,
  listUserSquadRows,
  updateSquadRow,
  type SquadRow,
} from './queries.ts';
import type { NewSquad, Squad, SquadUpdate } from './schemas.ts';

function toSquad({ config, urlSigner }: Dependencies, row: SquadRow): Squad {
  return {
    ...row,
    photoUrl: row.photoImageId && getImageUrl(urlSigner, row.photoImageId),
    inviteUrl: `${config.PUBLIC_URL}/invite/${row.inviteCode}`,
  };
}

async function validateSquadFields(database: Queryable, userId: string, fields: SquadUpdate): Promise<void> {
  if (fields.timeZone) {
    await requireDatabaseTimeZone(database, fields.timeZone);
  }
  if (fields.photoImageId) {
    await requireOwnImage(database, { imageId: fields.photoImageId, ownerId: userId, fieldName: 'photoImageId' });
  }
}

export async function listSquads(dependencies: Dependencies, userId: string): Promise<Squad[]> {
  const rows = await listUserSquadRows(dependencies.database, userId);
  return rows.map(row => toSquad(dependencies, row));
}

export async function getSquad(dependencies: Dependencies, { squadId, userId }: SquadUserKey): Promise<Squad> {
  const row = await findUserSquad(dependencies.database, squadId, userId);
  if (!row) {
    throw createNotFoundError('squad', squadId);
  }
  return toSquad(dependencies, row);
}

/** A repeated request for `squad.id` by its creator returns the squad that is already stored. */
export async function createSquad(dependencies: Dependencies, userId: string, squad: NewSquad): Promise<Squad> {
  const now = dependencies.clock.getCurrentTime();
  const creator = { squadId: squad.id, userId };
  await dependencies.database.runTransaction(async transaction => {
    await validateSquadFields(transaction, userId, squad);
    if (await insertSquad(transaction, { ...squad, inviteCode: generateInviteCode(), createdBy: userId }, now)) {
      await insertMember(transaction, { ...creator, role: 'admin' }, now);
    } else if (!(await isSquadCreator(transaction, squad.id, userId))) {
      throw new ApiError('id_in_use', `squad ${squad.id} was created by another user`);
    }
  });
  return getSquad(dependencies, creator);
}

export async function updateSquad(
  dependencies: Dependencies,
  actor: SquadUserKey,
  update: SquadUpdate & { inviteCode?: string },
): Promise<Squad> {
  const { squadId, userId } = actor;
  await dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    await requireSquadAdmin(transaction, squadId, userId);
    await validateSquadFields(transaction, userId, update);
    await updateSquadRow(transaction, squadId, update);
    if (update.timeZone) {
      await refreshActiveSeason(dependencies, transaction, squadId);
    }
  });
  publishSquadUpdate(dependencies.eventPublisher, squadId);
  return getSquad(dependencies, actor);
}

/** Foreign keys delete the squad's chat, runs and seasons, and detach its games. */
export async function deleteSquad(dependencies: Dependencies, { squadId, userId }: SquadUserKey): Promise<void> {
  const formerMemberIds = await dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    await requireSquadAdmin(transaction, squadId, userId);
    const memberIds = await listMemberIds(transaction, squadId);
    await deleteSquadRow(transaction, squadId);
    return memberIds;
  });
  // One event per user, because the ids of a full squad exceed the size limit of an audience.
  for (const memberId of formerMemberIds) {
    publishSquadUpdate(dependencies.eventPublisher, squadId, { userIds: [memberId] });
  }
}
