import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export function buildNewReport(subjectType, subject, fields = {}) {
  return { id: randomUUID(), subjectType, subjectId: subject.id, reason: 'spam', ...fields };
}

export function postReport(reporter, subjectType, subject, fields = {}) {
  return reporter.post('/reports', buildNewReport(subjectType, subject, fields));
}

export async function createReport(reporter, subjectType, subject, fields = {}) {
  const { status, body } = await postReport(reporter, subjectType, subject, fields);
  assert.equal(status, 201, body.message);
  return body;
}
