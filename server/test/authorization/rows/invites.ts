import { inviteUser } from '../../support/squads.ts';
import { expectAdminOnly, expectMembersOnly, expectPublic, expectSignedIn } from '../table.ts';

export const rows = [
  {
    route: 'POST /squads/join',
    expected: expectSignedIn(200),
    prepareRequest: ({ squad }) => ({ body: { inviteCode: squad.inviteCode } }),
  },
  {
    route: 'GET /invite-codes/{code}',
    expected: expectSignedIn(200),
    prepareRequest: ({ squad }) => ({ url: `/invite-codes/${squad.inviteCode}` }),
  },
  {
    route: 'GET /invite/{code}',
    expected: expectPublic(200),
    prepareRequest: ({ squad }) => ({ url: `/invite/${squad.inviteCode}` }),
  },
  { route: 'GET /fonts/{name}', expected: expectPublic(200), prepareRequest: () => ({ url: '/fonts/wordmark' }) },
  {
    route: 'GET /squads/{id}/invites',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/squads/${squad.id}/invites` }),
  },
  {
    route: 'POST /squads/{id}/invites',
    expected: expectMembersOnly(201),
    prepareRequest: ({ squad, nonMember }) => ({
      url: `/squads/${squad.id}/invites`,
      body: { handle: nonMember.handle },
    }),
  },
  {
    route: 'DELETE /squads/{id}/invites/{userId}',
    expected: expectAdminOnly(204),
    async prepareRequest({ squad, admin, nonMember }) {
      await inviteUser(admin, squad, nonMember);
      return { url: `/squads/${squad.id}/invites/${nonMember.id}` };
    },
  },
  { route: 'GET /me/invites', expected: expectSignedIn(200) },
  {
    route: 'POST /me/invites/{squadId}/accept',
    expected: expectMembersOnly(200),
    prepareRequest: ({ squad }) => ({ url: `/me/invites/${squad.id}/accept` }),
  },
  {
    route: 'DELETE /me/invites/{squadId}',
    expected: expectSignedIn(204),
    prepareRequest: ({ squad }) => ({ url: `/me/invites/${squad.id}` }),
  },
];
