import type { Sport } from '@domain/generated/api';

/** A key starts with its group's `all`, so that invalidating `all` reaches every query of the group. */
export const queryKeys = {
  currentUser: ['currentUser'],
  leagueInterest: ['leagueInterest'],
  roster: ['roster'],
  channels: ['channels'],
  mapRegions: ['mapRegions'],
  product: ['product'],
  userSearch: (handle: string) => ['userSearch', handle],
  invitePreview: (inviteCode: string) => ['invitePreview', inviteCode],
  games: {
    all: ['games'],
    lists: ['games', 'list'],
    list: (filter: object) => ['games', 'list', filter],
    details: ['games', 'detail'],
    detail: (gameId: string) => ['games', 'detail', gameId],
  },
  stats: {
    all: ['stats'],
    career: (userId: string) => ['stats', 'career', userId],
    insights: (userId: string, sport: Sport | null) => ['stats', 'insights', userId, sport],
    leaderboard: (sport: Sport | null) => ['stats', 'leaderboard', sport],
    squad: (squadId: string, sport: Sport | null) => ['stats', 'squad', squadId, sport],
    runRecap: (runId: string) => ['stats', 'runRecap', runId],
  },
  people: {
    all: ['people'],
    profile: (userId: string) => ['people', 'profile', userId],
    friends: ['people', 'friends'],
    friendRequests: ['people', 'friendRequests'],
    blockedUsers: ['people', 'blockedUsers'],
    guests: ['people', 'guests'],
    guestLinks: ['people', 'guestLinks'],
  },
  squads: {
    all: ['squads'],
    list: ['squads', 'list'],
    receivedInvites: ['squads', 'receivedInvites'],
    detail: (squadId: string) => ['squads', 'detail', squadId],
    members: (squadId: string) => ['squads', 'members', squadId],
    sentInvites: (squadId: string) => ['squads', 'sentInvites', squadId],
  },
  seasons: {
    all: ['seasons'],
    list: (squadId: string) => ['seasons', 'list', squadId],
    active: (squadId: string) => ['seasons', 'active', squadId],
    detail: (seasonId: string) => ['seasons', 'detail', seasonId],
  },
  runs: {
    all: ['runs'],
    lists: ['runs', 'list'],
    list: (filter: object) => ['runs', 'list', filter],
    detail: (runId: string) => ['runs', 'detail', runId],
  },
  messages: {
    all: ['messages'],
    history: (channelId: string) => ['messages', 'history', channelId],
  },
  notifications: {
    all: ['notifications'],
    list: ['notifications', 'list'],
    unreadCount: ['notifications', 'unreadCount'],
    settings: ['notifications', 'settings'],
  },
  highlights: {
    all: ['highlights'],
    lists: ['highlights', 'list'],
    list: (source: object) => ['highlights', 'list', source],
    filmRoomGames: (sport: Sport | null) => ['highlights', 'filmRoomGames', sport],
    filmRoomFilters: ['highlights', 'filmRoomFilters'],
  },
};
