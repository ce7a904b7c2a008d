import { validate as isUuid } from 'uuid';
import type { SquadTab, StackParams } from '@ui/shared/navigation/types';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

const LINK_PATTERN = /^runback:\/\/([^?#]*)/i;
const INVITE_CODE_PATTERN = /^[a-z0-9-]{1,32}$/i;
const SQUAD_TABS: SquadTab[] = ['chat', 'runs', 'stats', 'members', 'seasons'];

function findListDestination(resourceName: string): Destination | null {
  switch (resourceName) {
    case 'friends':
      return { name: 'Friends' };
    case 'guests':
      return { name: 'Guests', params: { tab: 'incoming' } };
    case 'squads':
      return { name: 'Tabs', params: { screen: 'Squads' } };
    default:
      return null;
  }
}

function findDetailDestination(resourceName: string, id: string, tabName: string | undefined): Destination | null {
  switch (resourceName) {
    case 'games':
      return tabName === 'highlights'
        ? { name: 'HighlightList', params: { source: { type: 'game', gameId: id } } }
        : { name: 'Game', params: { gameId: id } };
    case 'runs':
      return { name: 'RunDetail', params: { runId: id } };
    case 'seasons':
      return { name: 'SeasonDetail', params: { seasonId: id } };
    case 'squads':
      return { name: 'SquadDetail', params: { squadId: id, tab: SQUAD_TABS.find(tab => tab === tabName) } };
    case 'users':
      return { name: 'PlayerProfile', params: { userId: id } };
    default:
      return null;
  }
}

/** Returns null unless `url` is a valid `runback://` link. */
export function parseDeepLink(url: string): Destination | null {
  const [resourceName = '', id = '', tabName] = LINK_PATTERN.exec(url)?.[1]?.split('/') ?? [];
  if (resourceName === 'invite') {
    return INVITE_CODE_PATTERN.test(id) ? { name: 'JoinSquad', params: { inviteCode: id } } : null;
  }
  if (id === '') {
    return findListDestination(resourceName);
  }
  return isUuid(id) ? findDetailDestination(resourceName, id.toLowerCase(), tabName) : null;
}
