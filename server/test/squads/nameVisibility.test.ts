import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGame, listGames, playGame } from '../support/games.ts';
import { createHighlight, getHighlight } from '../support/highlights.ts';
import { createSquadWithMember, getMemberUrl } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** A squad game and its highlight, with a player whom the admin removed from the squad afterwards. */
async function createRemovalFixture() {
  const { admin, member, squad } = await createSquadWithMember(server);
  const game = await playGame(admin, { squadId: squad.id, teamB: [member] });
  const highlight = await createHighlight(admin, game);
  await admin.delete(getMemberUrl(squad, member));
  return { removedMember: member, game, highlight };
}

test("omits a game's squad name for a removed member", async () => {
  const { removedMember, game } = await createRemovalFixture();

  const { squadName } = await getGame(removedMember, game);

  assert.equal(squadName, null);
});

test("omits a listed game's squad name for a removed member", async () => {
  const { removedMember } = await createRemovalFixture();

  const [{ squadName }] = await listGames(removedMember);

  assert.equal(squadName, null);
});

test("omits a highlight's squad name for a removed member", async () => {
  const { removedMember, highlight } = await createRemovalFixture();

  const { game } = await getHighlight(removedMember, highlight);

  assert.equal(game.squadName, null);
});
