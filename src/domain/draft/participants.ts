import type { GamePlayer, UserSummary } from '../generated/api';

/** A user or a guest outside of any game. `id` is the user's id or the `guestId`, so it is stable across games. */
export type Participant = Omit<GamePlayer, 'team'>;

export function createUserParticipant({ id, handle, displayName, avatarUrl }: UserSummary): Participant {
  return { id, user: { id, handle, displayName, avatarUrl }, guestId: null, guestName: null, isDeletedUser: false };
}

export function createGuestParticipant(guestId: string, guestName: string | null): Participant {
  return { id: guestId, user: null, guestId, guestName, isDeletedUser: false };
}

export function toParticipant({ id, user, guestId, guestName, isDeletedUser }: GamePlayer): Participant {
  return { id: user?.id ?? guestId ?? id, user, guestId, guestName, isDeletedUser };
}

export function excludeParticipants<Item extends Participant>(items: Item[], excluded: Participant[]): Item[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}

export function moveToFront<Item extends Participant>(items: Item[], firstItems: Item[]): Item[] {
  return [...firstItems, ...excludeParticipants(items, firstItems)];
}

export function moveToBack<Item extends Participant>(items: Item[], lastItems: Item[]): Item[] {
  return [...excludeParticipants(items, lastItems), ...lastItems];
}
