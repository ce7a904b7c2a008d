export const notifications = {
  title: 'Notifications',
  titleWithUnreadCount: 'Notifications, {{countText}} unread',
} as const;
