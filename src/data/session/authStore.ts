import { createStore, type StoreApi } from 'zustand';
import type { Credentials } from '@domain/generated/api';
import { createApiClient, readBody } from '../api/client';
import { RequestError } from '../api/errors';
import { deleteUserData, hasRecentDeletionRequest, saveDeletionRequest } from './accountDeletion';
import { startSession, type Session, type SessionDependencies } from './session';

export interface AuthState {
  /** True until the stored credentials have been read. */
  isRestoring: boolean;
  session: Session | null;
}

export interface AuthStore {
  store: StoreApi<AuthState>;
  /** Resolves when `isRestoring` becomes false. */
  restoration: Promise<void>;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Unsent games, messages and clips stay on the phone, and are sent at the user's next sign-in. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then everything of it on the phone. */
  deleteAccount: (session: Session) => Promise<void>;
}

export function createAuthStore(dependencies: SessionDependencies): AuthStore {
  const { device, reportError } = dependencies;
  const anonymousApi = createApiClient(device);
  const store = createStore<AuthState>(() => ({ isRestoring: true, session: null }));

  /** Never rejects, so that a storage failure does not skip the revocation or the deletion that follows. */
  async function closeSession(session: Session): Promise<void> {
    session.stop();
    store.setState({ session: null });
    await Promise.all([device.secureStorage.deleteSecret(), session.deleteCache()]).catch(reportError);
  }

  /** When the response to an account deletion is lost, the rejected token is the only confirmation. */
  async function closeRejectedSession(session: Session): Promise<void> {
    await closeSession(session);
    if (await hasRecentDeletionRequest(session)) {
      await deleteUserData(session);
    }
  }

  /** A late 401 for an earlier user's token does not sign the current user out. */
  function handleTokenRejected(token: string): void {
    const { session } = store.getState();
    if (session?.token === token) {
      closeRejectedSession(session).catch(reportError);
      reportError(new RequestError('unauthenticated', `the token of user ${session.userId} was rejected`, 401));
    }
  }

  async function openSession(credentials: Credentials): Promise<void> {
    const session = await startSession(dependencies, credentials, () => handleTokenRejected(credentials.token));
    store.setState({ session });
    void session.synchronize();
  }

  async function restoreSession(): Promise<void> {
    try {
      const secret = await device.secureStorage.readSecret();
      if (secret !== null) {
        await openSession(JSON.parse(secret) as Credentials);
      }
    } catch (error) {
      reportError(error);
    }
    store.setState({ isRestoring: false });
  }

  return {
    store,
    restoration: restoreSession(),

    async requestCode(email) {
      await anonymousApi.POST('/auth/start', { body: { email } });
    },

    async verifyCode(email, code) {
      const credentials = await readBody(anonymousApi.POST('/auth/verify', { body: { email, code } }));
      await device.secureStorage.writeSecret(JSON.stringify(credentials));
      await openSession(credentials);
    },

    async signOut() {
      const { session } = store.getState();
      if (session) {
        await closeSession(session);
        // Offline, the revocation fails and the token, which the phone no longer holds, expires unused.
        await Promise.allSettled([session.api.POST('/auth/sign-out')]);
      }
    },

    async deleteAccount(session) {
      await saveDeletionRequest(session);
      await session.api.DELETE('/me');
      await closeSession(session);
      await deleteUserData(session);
    },
  };
}
