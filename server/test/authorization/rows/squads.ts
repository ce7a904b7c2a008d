import { randomUUID } from 'node:crypto';
import { getMemberUrl, joinSquad } from '../../support/squads.ts';
import { expectAdminOnly, expectMembersOnly, expectSignedIn } from '../table.ts';

export const rows = [
  { route: 'GET /squads', expected: expectSignedIn(200) },
  {
    route: 'POST /squads',
    expected: expectSignedIn(201),
    prepareRequest: () => ({ body: { id: randomUUID(), name: 'Sunday Fives', timeZone: 'UTC' } }),
  },
  {
    route: 'GET /squads/{id}',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}` }),
  },
  {
    route: 'PATCH /squads/{id}',
    expected: expectAdminOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}`, body: { name: 'Sunday Fives' } }),
  },
  {
    route: 'DELETE /squads/{id}',
    expected: expectAdminOnly(204),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}` }),
  },
  {
    route: 'POST /squads/{id}/invite-code',
    expected: expectAdminOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}/invite-code` }),
  },
  {
    route: 'GET /squads/{id}/stats',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}/stats` }),
  },
  {
    route: 'GET /squads/{id}/members',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}/members` }),
  },
  {
    route: 'PATCH /squads/{id}/members/{userId}',
    expected: expectAdminOnly(200),
    prepareRequest: ({ squad, member }) => ({ url: getMemberUrl(squad, member), body: { role: 'admin' } }),
  },
  {
    route: 'DELETE /squads/{id}/members/{userId}',
    expected: expectAdminOnly(204),
    async prepareRequest({ server, squad }) {
      const otherMember = await server.createUser();
      await joinSquad(otherMember, squad);
      return { url: getMemberUrl(squad, otherMember) };
    },
  },
];
