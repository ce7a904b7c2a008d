/**
 * Each file in rows/ exports `rows`, a list of `{ route, expected, prepareRequest? }`:
 * - `route` is the method and the path as openapi.json spells them.
 * - `expected` is the status for each caller: `signedOut`, `nonMember`, `member` and `admin` of the fixture's squad.
 * - `prepareRequest(fixture)` creates what the route needs, owned by `admin`, and returns a valid `{ url?, body? }`.
 */
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';

export function expectPublic(status) {
  return { signedOut: status, nonMember: status, member: status, admin: status };
}

export function expectSignedIn(status) {
  return { signedOut: 401, nonMember: status, member: status, admin: status };
}

export function expectMembersOnly(status) {
  return { signedOut: 401, nonMember: 404, member: status, admin: status };
}

export function expectAdminOnly(status) {
  return { signedOut: 401, nonMember: 404, member: 403, admin: status };
}

export async function loadRows() {
  const fileNames = await readdir(new URL('rows', import.meta.url));
  const modules = await Promise.all(fileNames.map(fileName => import(`./rows/${fileName}`)));
  return modules.flatMap(module => module.rows);
}

export async function listDocumentedRoutes() {
  const { paths } = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
}

export async function createFixture(server) {
  const [admin, member, nonMember] = await Promise.all([server.createUser(), server.createUser(), server.createUser()]);
  const { body: squad } = await admin.post('/squads', { id: randomUUID(), name: 'Tuesday Hoops', timeZone: 'UTC' });
  await member.post('/squads/join', { inviteCode: squad.inviteCode });
  return { server, squad, admin, member, nonMember, signedOut: server.anonymous };
}

export async function sendRowRequest(row, fixture, caller) {
  const [method, path] = row.route.split(' ');
  const { url = path, body } = (await row.prepareRequest?.({ ...fixture, caller })) ?? {};
  return caller[method.toLowerCase()](url, body);
}
