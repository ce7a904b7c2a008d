import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTeamEvent, playGame, sendEvents, startGame } from '../support/games.ts';
import { getSeason, startSeason } from '../support/seasons.ts';
import { createSquadWithMember, getMemberUrl, joinSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const SCORES_BY_OUTCOME = { W: { scoreA: 1 }, L: { scoreB: 1 }, T: {} };

/** Each name becomes a member who plays one game against a guest for each letter: W, L or T. */
async function playSeason(outcomesByName) {
  const { admin, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);
  for (const [displayName, outcomes] of Object.entries(outcomesByName)) {
    const player = await server.createUser({ displayName });
    await joinSquad(player, squad);
    for (const outcome of outcomes) {
      await playGame(player, { squadId: squad.id, ...SCORES_BY_OUTCOME[outcome] });
    }
  }
  return getSeason(admin, season);
}

function listRanks(season) {
  return season.standings.map(({ rank, user }) => `${rank} ${user.displayName}`);
}

test('ranks more wins above a higher win percentage', async () => {
  const season = await playSeason({ Ana: 'W', Kai: 'WWLL' });

  assert.deepEqual(listRanks(season), ['1 Kai', '2 Ana']);
});

test('ranks equal wins by win percentage', async () => {
  const season = await playSeason({ Ana: 'WL', Kai: 'WTT' });

  assert.deepEqual(listRanks(season), ['1 Kai', '2 Ana']);
});

test('ranks equal wins and win percentage by fewer games', async () => {
  const season = await playSeason({ Ana: 'WT', Kai: 'W' });

  assert.deepEqual(listRanks(season), ['1 Kai', '2 Ana']);
});

test('gives two leaders at 3-1 rank 1 and the next player rank 3', async () => {
  const season = await playSeason({ Kai: 'WWWL', Ana: 'LWWW', Dev: 'W' });

  assert.deepEqual(listRanks(season), ['1 Ana', '1 Kai', '3 Dev']);
});

test('counts a tie in games and not in the win percentage', async () => {
  const season = await playSeason({ Ana: 'WWLT' });

  const [{ gameCount, winPercentage }] = season.standings;
  assert.deepEqual({ gameCount, winPercentage }, { gameCount: 4, winPercentage: 66.7 });
});

test('changes the active standings when 11-10 is edited to 11-12', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);
  const game = await playGame(admin, { squadId: squad.id, teamB: [member], scoreA: 11, scoreB: 10 });

  await sendEvents(admin, game, [buildTeamEvent('B', 2, { sequenceNumber: 3 })]);

  assert.deepEqual(listRanks(await getSeason(admin, season)), ['1 Ben', '2 Zoe']);
});

test('keeps the results of a player who left the squad', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);
  await playGame(admin, { squadId: squad.id, teamB: [member], scoreA: 1 });

  await member.delete(getMemberUrl(squad, member));

  assert.deepEqual(listRanks(await getSeason(admin, season)), ['1 Zoe', '2 Ben']);
});

test("counts the squad's live games", async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);
  await playGame(admin, { squadId: squad.id });
  await startGame(member, { squadId: squad.id });

  const { liveGameCount } = await getSeason(admin, season);

  assert.equal(liveGameCount, 1);
});

test("omits a live game outside the season's dates from liveGameCount", async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad, { endsOn: '2026-12-02' });
  await startGame(admin, { squadId: squad.id });

  const { liveGameCount } = await getSeason(admin, season);

  assert.equal(liveGameCount, 0);
});

test('returns the active standings by squad id', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  await startSeason(admin, squad);
  await playGame(admin, { squadId: squad.id, teamB: [member], scoreA: 1 });

  const response = await member.get(`/squads/${squad.id}/active-season`);

  assert.deepEqual(listRanks(response.body.season), ['1 Zoe', '2 Ben']);
});
