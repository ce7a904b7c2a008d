import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/lib/clock.ts';
import type { DemoContext } from './context.ts';
import { DEMO_GUESTS } from './gameSchedules.ts';

export async function createDemoGuestLinks({ users: { maya, sam }, now, clock }: DemoContext): Promise<void> {
  clock.setTime(addMilliseconds(now, -5 * HOUR_MS));
  await maya.sendRequest('POST', '/guest-links', {
    id: randomUUID(),
    guestId: DEMO_GUESTS.sammy.guestId,
    userId: sam.id,
  });
}
