import { serializeCache } from './persistedCache';
import { queryKeys } from './queryKeys';

function buildQuery(queryKey, data, dataUpdatedAt = 1) {
  return { queryKey, state: { data, dataUpdatedAt } };
}

function buildLargeQueries() {
  return Array.from({ length: 50 }, (_, index) =>
    buildQuery(queryKeys.games.detail(`game-${index}`), '球'.repeat(100_000), index + 10),
  );
}

function serializeQueries(queries) {
  return serializeCache({ buster: '1', timestamp: 1, clientState: { mutations: [], queries } });
}

function getStoredQueries(queries) {
  return JSON.parse(serializeQueries(queries)).clientState.queries;
}

test('stays under 1 MB', () => {
  expect(Buffer.byteLength(serializeQueries(buildLargeQueries()))).toBeLessThan(1_000_000);
});

test('keeps the roster and the newest queries when the cache is full', () => {
  const storedQueries = getStoredQueries([buildQuery(queryKeys.roster, []), ...buildLargeQueries()]);

  expect(storedQueries.map(query => query.queryKey.at(-1))).toEqual(['roster', 'game-49', 'game-48', 'game-47']);
});

test('keeps only the first page of a paged list', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const [storedQuery] = getStoredQueries([buildQuery(queryKeys.games.list({}), data)]);

  expect(storedQuery.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});
