import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { migrateDatabase, SQL_MIGRATION_OPTIONS } from '../../src/lib/migrations.ts';
import { getGame, listGames } from '../support/games.ts';
import { startTestServer } from '../support/testServer.ts';

const MAYA_ID = '00000000-0000-4000-8000-000000000001';

async function restoreSchema0013(databaseUrl) {
  const dbClient = new pg.Client({ connectionString: databaseUrl, options: '-c TimeZone=UTC' });
  await dbClient.connect();
  await dbClient.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runSqlMigrations({ ...SQL_MIGRATION_OPTIONS, dbClient, count: 13, log: () => {} });
  await dbClient.query(await readFile(new URL('schema0013.sql', import.meta.url), 'utf8'));
  await dbClient.end();
}

const server = await startTestServer();
const { config, logger } = server.dependencies;
await restoreSchema0013(config.DATABASE_URL);
await migrateDatabase(config.DATABASE_URL, logger);
const maya = server.createTokenClient('maya');
const ana = server.createTokenClient('ana');

test('shows a migrated game and its events to a player', async () => {
  const [listedGame] = await listGames(ana);

  const { events } = await getGame(ana, listedGame);

  assert.deepEqual(
    events.map(event => event.statKey),
    ['two_pointer'],
  );
});

test('counts migrated games in the records of the roster', async () => {
  const { body } = await maya.get('/roster');

  assert.deepEqual(
    body.items.map(entry => [entry.guestName ?? entry.user.displayName, entry.records]),
    [
      ['Maya', [{ sport: 'basketball', winCount: 5, lossCount: 0 }]],
      ['Big Mike', [{ sport: 'basketball', winCount: 0, lossCount: 5 }]],
    ],
  );
});

test('finds the best teammate in migrated games', async () => {
  const { body } = await maya.get(`/users/${MAYA_ID}/insights`);

  assert.deepEqual([body.bestTeammate.user.handle, body.bestTeammate.record.winCount], ['ana', 5]);
});

test('keeps a migrated highlight in its reel', async () => {
  const { body } = await ana.get(`/users/${MAYA_ID}/highlights`);

  assert.deepEqual(
    body.items.map(highlight => highlight.id),
    ['00000000-0000-4000-8000-000000000004'],
  );
});
