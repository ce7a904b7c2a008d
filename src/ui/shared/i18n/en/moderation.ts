export const moderation = {
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      "Any friendship between you ends. They can't send you requests, invite you or draft you, and you won't see their messages or clips. They aren't notified.",
    done: '{{name}} is blocked.',
    profileTitle: 'You blocked this player',
    effects: "They can't send you requests, invite you or draft you. Their messages and clips are hidden.",
  },
  unblock: { action: 'Unblock', label: 'Unblock {{name}}', done: '{{name}} is unblocked.' },
  blockedUsers: {
    title: 'Blocked players',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'To block a player, open their profile and tap the three dots.',
  },
  report: {
    action: 'Report',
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
