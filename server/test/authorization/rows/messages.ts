import { randomUUID } from 'node:crypto';
import { createMessage } from '../../support/messages.ts';
import { expectAdminOnly, expectMembersOnly, expectSignedIn } from '../table.ts';

function prepareChannelRequest(path, createBody = () => undefined) {
  return ({ squad }) => ({ url: `/channels/${squad.chatChannelId}/${path}`, body: createBody() });
}

export const rows = [
  // The table sends plain HTTP requests, and this route accepts only a WebSocket handshake.
  { route: 'GET /ws', expected: expectSignedIn(400) },
  { route: 'GET /channels', expected: expectSignedIn(200) },
  {
    route: 'GET /channels/{id}/messages',
    expected: expectMembersOnly(200),
    prepareRequest: prepareChannelRequest('messages'),
  },
  {
    route: 'POST /channels/{id}/messages',
    expected: expectMembersOnly(201),
    prepareRequest: prepareChannelRequest('messages', () => ({ id: randomUUID(), text: 'Who is in?' })),
  },
  {
    route: 'PUT /channels/{id}/read-position',
    expected: expectMembersOnly(204),
    prepareRequest: prepareChannelRequest('read-position', () => ({ sequenceNumber: 1 })),
  },
  {
    route: 'PUT /channels/{id}/mute',
    expected: expectMembersOnly(204),
    prepareRequest: prepareChannelRequest('mute', () => ({ isMuted: true })),
  },
  {
    route: 'DELETE /messages/{id}',
    expected: expectAdminOnly(204),
    prepareRequest: async ({ admin, squad }) => ({
      url: `/messages/${(await createMessage(admin, squad.chatChannelId)).id}`,
    }),
  },
];
