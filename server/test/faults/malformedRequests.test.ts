import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRows } from '../authorization/table.ts';
import { listMediaFiles } from '../support/mediaFiles.ts';
import { startTestServer } from '../support/testServer.ts';
import { getOperation } from './support/fields.ts';
import { createValidRequest, encodeRequest, isHandledResponse, listFailures } from './support/requests.ts';

const server = await startTestServer();
const rows = await loadRows();

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const UPLOAD_ROUTES = ['POST /images/{id}', 'POST /highlights/{id}/upload'];

function buildPart(disposition, content = 'content') {
  return `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
}

const CLIP_PART = buildPart('name="clip"; filename="clip"');

const MALFORMED_BODIES = [
  ['empty JSON', JSON_TYPE, ''],
  ['truncated JSON', JSON_TYPE, '{"id":"'],
  ['invalid UTF-8', JSON_TYPE, Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['JSON nested 100,000 deep', JSON_TYPE, '['.repeat(100_000) + ']'.repeat(100_000)],
  ['plain text', 'text/plain', 'text'],
  ['an unknown content type', 'application/xml', '<id/>'],
  ['an invalid content type', ';', '{}'],
  ['multipart without a boundary', 'multipart/form-data', CLIP_PART],
  ['multipart without parts', MULTIPART_TYPE, '--b--'],
  ['empty multipart', MULTIPART_TYPE, ''],
  ['a truncated part', MULTIPART_TYPE, CLIP_PART],
  ['a truncated part header', MULTIPART_TYPE, '--b\r\nContent-Disposition: form-'],
  ['a part without a name', MULTIPART_TYPE, `${buildPart('filename="clip"')}--b--`],
  ['a part named __proto__', MULTIPART_TYPE, `${buildPart('name="__proto__"; filename="clip"')}--b--`],
  ['a text part', MULTIPART_TYPE, `${buildPart('name="clip"')}--b--`],
  ['2,000 parts', MULTIPART_TYPE, `${CLIP_PART.repeat(2000)}--b--`],
];

function listMalformedBodies(options) {
  return MALFORMED_BODIES.map(([description, contentType, body]) => [
    description,
    { ...options, headers: { ...options.headers, 'content-type': contentType }, body },
  ]);
}

function listMalformedHeads(route, options) {
  const { url, headers } = options;
  const repeatedParameters = getOperation(route).parameters.map(({ name }) => `&${name}=1&${name}=2`);
  return [
    ['repeated query parameters', { ...options, url: url + repeatedParameters.join('') }],
    ['invalid percent-encoding in the path', { ...options, url: url.replace('?', '%E0%?') }],
    ['a malformed token', { ...options, headers: { ...headers, authorization: 'Bearer \xff %00' } }],
    ['an unsatisfiable range', { ...options, headers: { ...headers, range: 'bytes=999999999-' } }],
    ['a failed precondition', { ...options, headers: { ...headers, 'if-match': '"other"' } }],
  ];
}

async function sendRequests(describedOptions) {
  const results = [];
  for (const [description, options] of describedOptions) {
    const response = await server.app.inject(options);
    results.push({ response, description: `${description}: ${response.statusCode}` });
  }
  return results;
}

for (const row of rows) {
  test(`${row.route} answers malformed URLs, headers and bodies without a server error`, async () => {
    const options = encodeRequest(await createValidRequest(server, row));

    const results = await sendRequests([...listMalformedBodies(options), ...listMalformedHeads(row.route, options)]);

    const failures = listFailures(results, response => isHandledResponse(row.route, response));
    assert.deepEqual(failures, []);
  });
}

for (const row of rows.filter(({ route }) => UPLOAD_ROUTES.includes(route))) {
  test(`${row.route} stores no file of a malformed body`, async () => {
    const options = encodeRequest(await createValidRequest(server, row));
    const originalFiles = await listMediaFiles(server);

    await sendRequests(listMalformedBodies(options));

    assert.deepEqual(await listMediaFiles(server), originalFiles);
  });
}

test('accepts a JSON content type on a request without a body', async () => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': JSON_TYPE };

  const response = await server.app.inject({ method: 'DELETE', url: '/me', headers });

  assert.equal(response.statusCode, 204);
});
