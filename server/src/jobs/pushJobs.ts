import type { Dependencies } from '../dependencies.ts';
import { getDevicesByUserId } from '../routes/devices/queries.ts';
import { listUnreadNotificationsById } from '../routes/notifications/readQueries.ts';
import { toNotification } from '../routes/notifications/responses.ts';

/** Skips a notification that its recipient has read or lost access to since the job was enqueued. */
async function sendPushes(
  { database, urlSigner, pushSender }: Dependencies,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  const rows = await listUnreadNotificationsById(database, notificationIds);
  const userIds = rows.map(row => row.userId);
  const devicesByUserId = await getDevicesByUserId(database, userIds);
  await Promise.all(
    rows.map(row =>
      pushSender.sendPush({
        userId: row.userId,
        devices: devicesByUserId.get(row.userId) ?? [],
        notification: toNotification(urlSigner, row),
      }),
    ),
  );
}

export const pushJobHandlers = { sendPushes };
