import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import sql, { join, raw } from 'sql-template-tag';
import { loadRows } from '../authorization/table.ts';
import { startTestServer } from '../support/testServer.ts';
import { listRequestFields } from './support/fields.ts';
import { isHandledResponse, listFailures, sendMutatedRequests } from './support/requests.ts';
import { createUserData, PRIVATE_TEXT, readUserData } from './support/userData.ts';

const server = await startTestServer();
const { database } = server.dependencies;

async function listStoredRows() {
  const tables = await database.queryRows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(({ tablename }) =>
    raw(`SELECT '${tablename}' || stored::text AS text FROM ${tablename} stored`),
  );
  const rows = await database.queryRows(join(selects, ' UNION ALL '));
  return rows.map(row => row.text);
}

const rows = await loadRows();
const userData = await createUserData(server);
const originalResponses = await readUserData(userData);
const originalRows = await listStoredRows();

function listIdMutations(request) {
  return listRequestFields(request)
    .filter(field => field.schema.format === 'uuid')
    .flatMap(({ path }) => userData.ids.map(value => ({ path, value })));
}

for (const row of rows.filter(({ route }) => listIdMutations({ route }).length > 0)) {
  describe(`${row.route} with the ids of a stranger's resources`, () => {
    let results;

    before(async () => {
      results = await sendMutatedRequests(server, row, listIdMutations);
    });

    test('causes no server error', () => {
      const failures = listFailures(results, response => isHandledResponse(row.route, response));
      assert.deepEqual(failures, []);
    });

    test('reveals no private text', () => {
      const failures = listFailures(results, response => !response.body.includes(PRIVATE_TEXT));
      assert.deepEqual(failures, []);
    });

    test("changes none of the stranger's rows", async () => {
      const currentRows = new Set(await listStoredRows());
      const changedRows = originalRows.filter(text => !currentRows.has(text));
      assert.deepEqual(changedRows, []);
    });

    test("adds nothing to the stranger's squad, games or stats", async () => {
      assert.deepEqual(await readUserData(userData), originalResponses);
    });
  });
}
