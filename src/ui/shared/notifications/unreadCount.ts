const MAX_SHOWN_COUNT = 99;

/** The text of an unread badge. The server stops counting at 100. */
export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);
}
