import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Returns the squad as `admin` sees it, after each of `members` has joined in order. */
export async function createSquad(admin, { members = [], name = 'Tuesday Hoops', timeZone = 'UTC' } = {}) {
  const { status, body: squad } = await admin.post('/squads', { id: randomUUID(), name, timeZone });
  assert.equal(status, 201, squad.message);
  for (const member of members) {
    const response = await member.post('/squads/join', { inviteCode: squad.inviteCode });
    assert.equal(response.status, 200, response.body.message);
  }
  return (await admin.get(`/squads/${squad.id}`)).body;
}
