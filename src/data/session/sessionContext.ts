import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '@device/deviceServices';
import type { KeyValueStorage } from '@device/storage';
import type { ApiClient } from '../api/client';

/** Tells the user about a failure in background work. */
export type ErrorReporter = (error: unknown, retry?: () => void) => void;

/** The resources of one signed-in user. */
export interface SessionContext {
  userId: string;
  token: string;
  device: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  /** Holds only this user's keys. */
  storage: KeyValueStorage;
  reportError: ErrorReporter;
}

/** Background work that belongs to one signed-in user. */
export interface SessionService {
  /** Sends and fetches what is pending. Runs at start, on reconnect, on foreground and in background fetch. */
  synchronize(): Promise<void>;
  stop(): void;
}

export interface QueueService extends SessionService {
  countUnsentItems(): number;
  /** Deletes every unsent item and its files. It is called after `stop`, when the account has been deleted. */
  discardUnsentItems(): Promise<void>;
}
