import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.ts';
import { createFixture, listDocumentedRoutes, loadRows, sendRowRequest } from './table.ts';

const server = await startTestServer();
const rows = await loadRows();

test('has exactly one row for every route in openapi.json', async () => {
  assert.deepEqual(rows.map(row => row.route).sort(), (await listDocumentedRoutes()).sort());
});

for (const row of rows) {
  for (const callerName of ['signedOut', 'nonMember', 'member', 'admin']) {
    test(`${row.route} answers ${callerName} with ${row.expected[callerName]}`, async () => {
      const fixture = await createFixture(server);

      const response = await sendRowRequest(row, fixture, fixture[callerName]);

      assert.equal(response.status, row.expected[callerName]);
    });
  }
}
