export const home = {
  findFriends: 'Find friends',
  offline: "You're offline. You can still keep score.",
  startGame: 'Start Game',
  recentGames: 'Recent games',
  empty: {
    title: 'Log your first game',
    message: 'Pick a sport, draft two teams and keep score. It works without signal.',
    scoringTitle: 'Your first game is on',
    scoringMessage: 'End it from the scoreboard, and your record starts here.',
  },
  record: { record: 'Record', winRate: 'Win rate', recentForm_one: 'Last game', recentForm_other: 'Last {{count}}' },
  liveGame: {
    live: 'LIVE',
    resume: 'Resume',
    watch: 'Watch',
    label: '{{action}}: {{title}}, {{scoreA}} to {{scoreB}}',
  },
  gameRow: {
    titleWithPlayer: '{{sport}} with {{name}}',
    score: '{{first}} to {{second}}',
    points_one: '{{count}} pt',
    points_other: '{{count}} pts',
    goals_one: '{{count}} goal',
    goals_other: '{{count}} goals',
  },
  gameLog: {
    title: 'Game log',
    emptyTitle: 'No games yet',
    emptySportTitle: 'No {{sport}} games yet',
    emptyMessage: 'Finished games land here, newest first.',
    emptyVisibleMessage: "You'll see games here once they involve you, your friends or your squads.",
  },
} as const;
