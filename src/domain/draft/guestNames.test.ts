import { buildGuest } from '@testing/builders/draft';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { normalizeGuestName, parseGuestNames, resolveNames } from './guestNames';
import { createUserParticipant } from './participants';

test.each([
  ['lines', 'Big Mike\r\n\r\n  Jo \nDev\n'],
  ['commas', 'Big Mike,Jo ,  Dev,'],
  ['a sentence', 'Big Mike, Jo, and Dev'],
  ['a sentence with a full stop', 'Big Mike, Jo & Dev.'],
  ['semicolons and tabs', 'Big Mike; Jo\tDev'],
  ['numbering', '1. Big Mike\n2) Jo\n(3) Dev'],
  ['numbering without spaces', '1.Big Mike\n2-Jo\n#3 Dev'],
  ['numbering with colons', '1: Big Mike\n2: Jo\n10 - Dev'],
  ['bare numbering', '1 Big Mike\n2 Jo\n3 Dev'],
  ['numbering on one line', '1. Big Mike 2. Jo 3. Dev'],
  ['keycap numbering', '1️⃣ Big Mike\n2️⃣Jo\n3️⃣ Dev'],
  ['numbering with word joiners', '1.\u2060 \u2060Big Mike\n2.\u2060 \u2060Jo\n3.\u2060 \u2060Dev'],
  ['bullets', '- Big Mike\n• Jo\n* Dev'],
  ['checkboxes', '- [x] Big Mike\n☐ Jo\n✅ Dev'],
  ['trailing emoji', 'Big Mike 🏀\nJo ✔️\nDev 👍🏽!'],
  ['mentions', '@Big Mike\n@~Jo\n@Dev'],
  ['mentions on one line', '@Big Mike @Jo @Dev'],
  ['labels', 'Going:\nTeam A: Big Mike, Jo\nTeam 2: Dev'],
  ['a title and open spots', 'Hoops, Tuesday 6:30\n\n1. Big Mike\n2. Jo\n3. Dev\n4.\n5.'],
  ['a title above bullets', 'Hoops tonight\n- Big Mike\n- Jo\n- Dev'],
])('reads a list with %s', (_, text) => {
  expect(parseGuestNames(text)).toEqual(['Big Mike', 'Jo', 'Dev']);
});

test.each([
  'Jokić',
  "D'Andre",
  'Mary-Jane',
  'Mike B.',
  'Al Jr.',
  'Jo (GK)',
  '50 Cent',
  'Mike 2',
  'Mike #23',
  'Sandy',
  '姚明',
  'प्रिया',
])('keeps the name %s as typed', name => {
  expect(parseGuestNames(name)).toEqual([name]);
});

test('keeps a name that starts with a symbol other than a bullet', () => {
  expect(parseGuestNames('=1+1')).toEqual(['=1+1']);
});

test('keeps a repeated name', () => {
  expect(parseGuestNames('Mike, Mike')).toEqual(['Mike', 'Mike']);
});

test('reads no name from separators alone', () => {
  expect(parseGuestNames(' ,\n- \n')).toEqual([]);
});

test('removes half of a truncated emoji, which the API rejects', () => {
  expect(normalizeGuestName('Mike \ud83c')).toBe('Mike');
});

function resolveIds(names, candidates) {
  return resolveNames(names, candidates, () => 'new-id').map(({ id }) => id);
}

test('resolves a name to the guest of that name, without regard to accents', () => {
  expect(resolveIds(['jokic'], [buildGuest('Jokić')])).toEqual(['guest-jokić']);
});

test('resolves a handle to its user', () => {
  expect(resolveIds(['ana'], [createUserParticipant(buildUserSummary())])).toEqual([USER_ID]);
});

test('resolves the second use of a name to a new guest', () => {
  expect(resolveIds(['Mike', 'Mike'], [buildGuest('Mike')])).toEqual(['guest-mike', 'new-id']);
});

describe('a first name', () => {
  const USERS = ['Dev Patel', 'Jo Reyes', 'Jo March'].map(displayName =>
    createUserParticipant(buildUserSummary({ id: displayName, displayName })),
  );

  test.each([
    ['in a list resolves to the only user who has it', ['Dev', 'Zed'], ['Dev Patel', 'new-id']],
    ['that two users have resolves to a new guest', ['Jo', 'Zed'], ['new-id', 'new-id']],
    ["beside that user's full name resolves to a new guest", ['Dev', 'Dev Patel'], ['new-id', 'Dev Patel']],
    ['outside of a list resolves to a new guest', ['Dev'], ['new-id']],
  ])('%s', (_description, names, expectedIds) => {
    expect(resolveIds(names, USERS)).toEqual(expectedIds);
  });
});
