import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockUser } from '../support/friends.ts';
import { listNotificationKinds } from '../support/notifications.ts';
import { createSquadWithMember, getMemberUrl, inviteUser, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The member, Ben, invites Ana. */
async function createPendingInvite() {
  const { admin, member, squad } = await createSquadWithMember(server);
  const invitee = await server.createUser({ displayName: 'Ana' });
  await inviteUser(member, squad, invitee);
  return { admin, member, squad, invitee };
}

async function listReceivedInvites(user) {
  const { body } = await user.get('/me/invites');
  return body.items.map(({ squad, inviter }) => `${squad.name} from ${inviter.displayName}`);
}

function acceptInvite(invitee, squad) {
  return invitee.post(`/me/invites/${squad.id}/accept`);
}

test('reads a handle without regard to case, spaces or a leading @', async () => {
  const { member, squad } = await createSquadWithMember(server);
  await server.createUser({ handle: 'ana_b' });

  const response = await inviteUser(member, squad, { handle: ' @Ana_B ' });

  assert.equal(response.body.user.handle, 'ana_b');
});

test('rejects an unknown handle and names the field', async () => {
  const { member, squad } = await createSquadWithMember(server);

  const response = await inviteUser(member, squad, { handle: 'nobody' });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['handle']);
});

test('rejects an invite for a member', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  const response = await inviteUser(admin, squad, member);

  assert.equal(response.body.code, 'conflict');
});

test('lists an invite for its invitee', async () => {
  const { invitee } = await createPendingInvite();

  assert.deepEqual(await listReceivedInvites(invitee), ['Tuesday Hoops from Ben']);
});

test('lists a pending invite for the squad', async () => {
  const { admin, squad } = await createPendingInvite();

  const { body } = await admin.get(`/squads/${squad.id}/invites`);

  assert.deepEqual(
    body.items.map(({ user, inviter }) => `${user.displayName} from ${inviter.displayName}`),
    ['Ana from Ben'],
  );
});

test('gives an invitee no access before accepting', async () => {
  const { invitee, squad } = await createPendingInvite();

  const response = await invitee.get(`/squads/${squad.id}`);

  assert.equal(response.status, 404);
});

test('notifies a user who is invited twice once', async () => {
  const { admin, invitee, squad } = await createPendingInvite();

  await inviteUser(admin, squad, invitee);

  assert.deepEqual(await listNotificationKinds(invitee), ['squad_invite']);
});

test('makes an invitee who accepts a member', async () => {
  const { invitee, squad } = await createPendingInvite();

  const response = await acceptInvite(invitee, squad);

  assert.deepEqual(response.body, { ...squad, role: 'member', memberCount: 3 });
});

test('answers a repeated accept with the squad', async () => {
  const { invitee, squad } = await createPendingInvite();
  await acceptInvite(invitee, squad);

  const response = await acceptInvite(invitee, squad);

  assert.equal(response.body.memberCount, 3);
});

test('clears the invite of a user who joins by code', async () => {
  const { invitee, squad } = await createPendingInvite();

  await joinSquad(invitee, squad);

  assert.deepEqual(await listReceivedInvites(invitee), []);
});

test('rejects accepting a declined invite', async () => {
  const { invitee, squad } = await createPendingInvite();
  await invitee.delete(`/me/invites/${squad.id}`);

  const response = await acceptInvite(invitee, squad);

  assert.equal(response.body.code, 'not_found');
});

test('lets a member revoke their own invite', async () => {
  const { member, invitee, squad } = await createPendingInvite();

  await member.delete(`/squads/${squad.id}/invites/${invitee.id}`);

  assert.deepEqual(await listReceivedInvites(invitee), []);
});

test('deletes the invites that a removed member sent', async () => {
  const { admin, member, invitee, squad } = await createPendingInvite();

  await admin.delete(getMemberUrl(squad, member));

  assert.deepEqual(await listReceivedInvites(invitee), []);
});

test('rejects an invite from a user whom the invitee blocked', async () => {
  const { member, squad } = await createSquadWithMember(server);
  const invitee = await server.createUser();
  await blockUser(invitee, member);

  const response = await inviteUser(member, squad, invitee);

  assert.equal(response.body.code, 'user_unavailable');
});

test('hides a pending invite once its inviter is blocked', async () => {
  const { member, invitee } = await createPendingInvite();

  await blockUser(invitee, member);

  assert.deepEqual(await listReceivedInvites(invitee), []);
});

test("replaces a blocked inviter's invite with that of another member", async () => {
  const { admin, member, invitee, squad } = await createPendingInvite();
  await blockUser(invitee, member);

  await inviteUser(admin, squad, invitee);

  assert.deepEqual(await listReceivedInvites(invitee), ['Tuesday Hoops from Zoe']);
});

test("readmits a removed member through an admin's invite", async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.delete(getMemberUrl(squad, member));
  await inviteUser(admin, squad, member);

  const response = await acceptInvite(member, squad);

  assert.equal(response.body.role, 'member');
});

test('lets a readmitted member leave and rejoin with the code', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.delete(getMemberUrl(squad, member));
  await inviteUser(admin, squad, member);
  await acceptInvite(member, squad);
  await member.delete(getMemberUrl(squad, member));

  const response = await joinSquad(member, squad);

  assert.equal(response.status, 200);
});

test("rejects a non-admin's invite for a removed member", async () => {
  const { admin, member, invitee, squad } = await createPendingInvite();
  await acceptInvite(invitee, squad);
  await admin.delete(getMemberUrl(squad, invitee));

  const response = await inviteUser(member, squad, invitee);

  assert.equal(response.body.code, 'removed_from_squad');
});
