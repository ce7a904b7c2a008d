import type { Audience } from '../../realtime/events.ts';
import type { EventPublisher } from '../../realtime/publisher.ts';

export function publishSquadUpdate(
  eventPublisher: EventPublisher,
  squadId: string,
  audience: Audience = { squadId },
): void {
  eventPublisher.publishEvent({ audience, change: { type: 'squad.updated', squadId } });
}
