import { focusManager, onlineManager } from '@tanstack/react-query';
import type { DeviceServices } from '@device/deviceServices';
import type { Credentials } from '@domain/generated/api';
import { createApiClient } from '../api/client';
import { startEntitlementSync } from '../billing/entitlementSync';
import { startChatSync, type ChatSync } from '../chat/chatSync';
import { openGameDraftStore, type GameDraftStore } from '../draft/gameDraftStore';
import { openPlayerQueueStore, type PlayerQueueStore } from '../draft/playerQueueStore';
import { startGameSync, type GameSync } from '../games/gameSync';
import { startClipSync, type ClipSync } from '../highlights/clipSync';
import {
  startNotificationSync,
  type NotificationFormatter,
  type NotificationSync,
} from '../notifications/notificationSync';
import { openPersistedCache } from '../query/persistedCache';
import { createQueryClient } from '../query/queryClient';
import { startRealtime, type Realtime } from '../realtime/realtime';
import type { ErrorReporter, SessionContext, SessionService } from './sessionContext';
import { createUserStorage } from './userStorage';

export interface SessionDependencies {
  device: DeviceServices;
  reportError: ErrorReporter;
  notificationFormatter: NotificationFormatter;
}

export interface Session extends SessionContext, SessionService {
  realtime: Realtime;
  games: GameSync;
  chat: ChatSync;
  clips: ClipSync;
  notifications: NotificationSync;
  gameDrafts: GameDraftStore;
  playerQueue: PlayerQueueStore;
  /** Deletes the stored responses and the chat drafts. The queues of unsent items stay. */
  deleteCache(): Promise<void>;
}

/** Loads the user's data from the phone and starts their background work. It never waits for the network. */
export async function startSession(
  { device, reportError, notificationFormatter }: SessionDependencies,
  { userId, token }: Credentials,
  onTokenRejected: () => void,
): Promise<Session> {
  const queryClient = createQueryClient();
  const storage = createUserStorage(device.storage, userId);
  const api = createApiClient(device, { token, onTokenRejected });
  const context: SessionContext = { userId, token, device, api, queryClient, storage, reportError };

  const cache = await openPersistedCache(queryClient, storage);
  const gameDrafts = await openGameDraftStore(context);
  const playerQueue = await openPlayerQueueStore(context);
  const games = await startGameSync(context);
  const realtime = startRealtime(context, games);
  const chat = await startChatSync(context, realtime);
  const clips = await startClipSync(context, games);
  const notifications = await startNotificationSync(context, realtime, notificationFormatter, chat);
  const services: SessionService[] = [realtime, games, chat, clips, notifications, startEntitlementSync(context)];

  async function synchronize(): Promise<void> {
    // A service that fails here tries again at the next trigger.
    await Promise.allSettled(services.map(service => service.synchronize()));
  }

  function synchronizeIf(isTriggered: boolean): void {
    if (isTriggered) {
      void synchronize();
    }
  }

  const unsubscribeFromOnline = onlineManager.subscribe(synchronizeIf);
  const unsubscribeFromFocus = focusManager.subscribe(synchronizeIf);

  function stop(): void {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    services.forEach(service => service.stop());
    cache.stopPersisting();
    queryClient.clear();
  }

  return {
    ...context,
    realtime,
    games,
    chat,
    clips,
    notifications,
    gameDrafts,
    playerQueue,
    synchronize,
    stop,
    async deleteCache() {
      await Promise.all([cache.deleteCache(), chat.drafts.deleteDrafts()]);
    },
  };
}
