export const moderation = {
  report: {
    titles: { user: 'Report this player', message: 'Report this message', highlight: 'Report this clip' },
    message: "They won't know who reported it.",
    reason: "What's wrong?",
    missingReason: 'Choose a reason.',
    reasons: {
      spam: 'Spam',
      harassment: 'Harassment',
      hate_speech: 'Hate speech',
      sexual_content: 'Sexual content',
      violence: 'Violence',
      impersonation: 'Impersonation',
      other: 'Something else',
    },
    note: 'Details (optional)',
    notePlaceholder: 'What happened?',
    submit: 'Send report',
    sent: 'Report sent. Thanks for telling us.',
  },
} as const;
