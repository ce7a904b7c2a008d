import { buildSquad } from '@testing/builders/squads';
import { sortSquadsByActivity } from './activity';

function buildActiveChannel(squadId, createdAt) {
  return { squadId, lastMessage: { createdAt } };
}

function listSortedIds(squads, channels) {
  return sortSquadsByActivity(squads, channels).map(({ squad }) => squad.id);
}

test('puts the squad with the latest message first', () => {
  const squads = [buildSquad({ id: 'earlier' }), buildSquad({ id: 'later' })];
  const channels = [
    buildActiveChannel('earlier', '2027-01-02T00:00:00Z'),
    buildActiveChannel('later', '2027-01-03T00:00:00Z'),
  ];

  expect(listSortedIds(squads, channels)).toEqual(['later', 'earlier']);
});

test('orders a squad without messages by its creation time', () => {
  const squads = [buildSquad({ id: 'old' }), buildSquad({ id: 'new', createdAt: '2027-01-05T00:00:00Z' })];

  expect(listSortedIds(squads, [buildActiveChannel('old', '2027-01-04T00:00:00Z')])).toEqual(['new', 'old']);
});
