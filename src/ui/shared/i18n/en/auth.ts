export const auth = {
  headline: 'Every pickup game counts.',
  tagline: 'Keep score, build your record.',
  email: { label: 'Email', placeholder: 'you@example.com', invalid: 'Enter an email like you@example.com.' },
  requestCode: 'Email me a code',
  noPassword: 'No password. We send a 6-digit code.',
  code: {
    title: 'Check your email',
    sentTo: 'Enter the 6-digit code we sent to',
    label: 'Code',
    hint: 'It works for {{minutes}} minutes. Not there? Check your spam folder.',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'New code sent.',
  },
} as const;
