import { parseDeepLink } from './deepLinks';

const ID = '7b0c6f0e-51d4-4a55-9c1e-000000000001';

test.each([
  ['runback://invite/ABCD-2345', { name: 'JoinSquad', params: { inviteCode: 'ABCD-2345' } }],
  [`runback://runs/${ID}?source=mail`, { name: 'RunDetail', params: { runId: ID } }],
  [`runback://squads/${ID}/seasons`, { name: 'SquadDetail', params: { squadId: ID, tab: 'seasons' } }],
  ['runback://friends/', { name: 'Friends' }],
])('opens %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each(['runback://runs/42', 'runback://invite/..', `runback://unknown/${ID}`, `https://example.com/runs/${ID}`])(
  'ignores %s',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
