import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { removeUserFromSquads } from '../../src/routes/squads/memberService.ts';
import { createSquad, createSquadWithMember, getMemberUrl, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function removeUser(user) {
  return server.dependencies.database.runTransaction(transaction => removeUserFromSquads(transaction, user.id));
}

async function addLaterMember(squad) {
  const laterMember = await server.createUser({ displayName: 'Ana' });
  server.clock.advanceTime(MINUTE_MS);
  await joinSquad(laterMember, squad);
  return laterMember;
}

async function listMemberRoles(viewer, squad) {
  const { body } = await viewer.get(`/squads/${squad.id}/members`);
  return body.items.map(({ user, role }) => `${user.displayName} ${role}`);
}

test('promotes the earliest member when the last admin is removed', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await addLaterMember(squad);

  await removeUser(admin);

  assert.deepEqual(await listMemberRoles(member, squad), ['Ben admin', 'Ana member']);
});

test('promotes nobody while another admin remains', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.patch(getMemberUrl(squad, await addLaterMember(squad)), { role: 'admin' });

  await removeUser(admin);

  assert.deepEqual(await listMemberRoles(member, squad), ['Ana admin', 'Ben member']);
});

test('deletes a squad whose last two members are removed concurrently', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  await Promise.all([removeUser(admin), removeUser(member)]);

  assert.equal((await joinSquad(await server.createUser(), squad)).body.code, 'invalid_invite_code');
});

test('returns the ids of the affected squads in order', async () => {
  const { member, squad } = await createSquadWithMember(server);
  const ownSquad = await createSquad(member);

  const squadIds = await removeUser(member);

  assert.deepEqual(squadIds, [squad.id, ownSquad.id].sort());
});
