import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/clock.ts';
import type { DemoContext } from './context.ts';
import type { DemoHandle, DemoUser } from './users.ts';

const FRIEND_LISTS: [DemoHandle, DemoHandle[]][] = [
  ['maya', ['sam', 'devp', 'joreyes', 'tess', 'omar', 'kaib', 'benito', 'lena', 'priya']],
  ['sam', ['devp', 'tess', 'omar', 'marcus', 'ines']],
  ['omar', ['ines', 'devp', 'benito']],
  ['joreyes', ['tess', 'priya', 'kaib']],
];

async function sendFriendRequest(sender: DemoUser, recipient: DemoUser): Promise<void> {
  await sender.sendRequest('POST', '/friend-requests', { userId: recipient.id });
}

export async function createDemoFriends({ users, now, clock }: DemoContext): Promise<void> {
  clock.setTime(addMilliseconds(now, -200 * DAY_MS));
  for (const [handle, friendHandles] of FRIEND_LISTS) {
    for (const friendHandle of friendHandles) {
      await sendFriendRequest(users[handle], users[friendHandle]);
      await users[friendHandle].sendRequest('POST', `/friend-requests/${users[handle].id}/accept`);
    }
  }

  clock.setTime(addMilliseconds(now, -2 * DAY_MS));
  await sendFriendRequest(users.maya, users.ines);
  clock.setTime(addMilliseconds(now, -3 * HOUR_MS));
  await sendFriendRequest(users.marcus, users.maya);
}
