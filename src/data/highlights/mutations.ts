import type { Highlight } from '@domain/generated/api';
import { invalidateQueries, updateOptimistically } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { Session } from '../session/session';
import type { SessionContext } from '../session/sessionContext';
import { sendDeletion } from './clipRequests';
import { removeCachedHighlight, updateCachedLists, updateHighlight, type HighlightPages } from './highlightCache';

interface PinChange {
  highlightId: string;
  isPinned: boolean;
}

export async function setHighlightPinned(
  { api, queryClient }: SessionContext,
  { highlightId, isPinned }: PinChange,
): Promise<void> {
  const request = { params: { path: { id: highlightId } } };
  await updateOptimistically<HighlightPages>(queryClient, {
    queryKey: queryKeys.highlights.lists,
    updateData: data => updateHighlight(data, highlightId, { isPinned }),
    sendRequest: () =>
      isPinned ? api.PUT('/highlights/{id}/pin', request) : api.DELETE('/highlights/{id}/pin', request),
  });
  invalidateQueries(queryClient, queryKeys.currentUser);
}

export function removeOwnTag(session: Session, highlight: Pick<Highlight, 'id' | 'taggedUsers'>): Promise<void> {
  const taggedUsers = highlight.taggedUsers.filter(user => user.id !== session.userId);
  return session.realtime.deferInvalidations(async () => {
    await session.api.DELETE('/highlights/{id}/tag', { params: { path: { id: highlight.id } } });
    updateCachedLists(session, data => updateHighlight(data, highlight.id, { taggedUsers }));
  });
}

export function deleteHighlight(session: Session, highlightId: string): Promise<void> {
  return session.realtime.deferInvalidations(async () => {
    await sendDeletion(session.api, highlightId);
    removeCachedHighlight(session, highlightId);
  });
}
