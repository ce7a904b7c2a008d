import { useBlockedUsers, useFriendRequests, useFriends } from '@data/people/queries';
import { useSession } from '@data/session/contexts';
import type { Relationship } from '@domain/generated/api';

/** Returns the signed-in user's relationships by user id, as far as the loaded pages of their lists tell. */
export function useRelationships(): Map<string, Relationship> {
  const { userId } = useSession();
  const { data: friends = [] } = useFriends();
  const { data: incomingRequests = [] } = useFriendRequests('incoming');
  const { data: outgoingRequests = [] } = useFriendRequests('outgoing');
  const { data: blocks = [] } = useBlockedUsers();

  const relationships = new Map<string, Relationship>([[userId, 'self']]);
  incomingRequests.forEach(({ user }) => relationships.set(user.id, 'request_received'));
  outgoingRequests.forEach(({ user }) => relationships.set(user.id, 'request_sent'));
  friends.forEach(user => relationships.set(user.id, 'friends'));
  blocks.forEach(({ user }) => relationships.set(user.id, 'blocked'));
  return relationships;
}
