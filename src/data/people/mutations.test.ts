import { buildCareer, buildGuestLink, buildUserProfile, SAM } from '@testing/builders/people';
import { USER_ID } from '@testing/builders/users';
import { connectFakeApi, createErrorResponse } from '@testing/fakeApi';
import { createTestSessionContext } from '@testing/sessionContext';
import { queryKeys } from '../query/queryKeys';
import { acceptFriendRequest, acceptGuestLink, blockUser, sendFriendRequest } from './mutations';

const PROFILE_KEY = queryKeys.people.profile(SAM.id);

function createSession(routes) {
  const session = createTestSessionContext();
  connectFakeApi(session.device, routes);
  session.queryClient.setQueryData(PROFILE_KEY, buildUserProfile());
  return session;
}

test('stores a friendship when a request crosses one from the other user', async () => {
  const session = createSession({ 'POST /friend-requests': { status: 'accepted' } });

  await sendFriendRequest(session, SAM.id);

  expect(session.queryClient.getQueryData(PROFILE_KEY).relationship).toBe('friends');
});

test('keeps the relationship when a request is rejected', async () => {
  const session = createSession({ 'POST /friend-requests': createErrorResponse(403, 'user_unavailable') });

  await expect(sendFriendRequest(session, SAM.id)).rejects.toMatchObject({ code: 'user_unavailable' });

  expect(session.queryClient.getQueryData(PROFILE_KEY).relationship).toBe('none');
});

test('invalidates the roster after a new friendship', async () => {
  const session = createSession({ [`POST /friend-requests/${SAM.id}/accept`]: undefined });
  session.queryClient.setQueryData(queryKeys.roster, []);

  await acceptFriendRequest(session, SAM.id);

  expect(session.queryClient.getQueryState(queryKeys.roster).isInvalidated).toBe(true);
});

test('invalidates highlights after a block', async () => {
  const session = createSession({ [`PUT /blocks/${SAM.id}`]: undefined });
  session.queryClient.setQueryData(queryKeys.highlights.list({}), []);

  await blockUser(session, SAM.id);

  expect(session.queryClient.getQueryState(queryKeys.highlights.list({})).isInvalidated).toBe(true);
});

test('invalidates the career after accepting a guest link', async () => {
  const session = createSession({ 'POST /guest-links/link-id/accept': buildGuestLink({ status: 'accepted' }) });
  session.queryClient.setQueryData(queryKeys.stats.career(USER_ID), buildCareer());

  await acceptGuestLink(session, 'link-id');

  expect(session.queryClient.getQueryState(queryKeys.stats.career(USER_ID)).isInvalidated).toBe(true);
});
