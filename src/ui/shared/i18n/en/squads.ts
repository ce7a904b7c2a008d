export const squads = {
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  goneTitle: "You're not in this squad",
  tabs: { chat: 'Chat', runs: 'Runs', stats: 'Stats', members: 'Members', seasons: 'Seasons' },
  chatOffline: "Offline. Messages send when you're back.",
  invite: { title: 'Invite players' },
} as const;
