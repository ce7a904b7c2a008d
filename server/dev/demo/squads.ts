import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/clock.ts';
import type { Squad } from '../../src/routes/squads/schemas.ts';
import { DEMO_SQUADS, type DemoContext } from './context.ts';

const SQUAD_AGE_DAYS = 150;

/** The squads take the system time zone, as they would take that of their creator's phone. */
export async function createDemoSquads({ users, now, clock }: DemoContext): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  clock.setTime(addMilliseconds(now, -SQUAD_AGE_DAYS * DAY_MS));

  for (const { id, name, members } of Object.values(DEMO_SQUADS)) {
    const [adminHandle, ...memberHandles] = members;
    const { inviteCode } = await users[adminHandle].sendRequest<Squad>('POST', '/squads', { id, name, timeZone });
    for (const handle of memberHandles) {
      clock.advanceTime(MINUTE_MS);
      await users[handle].sendRequest('POST', '/squads/join', { inviteCode });
    }
  }
}
