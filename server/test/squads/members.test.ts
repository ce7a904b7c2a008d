import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSquad, createSquadWithMember, getMemberUrl, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('lists admins first, then members by name without regard to case', async () => {
  const { member, squad } = await createSquadWithMember(server);
  const newMember = await server.createUser({ displayName: 'ana' });
  await joinSquad(newMember, squad);

  const response = await member.get(`/squads/${squad.id}/members`);

  assert.deepEqual(
    response.body.items.map(({ user, role }) => `${user.displayName} ${role}`),
    ['Zoe admin', 'ana member', 'Ben member'],
  );
});

test('promotes a member to admin', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  await admin.patch(getMemberUrl(squad, member), { role: 'admin' });

  assert.equal((await member.get(`/squads/${squad.id}`)).body.role, 'admin');
});

test('demotes an admin while another admin remains', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.patch(getMemberUrl(squad, member), { role: 'admin' });

  const response = await member.patch(getMemberUrl(squad, admin), { role: 'member' });

  assert.equal(response.body.role, 'member');
});

test('rejects the demotion of the last admin', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.patch(getMemberUrl(squad, admin), { role: 'member' });

  assert.equal(response.body.code, 'last_admin');
});

test('rejects the promotion of a non-member', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.patch(getMemberUrl(squad, await server.createUser()), { role: 'admin' });

  assert.equal(response.body.code, 'not_found');
});

test('rejects the removal of a non-member', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.delete(getMemberUrl(squad, await server.createUser()));

  assert.equal(response.body.code, 'not_found');
});

test('ends the access of a removed member', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  await admin.delete(getMemberUrl(squad, member));

  assert.equal((await member.get(`/squads/${squad.id}`)).status, 404);
});

test('lets a member leave', async () => {
  const { member, squad } = await createSquadWithMember(server);

  await member.delete(getMemberUrl(squad, member));

  assert.deepEqual((await member.get('/squads')).body.items, []);
});

test('does not let the last admin leave', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.delete(getMemberUrl(squad, admin));

  assert.equal(response.body.code, 'last_admin');
});

test('tells a sole member to delete the squad instead of leaving', async () => {
  const admin = await server.createUser();
  const squad = await createSquad(admin);

  const response = await admin.delete(getMemberUrl(squad, admin));

  assert.match(response.body.message, /delete the squad instead/);
});

test('lets only one of two admins leave concurrently', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.patch(getMemberUrl(squad, member), { role: 'admin' });

  const responses = await Promise.all([admin, member].map(user => user.delete(getMemberUrl(squad, user))));

  assert.deepEqual(responses.map(response => response.status).sort(), [204, 409]);
});

test('keeps one admin when two admins demote each other concurrently', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.patch(getMemberUrl(squad, member), { role: 'admin' });

  await Promise.all([
    admin.patch(getMemberUrl(squad, member), { role: 'member' }),
    member.patch(getMemberUrl(squad, admin), { role: 'member' }),
  ]);

  const { body } = await admin.get(`/squads/${squad.id}/members`);
  assert.deepEqual(
    body.items.map(item => item.role),
    ['admin', 'member'],
  );
});
