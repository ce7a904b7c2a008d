export const auth = {
  headline: 'Every pickup game counts.',
  tagline: 'Keep score, build your record.',
  email: { label: 'Email', placeholder: 'you@example.com', invalid: 'Enter an email like you@example.com.' },
  requestCode: 'Email me a code',
  noPassword: 'No password. We send a code.',
  code: {
    title: 'Check your email',
    sentTo: 'We sent a 6-digit code to',
    label: 'Code',
    hint: 'Good for {{minutes}} minutes. No email? Check your spam.',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'New code sent.',
  },
} as const;
