import { createPage, type Page } from '../../lib/pagination.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import type { NotificationRow } from './readQueries.ts';
import type { Notification } from './schemas.ts';

export function toNotification(urlSigner: UrlSigner, row: NotificationRow): Notification {
  const { id, kind, isRead, createdAt, actor, squad, run, game, season } = row;
  return {
    id,
    kind,
    isRead,
    createdAt,
    actor: actor && toUserSummary(urlSigner, actor),
    squad,
    run,
    game,
    season: season && { ...season, champion: season.champion && toUserSummary(urlSigner, season.champion) },
  };
}

export function toNotificationPage(urlSigner: UrlSigner, rows: NotificationRow[], limit: number): Page<Notification> {
  const notifications = rows.map(row => toNotification(urlSigner, row));
  return createPage(notifications, limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
}
