import type { Channel, Squad } from '../generated/api';

export interface SquadActivity {
  squad: Squad;
  /** Undefined until the squad's channel has loaded. */
  channel: Channel | undefined;
}

function getActivityTime({ squad, channel }: SquadActivity): number {
  return Date.parse(channel?.lastMessage?.createdAt ?? squad.createdAt);
}

/** Orders `squads` by their latest message, newest first. A squad without messages counts from its creation. */
export function sortSquadsByActivity(squads: Squad[], channels: Channel[]): SquadActivity[] {
  return squads
    .map(squad => ({ squad, channel: channels.find(channel => channel.squadId === squad.id) }))
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}
