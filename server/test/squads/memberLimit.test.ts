import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createSquad, inviteUser, joinSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function insertMembers(squad, memberCount) {
  await server.dependencies.database.executeStatement(sql`
    WITH new_users AS (
      INSERT INTO users (email, created_at)
      SELECT gen_random_uuid() || '@example.com', ${START_TIME} FROM generate_series(1, ${memberCount})
      RETURNING id, created_at
    )
    INSERT INTO squad_members (squad_id, user_id, role, joined_at)
    SELECT ${squad.id}, id, 'member', created_at FROM new_users`);
}

test('admits one of four concurrent users to a squad of 499', async () => {
  const squad = await createSquad(await server.createUser());
  await insertMembers(squad, 498);
  const users = await Promise.all(Array.from({ length: 4 }, () => server.createUser()));

  const responses = await Promise.all(users.map(user => joinSquad(user, squad)));

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409, 409, 409]);
});

test('answers a member who joins a full squad again', async () => {
  const admin = await server.createUser();
  const squad = await createSquad(admin);
  await insertMembers(squad, 499);

  const response = await joinSquad(admin, squad);

  assert.equal(response.body.memberCount, 500);
});

test('rejects an invite to a full squad', async () => {
  const admin = await server.createUser();
  const squad = await createSquad(admin);
  await insertMembers(squad, 499);

  const response = await inviteUser(admin, squad, await server.createUser());

  assert.equal(response.body.code, 'squad_full');
});

test('rejects accepting an invite after the squad became full', async () => {
  const [admin, invitee] = await Promise.all([server.createUser(), server.createUser()]);
  const squad = await createSquad(admin);
  await inviteUser(admin, squad, invitee);
  await insertMembers(squad, 499);

  const response = await invitee.post(`/me/invites/${squad.id}/accept`);

  assert.equal(response.body.code, 'squad_full');
});
