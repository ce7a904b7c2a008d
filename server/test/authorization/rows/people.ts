import { sendFriendRequest } from '../../support/friends.ts';
import { createMessage } from '../../support/messages.ts';
import { buildNewReport } from '../../support/reports.ts';
import { expectSignedIn } from '../table.ts';

/** Prepares a request about a user who is none of the callers. */
function targetOtherUser(buildRequest) {
  return async ({ server }) => buildRequest((await server.createUser()).id);
}

export const rows = [
  { route: 'GET /users', expected: expectSignedIn(200), prepareRequest: () => ({ url: '/users?handle=user' }) },
  {
    route: 'GET /users/{id}',
    expected: expectSignedIn(200),
    prepareRequest: ({ admin }) => ({ url: `/users/${admin.id}` }),
  },
  {
    route: 'GET /users/{id}/career',
    expected: expectSignedIn(200),
    prepareRequest: ({ admin }) => ({ url: `/users/${admin.id}/career` }),
  },
  {
    route: 'GET /users/{id}/insights',
    expected: expectSignedIn(200),
    prepareRequest: ({ admin }) => ({ url: `/users/${admin.id}/insights` }),
  },
  { route: 'GET /me/games.csv', expected: expectSignedIn(200) },
  { route: 'GET /friends', expected: expectSignedIn(200) },
  { route: 'GET /friends/leaderboard', expected: expectSignedIn(200) },
  {
    route: 'DELETE /friends/{userId}',
    expected: expectSignedIn(204),
    prepareRequest: targetOtherUser(userId => ({ url: `/friends/${userId}` })),
  },
  {
    route: 'GET /friend-requests',
    expected: expectSignedIn(200),
    prepareRequest: () => ({ url: '/friend-requests?direction=incoming' }),
  },
  {
    route: 'POST /friend-requests',
    expected: expectSignedIn(201),
    prepareRequest: targetOtherUser(userId => ({ body: { userId } })),
  },
  {
    route: 'POST /friend-requests/{userId}/accept',
    expected: { signedOut: 401, nonMember: 404, member: 404, admin: 204 },
    async prepareRequest({ server, admin }) {
      const sender = await server.createUser();
      await sendFriendRequest(sender, admin);
      return { url: `/friend-requests/${sender.id}/accept` };
    },
  },
  {
    route: 'POST /friend-requests/{userId}/decline',
    expected: expectSignedIn(204),
    prepareRequest: targetOtherUser(userId => ({ url: `/friend-requests/${userId}/decline` })),
  },
  {
    route: 'DELETE /friend-requests/{userId}',
    expected: expectSignedIn(204),
    prepareRequest: targetOtherUser(userId => ({ url: `/friend-requests/${userId}` })),
  },
  { route: 'GET /blocks', expected: expectSignedIn(200) },
  {
    route: 'PUT /blocks/{userId}',
    expected: expectSignedIn(204),
    prepareRequest: targetOtherUser(userId => ({ url: `/blocks/${userId}` })),
  },
  {
    route: 'DELETE /blocks/{userId}',
    expected: expectSignedIn(204),
    prepareRequest: targetOtherUser(userId => ({ url: `/blocks/${userId}` })),
  },
  {
    route: 'POST /reports',
    expected: { signedOut: 401, nonMember: 404, member: 201, admin: 400 },
    prepareRequest: async ({ admin, squad }) => ({
      body: buildNewReport('message', await createMessage(admin, squad.chatChannelId)),
    }),
  },
];
