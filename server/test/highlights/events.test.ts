import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserPair } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { createHighlight, createPendingHighlight, uploadFiles } from '../support/highlights.ts';
import { startSocketServer } from '../support/socket.ts';
import { createSquad } from '../support/squads.ts';

const server = await startSocketServer();

/** Returns the `highlights.updated` frames that `user` receives because of `action`. */
async function captureFrames(user, action) {
  const socket = await server.openSocket(user);
  await socket.readPublishedFrames('highlights.updated');
  await action();
  return socket.readPublishedFrames('highlights.updated');
}

test("sends highlights.updated to the game's squad after an upload", async () => {
  const [host, member] = await createUserPair(server);
  const squad = await createSquad(host, { members: [member] });
  const game = await startGame(host, { squadId: squad.id });
  const highlight = await createPendingHighlight(host, game);

  const frames = await captureFrames(member, () => uploadFiles(host, highlight));

  assert.deepEqual(frames, [{ type: 'highlights.updated', gameId: game.id }]);
});

for (const [description, pathSuffix] of [
  ['a deletion', ''],
  ['the removal of a tag', '/tag'],
]) {
  test(`sends highlights.updated to a player after ${description}`, async () => {
    const [host, player] = await createUserPair(server);
    const game = await startGame(host, { teamB: [player] });
    const highlight = await createHighlight(host, game, { taggedUsers: [host] });

    const frames = await captureFrames(player, () => host.delete(`/highlights/${highlight.id}${pathSuffix}`));

    assert.deepEqual(frames, [{ type: 'highlights.updated', gameId: game.id }]);
  });
}
