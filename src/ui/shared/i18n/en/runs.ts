export const runs = {
  rsvp: 'RSVP',
  answers: { going: 'Going', maybe: 'Maybe', out: 'Out' },
  waitlistPosition: 'Waitlist #{{position}}',
  headcount: { going: '{{headcount}} going', goingOfCapacity: '{{headcount}} of {{capacity}} going' },
  nextRun: { upcoming: 'Next run', started: 'On now' },
} as const;
