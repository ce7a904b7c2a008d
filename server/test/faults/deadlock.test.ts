import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { lockSquad, lockUser } from '../../src/lib/access.ts';
import { createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('commits two transactions that lock a user and a squad in opposite orders', async () => {
  const { database } = server.dependencies;
  const { member, squad } = await createSquadWithMember(server);
  const lockEvents = new EventEmitter();
  const bothRowsLocked = Promise.all([once(lockEvents, 'user'), once(lockEvents, 'squad')]);

  const results = await Promise.allSettled([
    database.runTransaction(async transaction => {
      await lockUser(transaction, member.id);
      lockEvents.emit('user');
      await bothRowsLocked;
      await lockSquad(transaction, squad.id);
    }),
    database.runTransaction(async transaction => {
      await lockSquad(transaction, squad.id);
      lockEvents.emit('squad');
      await bothRowsLocked;
      await lockUser(transaction, member.id);
    }),
  ]);

  assert.deepEqual(
    results.map(result => result.status),
    ['fulfilled', 'fulfilled'],
  );
});
