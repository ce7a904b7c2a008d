export const leagues = {
  comingSoon: 'Coming soon',
  headline: 'Your squad\nagainst the city',
  bracketTeams: { own: 'YOU', east: 'EAST', pier: 'PIER', park: 'PARK' },
  featuresTitle: "What's coming",
  features: {
    fixtures: { title: 'Squad vs squad', description: 'Take on other regular groups' },
    tables: { title: 'League tables', description: 'Updated with every final score' },
    playoffs: { title: 'Playoffs', description: 'A bracket and a title to defend' },
  },
  notify: { title: 'Notify me', off: 'Hear first when leagues open', on: "You're on the list" },
} as const;
