import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createSquad } from './squads.ts';

/** Tuesday 18:30 in New York, four days after START_TIME. */
export const RUN_START = '2027-01-12T23:30:00.000Z';

export function buildRun(squad, overrides = {}) {
  return {
    id: randomUUID(),
    squadId: squad.id,
    sport: 'basketball',
    startsAt: RUN_START,
    locationText: 'Riverside Park',
    ...overrides,
  };
}

export async function createRun(host, squad, overrides = {}) {
  const { status, body } = await host.post('/runs', buildRun(squad, overrides));
  assert.equal(status, 201, body.message);
  return body;
}

export async function getRun(user, run) {
  return (await user.get(`/runs/${run.id}`)).body;
}

export async function listRuns(user, query = '') {
  return (await user.get(`/runs?${query}`)).body.items;
}

export function setRsvp(user, run, answer) {
  return user.put(`/runs/${run.id}/rsvp`, { answer });
}

/** A squad in New York with an `admin` and the members `host`, `ana` and `ben`. */
export async function createSquadFixture(server) {
  const [admin, host, ana, ben] = await Promise.all(
    ['Admin', 'Host', 'Ana', 'Ben'].map(displayName => server.createUser({ displayName })),
  );
  const squad = await createSquad(admin, { members: [host, ana, ben], timeZone: 'America/New_York' });
  return { squad, admin, host, ana, ben };
}

/** The squad fixture, with a `run` by `host`. */
export async function createRunFixture(server, overrides = {}) {
  const fixture = await createSquadFixture(server);
  return { ...fixture, run: await createRun(fixture.host, fixture.squad, overrides) };
}

/** The display name of the recipient of each `kind` notification about `run`, sorted. */
export async function listNotifiedNames(server, run, kind) {
  const rows = await server.dependencies.database.queryRows(sql`
    SELECT display_name AS "displayName"
    FROM notifications JOIN users ON users.id = notifications.user_id
    WHERE run_id = ${run.id} AND kind = ${kind}
    ORDER BY display_name`);
  return rows.map(row => row.displayName);
}
