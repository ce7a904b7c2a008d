import { formatInviteCode, parseInviteCode } from './inviteCodes';

test.each([
  ['a code', 'K7QM2XWD'],
  ['a lowercase code with spaces', ' k7qm 2xwd\n'],
  ['a code with a dash', 'K7QM–2XWD'],
  ['a code in quotes', '“K7QM-2XWD”'],
  ['an app link', 'runback://invite/K7QM2XWD'],
  ['a web link with a query', 'https://runback.example/invite/k7qm2xwd/?utm_source=chat'],
  ['a link in a message', 'Join SATURDAY on Runback: https://runback.example/invite/K7QM2XWD. See you there'],
  ['a spaced code in a message', 'here K7QM 2XWD for SATURDAY'],
  ['a lowercase code in a message', 'for saturday use k7qm-2xwd, thanks'],
])('reads %s', (_description, text) => {
  expect(parseInviteCode(text)).toBe('K7QM2XWD');
});

test('reads a code without digits from a message', () => {
  expect(parseInviteCode('Saturday, the code is KAQM-BXWD')).toBe('KAQMBXWD');
});

test.each(['', 'K7QM2XW', 'K7QM2XWDD', 'see you on Saturday', 'https://runback.example/invite/K7QM'])(
  'finds no code in %j',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('formats a code as two groups', () => {
  expect(formatInviteCode('K7QM2XWD')).toBe('K7QM-2XWD');
});
