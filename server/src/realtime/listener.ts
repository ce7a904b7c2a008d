import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { REALTIME_CHANNEL } from './publisher.ts';

const CHECK_INTERVAL_MS = 1000;
const TIMEOUT_MS = 10_000;

interface ListenerCallbacks {
  /** Called for each new database connection. Payloads that were sent before it are lost. */
  onConnect: () => void;
  onPayload: (payload: string) => void;
}

interface EventListener {
  /** Starts a periodic check that opens the connection and replaces it when it fails. */
  startListening(): void;
  /** Resolves while LISTEN is active, and rejects while the database is unreachable. */
  ensureListening(): Promise<void>;
  stopListening(): Promise<void>;
}

/** Owns the one LISTEN connection of this instance. It does not connect before its first use. */
export function createEventListener(
  { config, logger }: Dependencies,
  { onConnect, onPayload }: ListenerCallbacks,
): EventListener {
  let activeClient: pg.Client | undefined;
  let runningCheck: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function logConnectionError(error: Error): void {
    logger.warn(`LISTEN connection failed: ${error.message}`);
  }

  async function connectClient(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', logConnectionError);
    client.on('notification', ({ payload = '' }) => onPayload(payload));
    await client.connect();
    return client;
  }

  /** A repeated LISTEN has no effect. Its timeout detects a connection that was lost without being closed. */
  async function runListenStatement(): Promise<void> {
    const client = activeClient ?? (await connectClient());
    try {
      await client.query(`LISTEN ${REALTIME_CHANNEL}`);
    } catch (error) {
      activeClient = undefined;
      await client.end();
      throw error;
    }
    if (client !== activeClient) {
      activeClient = client;
      onConnect();
    }
  }

  function checkConnection(): Promise<void> {
    runningCheck ??= runListenStatement().finally(() => {
      runningCheck = undefined;
    });
    return runningCheck;
  }

  function runPeriodicCheck(): void {
    checkConnection().catch(logConnectionError);
  }

  return {
    startListening() {
      runPeriodicCheck();
      timer = setInterval(runPeriodicCheck, CHECK_INTERVAL_MS);
    },
    async ensureListening() {
      if (!activeClient) {
        await checkConnection();
      }
    },
    async stopListening() {
      clearInterval(timer);
      await runningCheck?.catch(logConnectionError);
      await activeClient?.end();
    },
  };
}
