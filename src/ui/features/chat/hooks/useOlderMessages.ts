import { useMutation } from '@tanstack/react-query';
import { loadOlderMessages } from '@data/chat/history';
import { useSession } from '@data/session/contexts';
import { hasOlderMessages, type MessageHistory } from '@domain/chat/history';

export interface OlderMessagesState {
  status: 'none' | 'available' | 'offline' | 'failed';
  /** Offline, the request waits for a connection. */
  loadPage: () => void;
}

export function useOlderMessages(channelId: string, history: MessageHistory | undefined): OlderMessagesState {
  const session = useSession();
  const { mutate, isPending, isPaused, isError } = useMutation({
    mutationFn: (cachedHistory: MessageHistory) => loadOlderMessages(session, channelId, cachedHistory),
    gcTime: 0,
  });
  const hasOlderPage = history !== undefined && hasOlderMessages(history);

  function getStatus(): OlderMessagesState['status'] {
    if (!hasOlderPage) {
      return 'none';
    }
    if (isPaused) {
      return 'offline';
    }
    return isError ? 'failed' : 'available';
  }

  function loadPage(): void {
    if (hasOlderPage && !isPending) {
      mutate(history);
    }
  }

  return { status: getStatus(), loadPage };
}
