import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import type { Page } from '../../src/lib/pagination.ts';
import type { Message } from '../../src/routes/messages/schemas.ts';
import type { Notification } from '../../src/routes/notifications/schemas.ts';
import type { DemoContext } from './context.ts';
import { DEMO_CONVERSATIONS, type DemoConversation } from './conversations.ts';
import type { DemoUser } from './users.ts';

const REPLY_DELAY_MS = 3 * MINUTE_MS;
const UNREAD_NOTIFICATION_COUNT = 4;

async function uploadPhoto(user: DemoUser, content: Buffer): Promise<string> {
  const imageId = randomUUID();
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.png');
  await user.sendRequest('POST', `/images/${imageId}?kind=photo`, form);
  return imageId;
}

/** Each member has read up to their own last message. */
async function sendConversation(
  { users, now, clock }: DemoContext,
  { squad, getStartTime, messages }: DemoConversation,
): Promise<void> {
  const { chatChannelId } = await users.maya.sendRequest<{ chatChannelId: string }>('GET', `/squads/${squad.id}`);
  const channelPath = `/channels/${chatChannelId}`;

  clock.setTime(getStartTime(now));
  for (const [handle, text, drawImage] of messages) {
    const sender = users[handle];
    const imageId = drawImage && (await uploadPhoto(sender, await drawImage()));
    const body = { id: randomUUID(), text, imageId };
    const { sequenceNumber } = await sender.sendRequest<Message>('POST', `${channelPath}/messages`, body);
    await sender.sendRequest('PUT', `${channelPath}/read-position`, { sequenceNumber });
    clock.advanceTime(REPLY_DELAY_MS);
  }
}

async function markOlderNotificationsRead(user: DemoUser): Promise<void> {
  let page = await user.sendRequest<Page<Notification>>('GET', `/notifications?limit=${UNREAD_NOTIFICATION_COUNT}`);
  while (page.nextCursor !== null) {
    page = await user.sendRequest<Page<Notification>>('GET', `/notifications?cursor=${page.nextCursor}`);
    await user.sendRequest('POST', '/notifications/read', { ids: page.items.map(notification => notification.id) });
  }
}

export async function createDemoMessages(context: DemoContext): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) {
    await sendConversation(context, conversation);
  }
  await Promise.all(Object.values(context.users).map(markOlderNotificationsRead));
}
