import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Returns the squad as `admin` sees it, after each of `members` has joined in order. */
export async function createSquad(admin, { members = [], name = 'Tuesday Hoops', timeZone = 'UTC' } = {}) {
  const { status, body: squad } = await admin.post('/squads', { id: randomUUID(), name, timeZone });
  assert.equal(status, 201, squad.message);
  for (const member of members) {
    const response = await joinSquad(member, squad);
    assert.equal(response.status, 200, response.body.message);
  }
  return (await admin.get(`/squads/${squad.id}`)).body;
}

export async function createSquadWithMember(server, options = {}) {
  const admin = await server.createUser({ displayName: 'Zoe' });
  const member = await server.createUser({ displayName: 'Ben' });
  return { admin, member, squad: await createSquad(admin, { ...options, members: [member] }) };
}

export function getMemberUrl(squad, user) {
  return `/squads/${squad.id}/members/${user.id}`;
}

export function joinSquad(user, squad) {
  return user.post('/squads/join', { inviteCode: squad.inviteCode });
}

export function inviteUser(inviter, squad, invitee) {
  return inviter.post(`/squads/${squad.id}/invites`, { handle: invitee.handle });
}
