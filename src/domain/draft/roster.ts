import { getOutcome } from '../games/score';
import type { Game, GamePlayer, RosterEntry, RosterRecord, Run, Sport, Team } from '../generated/api';
import { filterBySearchText, foldText } from '../text';
import { listUserSearchKeys } from '../users';
import { EMPTY_RECORD, type RecordsByParticipant, type WinLossCounts } from './balance';
import {
  createGuestParticipant,
  createUserParticipant,
  excludeParticipants,
  moveToFront,
  toParticipant,
  type Participant,
} from './participants';

export type RosterMember = Participant & Pick<RosterEntry, 'squadIds' | 'lastPlayedAt' | 'records'>;

interface RosterSources {
  host: Participant;
  /** The roster of the server. */
  entries: RosterEntry[];
  /** The games that `entries` may not cover yet, oldest first. */
  newerGames: Game[];
  playerQueue: Participant[];
}

export function createRosterMember(participant: Participant): RosterMember {
  return { ...participant, squadIds: [], lastPlayedAt: null, records: [] };
}

function parseEntry({ user, guestId, guestName, ...history }: RosterEntry): RosterMember[] {
  if (user) {
    return [{ ...createUserParticipant(user), ...history }];
  }
  return guestId === null ? [] : [{ ...createGuestParticipant(guestId, guestName), ...history }];
}

function getRecord(member: RosterMember, sport: Sport): WinLossCounts {
  return member.records.find(record => record.sport === sport) ?? EMPTY_RECORD;
}

function addResult(member: RosterMember, { sport, winner }: Game, team: Team): RosterRecord[] {
  const outcome = winner && getOutcome(winner, team);
  const { winCount, lossCount } = getRecord(member, sport);
  return [
    ...member.records.filter(record => record.sport !== sport),
    { sport, winCount: winCount + (outcome === 'win' ? 1 : 0), lossCount: lossCount + (outcome === 'loss' ? 1 : 0) },
  ];
}

function findOrCreateMember(members: RosterMember[], participant: Participant): RosterMember {
  return members.find(({ id }) => id === participant.id) ?? createRosterMember(participant);
}

/** Counts `game` unless `member` already covers it. A guest has the name that their latest game gives them. */
function addAppearance(member: RosterMember, game: Game, { team, guestName }: GamePlayer): RosterMember {
  const { startedAt } = game;
  if (member.lastPlayedAt === null || Date.parse(member.lastPlayedAt) < Date.parse(startedAt)) {
    return { ...member, guestName, lastPlayedAt: startedAt, records: addResult(member, game, team) };
  }
  return Date.parse(member.lastPlayedAt) === Date.parse(startedAt) ? { ...member, guestName } : member;
}

function addGame(members: RosterMember[], game: Game): RosterMember[] {
  const players = game.players.map(player =>
    addAppearance(findOrCreateMember(members, toParticipant(player)), game, player),
  );
  return moveToFront(members, players);
}

/** Returns everyone with a name in `sources`: the host first, then the most recent teammates. */
export function createRoster({ host, entries, newerGames, playerQueue }: RosterSources): RosterMember[] {
  const players = newerGames.reduce(addGame, entries.flatMap(parseEntry));
  const members = [...players, ...excludeParticipants(playerQueue, players).map(createRosterMember)];
  return moveToFront(members, [findOrCreateMember(members, host)]).filter(member => member.user ?? member.guestName);
}

/** The members who answered `going` and are not waitlisted. */
export function listGoingMembers({ rsvps }: Run): RosterMember[] {
  return rsvps
    .filter(({ answer, waitlistPosition }) => answer === 'going' && waitlistPosition === null)
    .map(({ user }) => createRosterMember(createUserParticipant(user)));
}

export function getSportRecords(members: RosterMember[], sport: Sport): RecordsByParticipant {
  return new Map(members.map(member => [member.id, getRecord(member, sport)]));
}

/** Returns the folded name, and the handle of a user. */
export function listSearchKeys({ user, guestName }: Participant): string[] {
  return user ? listUserSearchKeys(user) : [foldText(guestName ?? '')];
}

export function filterRoster(members: RosterMember[], searchText: string): RosterMember[] {
  return filterBySearchText(members, searchText, listSearchKeys);
}
