import { updateGame } from '@domain/games/lifecycle';
import { buildEvent, buildFinalGame, buildGame, buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { buildUserSummary } from '@testing/builders/users';
import { applyGameEdit, createSyncedRecord } from './gameRecord';
import { rebaseRecord } from './rebase';

const ANA = buildPlayer();
const BEN = buildGuestPlayer('Ben', 'B');
const CAL = buildGuestPlayer('Cal', 'A');
const DEE = buildGuestPlayer('Dee', 'B');
const GAME = buildFinalGame({ players: [ANA, BEN, CAL], events: [buildEvent({ playerRef: 'cal' })] });
const MOVE_CAL = { players: [ANA, BEN, { ...CAL, team: 'B' }] };
const REMOVE_CAL = { players: [ANA, BEN] };

function renameCal(guestName) {
  return { players: [ANA, BEN, { ...CAL, guestName }] };
}

function buildEditedRecord(...changesList) {
  return changesList.reduce(
    (record, changes) => applyGameEdit(record, updateGame(record.game, changes)),
    createSyncedRecord(GAME),
  );
}

test("numbers the unsent revisions after the server's", () => {
  const record = buildEditedRecord({ squadId: 'squad' });

  expect(rebaseRecord(record, { ...GAME, revision: 4 })).toMatchObject({
    serverRevision: 4,
    unsentRevisions: [{ revision: 5 }],
    game: { revision: 5 },
  });
});

test('keeps a squad that only the other phone changed', () => {
  const record = buildEditedRecord({ players: [ANA, BEN] });

  expect(rebaseRecord(record, updateGame(GAME, { squadId: 'remote' })).game.squadId).toBe('remote');
});

test('keeps the name of a guest whom only the other phone renamed', () => {
  const record = buildEditedRecord({ squadId: 'squad' });

  expect(rebaseRecord(record, updateGame(GAME, renameCal('Kal'))).game.players[2].guestName).toBe('Kal');
});

test('sends a new name again that the server does not have', () => {
  const record = buildEditedRecord(renameCal('Kal'));

  expect(rebaseRecord(record, { ...GAME, revision: 1 }).unsentRevisions).toMatchObject([renameCal('Kal')]);
});

test("combines a removed player with the other phone's added player", () => {
  const record = buildEditedRecord({ players: [ANA, BEN] });

  const { game } = rebaseRecord(record, updateGame(GAME, { players: [ANA, BEN, CAL, DEE] }));

  expect(game.players).toEqual([ANA, BEN, DEE]);
});

test('moves the points of a player whom the other phone moved', () => {
  const record = buildEditedRecord({ squadId: 'squad' });

  const { game } = rebaseRecord(record, updateGame(GAME, { players: [ANA, BEN, { ...CAL, team: 'B' }] }));

  expect(game).toMatchObject({ scoreA: 0, scoreB: 2 });
});

test('keeps the reversal of a change that the server applied without a reply', () => {
  const record = buildEditedRecord({ squadId: 'squad' }, { squadId: null });

  expect(rebaseRecord(record, updateGame(GAME, { squadId: 'squad' })).game.squadId).toBeNull();
});

test('drops an edit of a final game that the server applied without a reply', () => {
  const record = buildEditedRecord({ players: [ANA, BEN] });

  expect(rebaseRecord(record, record.game).unsentRevisions).toEqual([]);
});

test('keeps a change of the timer of a live game', () => {
  const liveGame = buildGame();
  const timer = { accumulatedSec: 30, runningSince: null };
  const record = applyGameEdit(createSyncedRecord(liveGame), updateGame(liveGame, { timer }));

  expect(rebaseRecord(record, { ...liveGame, revision: 1 }).unsentRevisions).toMatchObject([{ revision: 2 }]);
});

test('adds a user to whom the server has linked a guest of the game', () => {
  const user = buildUserSummary({ id: 'user-cal' });
  const record = buildEditedRecord({ players: [ANA, BEN, CAL, buildPlayer({ id: 'second-cal', user })] });
  const serverGame = updateGame(GAME, { players: [ANA, BEN, buildPlayer({ id: 'cal', user })] });

  const { game } = rebaseRecord(record, serverGame);

  expect(game.players.map(player => player.id)).toEqual(['ana', 'ben', 'cal', 'second-cal']);
});

test.each([
  ['leave a team empty', [ANA, BEN], [BEN, CAL]],
  ['list a guest twice', [...GAME.players, DEE], [...GAME.players, { ...DEE, id: 'second-dee' }]],
])('throws when the two edits %s', (_description, localPlayers, remotePlayers) => {
  const record = buildEditedRecord({ players: localPlayers });

  expect(() => rebaseRecord(record, updateGame(GAME, { players: remotePlayers }))).toThrow('cannot be merged');
});

describe('an edit conflict', () => {
  test.each([
    ['moves a player whom the other phone removed', MOVE_CAL, REMOVE_CAL],
    ['removes a player whom the other phone moved', REMOVE_CAL, MOVE_CAL],
    ['renames a guest whom the other phone renamed', renameCal('Kal'), renameCal('Calvin')],
    ['changes a squad that the other phone changed', { squadId: 'local' }, { squadId: 'remote' }],
  ])('stops an edit that %s, and keeps it', (_description, localChanges, remoteChanges) => {
    const record = rebaseRecord(buildEditedRecord(localChanges), updateGame(GAME, remoteChanges));

    expect(record).toMatchObject({ rejectionCode: 'edit_conflict', game: localChanges });
  });

  test.each([
    ['the same change', [MOVE_CAL], MOVE_CAL],
    ['a change to another player', [MOVE_CAL], { players: [ANA, BEN, CAL, DEE] }],
    ["this phone's earlier name for a guest", [renameCal('Kla'), renameCal('Kal')], renameCal('Kla')],
    ["this phone's earlier squad", [{ squadId: 'first' }, { squadId: 'second' }], { squadId: 'first' }],
  ])('does not arise when the server has %s', (_description, localChangesList, serverChanges) => {
    const record = rebaseRecord(buildEditedRecord(...localChangesList), updateGame(GAME, serverChanges));

    expect(record.rejectionCode).toBeNull();
  });
});
