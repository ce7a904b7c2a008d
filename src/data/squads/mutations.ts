import type { Squad, SquadMember, SquadRole } from '@domain/generated/api';
import { readBody } from '../api/client';
import { uploadAvatarChange, type AvatarChange } from '../api/uploads';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Session } from '../session/session';
import type { SessionContext } from '../session/sessionContext';
import { evictSquad, storeSquad } from './squadCache';

interface SquadFields {
  name: string;
  photoChange?: AvatarChange;
}

export interface SquadUserKey {
  squadId: string;
  userId: string;
}

async function sendSquadUpdate(
  { api, queryClient }: SessionContext,
  id: string,
  body: { name?: string; photoImageId?: string | null },
): Promise<void> {
  storeSquad(queryClient, await readBody(api.PATCH('/squads/{id}', { params: { path: { id } }, body })));
}

/** The squad takes the phone's time zone. */
export async function createSquad(
  session: SessionContext,
  id: string,
  { name, photoChange }: SquadFields,
): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const photoImageId = await uploadAvatarChange(session, photoChange);
  const squad = await readBody(session.api.POST('/squads', { body: { id, name, timeZone, photoImageId } }));
  storeSquad(session.queryClient, squad);
  // After a lost response, the server answers with the first attempt's squad, and the form may have changed since.
  if (squad.name !== name || photoImageId !== undefined) {
    await sendSquadUpdate(session, id, { name, photoImageId });
  }
}

/** An omitted field keeps its value on the server. */
export async function updateSquad(
  session: SessionContext,
  id: string,
  { name, photoChange }: Partial<SquadFields>,
): Promise<void> {
  await sendSquadUpdate(session, id, { name, photoImageId: await uploadAvatarChange(session, photoChange) });
}

function endMembership(session: Session, squad: Squad, sendRequest: () => Promise<unknown>): Promise<void> {
  return session.realtime.deferInvalidations(async () => {
    await sendRequest();
    await session.chat.discardUnsentContent(squad.chatChannelId);
    evictSquad(session.queryClient, squad.id);
  });
}

export function deleteSquad(session: Session, squad: Squad): Promise<void> {
  const params = { path: { id: squad.id } };
  return endMembership(session, squad, () => session.api.DELETE('/squads/{id}', { params }));
}

export function leaveSquad(session: Session, squad: Squad): Promise<void> {
  const params = { path: { id: squad.id, userId: session.userId } };
  return endMembership(session, squad, () => session.api.DELETE('/squads/{id}/members/{userId}', { params }));
}

export async function setMemberRole(
  { api, queryClient }: SessionContext,
  { squadId, userId }: SquadUserKey,
  role: SquadRole,
): Promise<void> {
  await api.PATCH('/squads/{id}/members/{userId}', { params: { path: { id: squadId, userId } }, body: { role } });
  queryClient.setQueryData<SquadMember[]>(queryKeys.squads.members(squadId), members =>
    members?.map(member => (member.user.id === userId ? { ...member, role } : member)),
  );
  invalidateQueries(queryClient, queryKeys.squads.all);
}

export async function removeMember(
  { api, queryClient }: SessionContext,
  { squadId, userId }: SquadUserKey,
): Promise<void> {
  await api.DELETE('/squads/{id}/members/{userId}', { params: { path: { id: squadId, userId } } });
  queryClient.setQueryData<SquadMember[]>(queryKeys.squads.members(squadId), members =>
    members?.filter(member => member.user.id !== userId),
  );
  invalidateQueries(queryClient, queryKeys.squads.all, queryKeys.roster, queryKeys.runs.all, queryKeys.stats.all);
}
