import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from '../../src/lib/logger.ts';

function captureLogEntry(...logArguments) {
  const lines = [];
  createLogger('info', { write: line => lines.push(line) }).error(...logArguments);
  return JSON.parse(lines[0]);
}

test('redacts an email address in a message', () => {
  const entry = captureLogEntry('550 <ana.b+hoops@example.co.uk>: mailbox unavailable');

  assert.equal(entry.msg, '550 <[email]>: mailbox unavailable');
});

test("redacts an email address in an error's message and stack", () => {
  const entry = captureLogEntry(new Error('recipient ana@example.com was rejected'));

  assert.doesNotMatch(JSON.stringify(entry), /ana@example/);
});

test('logs only the type, code, message and stack of an error', () => {
  const error = Object.assign(new Error('duplicate key'), { code: '23505', detail: 'Key (invite_code)=(K7M2QX9P)' });

  const entry = captureLogEntry({ err: error }, 'request');

  assert.deepEqual(Object.keys(entry.err), ['type', 'code', 'message', 'stack']);
});
