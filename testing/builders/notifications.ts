import { SENDER } from './chat';
import { SQUAD_ID } from './squads';

export const NOTIFICATION_SQUAD = { id: SQUAD_ID, name: 'Tuesday Hoops' };

/** An unread friend request from SENDER. */
export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    kind: 'friend_request',
    isRead: false,
    createdAt: '2026-01-05T12:00:00.000Z',
    actor: SENDER,
    squad: null,
    run: null,
    game: null,
    season: null,
    ...overrides,
  };
}
