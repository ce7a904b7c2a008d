export const profile = {
  recentForm: 'Recent form, oldest first: {{outcomes}}',
} as const;
