export const leagues = {
  comingSoon: 'Coming soon',
  headline: 'Your squad against the city',
  featuresTitle: "What's coming",
  features: {
    fixtures: { title: 'Squad vs squad', description: 'Fixtures against other regular groups' },
    tables: { title: 'Tables that keep themselves', description: 'Every final score moves the standings' },
    playoffs: { title: 'Playoffs', description: 'A bracket, a final and a title to defend' },
  },
  notify: { title: 'Notify me', off: 'Hear first when leagues open', on: "You're on the list" },
} as const;
