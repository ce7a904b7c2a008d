import { randomUUID } from 'node:crypto';
import { buildGuest, startGame } from '../../support/games.ts';
import { createGuestLink } from '../../support/guestLinks.ts';
import { expectMembersOnly, expectSignedIn } from '../table.ts';

async function createHostedGuest({ admin, squad }) {
  const guest = buildGuest();
  await startGame(admin, { squadId: squad.id, teamB: [guest] });
  return guest;
}

async function createLinkUrl(fixture) {
  const link = await createGuestLink(fixture.admin, await createHostedGuest(fixture), fixture.member);
  return `/guest-links/${link.id}`;
}

export const rows = [
  { route: 'GET /guests', expected: expectSignedIn(200) },
  {
    route: 'GET /guest-links',
    expected: expectSignedIn(200),
    prepareRequest: () => ({ url: '/guest-links?direction=incoming' }),
  },
  {
    route: 'POST /guest-links',
    expected: { signedOut: 401, nonMember: 404, member: 404, admin: 201 },
    async prepareRequest(fixture) {
      const recipient = await fixture.server.createUser();
      await recipient.post('/squads/join', { inviteCode: fixture.squad.inviteCode });
      const { guestId } = await createHostedGuest(fixture);
      return { body: { id: randomUUID(), guestId, userId: recipient.id } };
    },
  },
  {
    route: 'POST /guest-links/{id}/accept',
    expected: { signedOut: 401, nonMember: 404, member: 200, admin: 403 },
    prepareRequest: async fixture => ({ url: `${await createLinkUrl(fixture)}/accept` }),
  },
  {
    route: 'DELETE /guest-links/{id}',
    expected: expectMembersOnly(204),
    prepareRequest: async fixture => ({ url: await createLinkUrl(fixture) }),
  },
];
