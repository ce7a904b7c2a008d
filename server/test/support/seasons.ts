import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** The default dates include START_TIME. */
export function buildSeasonFields(fields = {}) {
  return { name: 'Winter 2027', startsOn: '2026-12-01', endsOn: '2027-02-28', ...fields };
}

export function buildNewSeason(squad, fields = {}) {
  return { id: randomUUID(), squadId: squad.id, ...buildSeasonFields(fields) };
}

export async function startSeason(admin, squad, fields = {}) {
  const { status, body } = await admin.post('/seasons', buildNewSeason(squad, fields));
  assert.equal(status, 201, body.message);
  return body;
}

export async function getSeason(viewer, season) {
  return (await viewer.get(`/seasons/${season.id}`)).body;
}

export function updateSeason(admin, season, fields) {
  return admin.patch(`/seasons/${season.id}`, fields);
}

export function endSeason(admin, season, champion = null) {
  return admin.post(`/seasons/${season.id}/end`, { championUserId: champion?.id ?? null });
}
