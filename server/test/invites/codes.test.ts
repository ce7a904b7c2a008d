import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSquadWithMember, getMemberUrl, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function previewUnknownCodes(user, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => user.get('/invite-codes/00000000')));
}

test('generates a code of 8 unambiguous characters', async () => {
  const { squad } = await createSquadWithMember(server);

  assert.match(squad.inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);
});

test('builds the invite URL from the public URL and the code', async () => {
  const { squad } = await createSquadWithMember(server);

  assert.equal(squad.inviteUrl, `https://api.runback.test/invite/${squad.inviteCode}`);
});

test('reads a code without regard to case, spaces and hyphens', async () => {
  const { squad } = await createSquadWithMember(server);
  const inviteCode = ` ${squad.inviteCode.slice(0, 4)} - ${squad.inviteCode.slice(4)}\n`.toLowerCase();

  const response = await joinSquad(await server.createUser(), { inviteCode });

  assert.deepEqual(response.body, { ...squad, role: 'member', memberCount: 3 });
});

for (const inviteCode of ['00000000', '', 'nul\0', 'lone\ud800']) {
  test(`rejects the unknown code ${JSON.stringify(inviteCode)}`, async () => {
    const response = await joinSquad(await server.createUser(), { inviteCode });

    assert.equal(response.body.code, 'invalid_invite_code');
  });
}

test('keeps the role of an admin who joins again', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await joinSquad(admin, squad);

  assert.equal(response.body.role, 'admin');
});

test('rejects the previous code after a reset', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await admin.post(`/squads/${squad.id}/invite-code`);

  const response = await joinSquad(await server.createUser(), squad);

  assert.equal(response.body.code, 'invalid_invite_code');
});

test('accepts the new code after a reset', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const { body: updatedSquad } = await admin.post(`/squads/${squad.id}/invite-code`);

  const response = await joinSquad(await server.createUser(), updatedSquad);

  assert.equal(response.body.id, squad.id);
});

test('rejects the code of a removed member', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await admin.delete(getMemberUrl(squad, member));

  const response = await joinSquad(member, squad);

  assert.equal(response.body.code, 'removed_from_squad');
});

test('lets a member who left rejoin with the code', async () => {
  const { member, squad } = await createSquadWithMember(server);
  await member.delete(getMemberUrl(squad, member));

  const response = await joinSquad(member, squad);

  assert.equal(response.status, 200);
});

test('previews a squad for a non-member', async () => {
  const { squad } = await createSquadWithMember(server);
  const user = await server.createUser();

  const response = await user.get(`/invite-codes/${squad.inviteCode.toLowerCase()}`);

  assert.deepEqual(response.body, {
    id: squad.id,
    name: 'Tuesday Hoops',
    photoUrl: null,
    sport: null,
    memberCount: 2,
    isMember: false,
  });
});

test('marks the preview of a member', async () => {
  const { member, squad } = await createSquadWithMember(server);

  const response = await member.get(`/invite-codes/${squad.inviteCode}`);

  assert.equal(response.body.isMember, true);
});

test('accepts a valid code after 39 failed attempts', async () => {
  const { squad } = await createSquadWithMember(server);
  const user = await server.createUser();
  await previewUnknownCodes(user, 39);

  const response = await joinSquad(user, squad);

  assert.equal(response.status, 200);
});

test('rejects even a valid code after 40 failed attempts', async () => {
  const { squad } = await createSquadWithMember(server);
  const user = await server.createUser();
  await previewUnknownCodes(user, 40);

  const response = await joinSquad(user, squad);

  assert.equal(response.body.code, 'rate_limited');
});

test('does not count a successful attempt toward the rate limit', async () => {
  const { member, squad } = await createSquadWithMember(server);
  await previewUnknownCodes(member, 39);
  await joinSquad(member, squad);

  const response = await joinSquad(member, squad);

  assert.equal(response.status, 200);
});

test("does not count another user's failed attempts", async () => {
  const { member, squad } = await createSquadWithMember(server);
  await previewUnknownCodes(member, 40);

  const response = await joinSquad(await server.createUser(), squad);

  assert.equal(response.status, 200);
});
