import { QueryObserver } from '@tanstack/react-query';
import { buildHighlight } from '@testing/builders/highlights';
import { buildSquad, SQUAD_ID } from '@testing/builders/squads';
import { USER_ID } from '@testing/builders/users';
import { advanceTime, startTestRealtime } from '@testing/realtime';
import { stallRequest } from '@testing/stalledRequests';
import { startChatSync } from '../chat/chatSync';
import { deleteHighlight, removeOwnTag } from '../highlights/mutations';
import { queryKeys } from '../query/queryKeys';
import { deleteSquad, leaveSquad } from '../squads/mutations';

const RESPONSE_DELAY_MS = 2000;

function delayResponse() {
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
}

/** Observes `queryKey` as an open screen does. */
async function startWithQuery(queryKey, routes, data = { pages: [], pageParams: [] }) {
  const { context, realtime, completeHandshake, emitFrame } = await startTestRealtime({ routes });
  const session = { ...context, realtime, chat: await startChatSync(context, realtime) };
  const queryFn = jest.fn().mockResolvedValue(data);
  new QueryObserver(context.queryClient, { queryKey, queryFn }).subscribe(() => {});
  await completeHandshake();
  return { session, emitFrame, countRefetches: () => queryFn.mock.calls.length - 1 };
}

test.each([
  ['leaving', leaveSquad, `DELETE /squads/${SQUAD_ID}/members/${USER_ID}`],
  ['deleting', deleteSquad, `DELETE /squads/${SQUAD_ID}`],
])('does not refetch a squad when the frame of %s it precedes the response', async (_description, mutate, route) => {
  const routes = { [route]: delayResponse };
  const { session, emitFrame, countRefetches } = await startWithQuery(queryKeys.squads.detail(SQUAD_ID), routes);

  mutate(session, buildSquad());
  await emitFrame({ type: 'squad.updated', squadId: SQUAD_ID });
  await advanceTime(RESPONSE_DELAY_MS);

  expect(countRefetches()).toBe(0);
});

test.each(['runs', 'seasons', 'games'])("does not refetch a deleted squad's open %s", async resourceName => {
  const { session, countRefetches } = await startWithQuery(
    queryKeys[resourceName].detail('resource-id'),
    { [`DELETE /squads/${SQUAD_ID}`]: undefined },
    { id: 'resource-id', squadId: SQUAD_ID },
  );

  await deleteSquad(session, buildSquad());

  expect(countRefetches()).toBe(0);
});

test.each([
  ['a highlight', session => deleteHighlight(session, 'dunk'), 'DELETE /highlights/dunk'],
  ['a tag', session => removeOwnTag(session, buildHighlight()), 'DELETE /highlights/dunk/tag'],
])('does not refetch the highlights before the response to deleting %s', async (_description, mutate, route) => {
  const routes = { [route]: stallRequest };
  const { session, emitFrame, countRefetches } = await startWithQuery(queryKeys.highlights.lists, routes);

  Promise.allSettled([mutate(session)]);
  await emitFrame({ type: 'highlights.updated', gameId: 'game' });

  expect(countRefetches()).toBe(0);
});
