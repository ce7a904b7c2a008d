import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFriendship, createUserPair } from '../support/friends.ts';
import { playGame, startGame } from '../support/games.ts';
import { createHighlight } from '../support/highlights.ts';
import { createMessage } from '../support/messages.ts';
import { startSocketServer } from '../support/socket.ts';
import { createSquad } from '../support/squads.ts';

const server = await startSocketServer();

async function createTeammates() {
  const [user, teammate] = await createUserPair(server);
  await createFriendship(user, teammate);
  const squad = await createSquad(user, { members: [teammate] });
  await createMessage(user, squad.chatChannelId);
  await createHighlight(user, await playGame(user, { teamB: [teammate] }));
  await startGame(user, { teamB: [teammate] });
  return { user, teammate };
}

test("closes the deleted user's socket", async () => {
  const user = await server.createUser();
  const socket = await server.openSocket(user);

  await user.delete('/me');

  assert.equal(await socket.readCloseCode(), 4401);
});

for (const frameType of ['channel.updated', 'friends.updated', 'game.updated', 'highlights.updated', 'squad.updated']) {
  test(`sends ${frameType} to a teammate of the deleted user`, async () => {
    const { user, teammate } = await createTeammates();
    const socket = await server.openSocket(teammate);
    await socket.readPublishedFrames(frameType);

    await user.delete('/me');

    assert.equal((await socket.readPublishedFrames(frameType)).length, 1);
  });
}
