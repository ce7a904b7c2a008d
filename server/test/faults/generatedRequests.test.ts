import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRows } from '../authorization/table.ts';
import { startTestServer } from '../support/testServer.ts';
import { getOperation, listRequestFields } from './support/fields.ts';
import { isHandledResponse, listFailures, sendMutatedRequests } from './support/requests.ts';
import { generateMutations } from './support/values.ts';

const server = await startTestServer();
const rows = await loadRows();

function hasFields({ route }) {
  const { parameters, bodySchema } = getOperation(route);
  return parameters.length > 0 || bodySchema !== undefined;
}

test('every array in a request has maxItems, which bounds the cost of validating it', () => {
  const unboundedFields = rows
    .flatMap(listRequestFields)
    .filter(({ schema }) => schema.type === 'array' && schema.maxItems === undefined);

  assert.deepEqual(unboundedFields, []);
});

for (const row of rows.filter(hasFields)) {
  test(`${row.route} accepts or rejects each generated value without a server error`, async () => {
    const results = await sendMutatedRequests(server, row, request =>
      generateMutations(listRequestFields(request), row.route),
    );

    const failures = listFailures(results, response => isHandledResponse(row.route, response));
    assert.deepEqual(failures, []);
  });
}
