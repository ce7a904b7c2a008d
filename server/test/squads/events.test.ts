import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { endSeason, startSeason, updateSeason } from '../support/seasons.ts';
import { createSquadWithMember, getMemberUrl, inviteUser, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const publishEvent = mock.fn();
const server = await startTestServer({ eventPublisher: { publishEvent, flushEvents: async () => {} } });

/** Returns the audience of each event of `type` that `action` publishes. */
async function recordAudiences(type, action) {
  publishEvent.mock.resetCalls();
  await action();
  const events = publishEvent.mock.calls.map(call => call.arguments[0]);
  return events.filter(event => event.change.type === type).map(event => event.audience);
}

test('sends squad.updated to the squad when it is edited', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const audiences = await recordAudiences('squad.updated', () => admin.patch(`/squads/${squad.id}`, { name: 'FC' }));

  assert.deepEqual(audiences, [{ squadId: squad.id }]);
});

test('sends squad.updated to the squad when a user joins', async () => {
  const { squad } = await createSquadWithMember(server);
  const user = await server.createUser();

  const audiences = await recordAudiences('squad.updated', () => joinSquad(user, squad));

  assert.deepEqual(audiences, [{ squadId: squad.id }]);
});

test('sends squad.updated to an invitee too', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const invitee = await server.createUser();

  const audiences = await recordAudiences('squad.updated', () => inviteUser(admin, squad, invitee));

  assert.deepEqual(audiences, [{ squadId: squad.id, userIds: [invitee.id] }]);
});

test('sends squad.updated to a removed member too', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  const audiences = await recordAudiences('squad.updated', () => admin.delete(getMemberUrl(squad, member)));

  assert.deepEqual(audiences, [{ squadId: squad.id, userIds: [member.id] }]);
});

test('sends squad.updated to each former member of a deleted squad', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  const audiences = await recordAudiences('squad.updated', () => admin.delete(`/squads/${squad.id}`));

  assert.deepEqual(audiences.flatMap(audience => audience.userIds).sort(), [admin.id, member.id].sort());
});

test('sends season.updated to the squad when a season starts', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const audiences = await recordAudiences('season.updated', () => startSeason(admin, squad));

  assert.deepEqual(audiences, [{ squadId: squad.id }]);
});

test('sends season.updated to the squad when a season is edited', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);

  const audiences = await recordAudiences('season.updated', () => updateSeason(admin, season, { name: 'Winter Cup' }));

  assert.deepEqual(audiences, [{ squadId: squad.id }]);
});

test('sends season.updated to the squad when a season ends', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);

  const audiences = await recordAudiences('season.updated', () => endSeason(admin, season));

  assert.deepEqual(audiences, [{ squadId: squad.id }]);
});
