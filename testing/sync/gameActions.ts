import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@data/api/errors';
import { getOpposingTeam, TEAMS } from '@domain/games/score';
import { pauseTimer, resetTimer, resumeTimer } from '@domain/games/timer';
import { getSportConfig } from '@domain/sports';
import { buildPlayer } from '../builders/games';

export function createGuest(team) {
  return buildPlayer({ id: randomUUID(), team, user: null, guestId: randomUUID(), guestName: 'Guest' });
}

function pickItem(items, choice) {
  return items[choice % items.length];
}

function pickStat(game, choice) {
  const statType = pickItem(getSportConfig(game.sport).statTypes, Math.floor(choice / game.players.length));
  return { playerRef: pickItem(game.players, choice).id, statKey: statType.key };
}

/** Replaces one player with the players that `replacePlayer` returns, unless that empties a team. */
async function changePlayer({ games, localGame }, choice, replacePlayer) {
  const chosenPlayer = pickItem(localGame.players, choice);
  const players = localGame.players.flatMap(player => (player === chosenPlayer ? replacePlayer(player) : player));
  if (TEAMS.every(team => players.some(player => player.team === team))) {
    await games.updatePlayers(localGame.id, () => players);
  }
}

function movePlayer(phone, choice) {
  return changePlayer(phone, choice, player => [{ ...player, team: getOpposingTeam(player.team) }]);
}

function removePlayer(phone, choice) {
  return changePlayer(phone, choice, () => []);
}

/** What can happen on the host's phone. `choice` is a non-negative integer that selects the action's arguments. */
const ACTIONS = {
  addStat: ({ games, localGame }, choice) => games.addEvent(localGame.id, pickStat(localGame, choice)),
  addTeamPoints: ({ games, localGame }, choice) =>
    games.addEvent(localGame.id, { team: pickItem(TEAMS, choice), points: pickItem([1, 2, 3], choice) }),
  insertStat: ({ games, localGame }, choice) =>
    games.insertEvent(localGame.id, { sequenceNumber: choice % 10, atSec: choice }, pickStat(localGame, choice)),
  undoLastEvent: ({ games, localGame }) => games.undoLastEvent(localGame.id),
  deleteEvent: ({ games, localGame }, choice) =>
    games.deleteEvent(localGame.id, pickItem(localGame.events, choice)?.id),
  reassignEvent: ({ games, localGame }, choice) =>
    games.reassignEvent(
      localGame.id,
      pickItem(localGame.events, choice)?.id ?? randomUUID(),
      pickStat(localGame, choice),
    ),
  addPlayer: (phone, choice) => changePlayer(phone, choice, player => [player, createGuest(player.team)]),
  renameGuest: (phone, choice) =>
    changePlayer(phone, choice, player => [{ ...player, guestName: player.guestName && `Guest ${choice}` }]),
  movePlayer,
  removePlayer,
  async moveAndRemovePlayer(phone, choice) {
    await movePlayer(phone, choice);
    await removePlayer(phone, choice);
  },
  changeRules: ({ games, localGame }, choice) =>
    games.updateGame(localGame.id, { targetScore: pickItem([null, 11, 21], choice) }),
  changeTimer: ({ games, localGame }, choice) =>
    games.updateTimer(localGame.id, pickItem([pauseTimer, resumeTimer, resetTimer], choice)),
  endGame: ({ games, localGame }, choice) =>
    games.endGame(localGame.id, { scoreA: localGame.scoreA + pickItem([0, 0, 2], choice), scoreB: localGame.scoreB }),
  startSync: ({ games }) => void games.synchronize(),
  waitForSync: ({ games }) => games.synchronize(),
  deliverDelayedRequests: ({ network }) => network.deliverDelayedRequests(),
  restartApp: phone => phone.restartApp(),
};

export const ACTION_NAMES = Object.keys(ACTIONS);

export async function performAction(phone, { name, choice }) {
  try {
    await ACTIONS[name](phone, choice);
  } catch (error) {
    // An edit of a game that has left the phone needs a connection, and changes nothing without one.
    if (!hasErrorCode(error, 'network', 'service_unavailable')) {
      throw error;
    }
  }
}
