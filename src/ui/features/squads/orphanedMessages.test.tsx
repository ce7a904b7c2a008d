import { act, screen } from '@testing-library/react-native';
import { buildPage } from '@testing/builders/pages';
import { buildSquad, CHANNEL_ID } from '@testing/builders/squads';
import { pressButton, renderApp } from '@testing/renderApp';

/** The phone holds one unsent message for CHANNEL_ID. By default the user is in no squad. */
async function openSquadList({ squadsResponse = buildPage(), image = null, draftText = '' } = {}) {
  const app = await renderApp({ link: 'runback://squads', routes: { 'GET /squads': squadsResponse } });
  const { chat } = app.session;
  await act(() => chat.enqueueMessage(CHANNEL_ID, { text: 'On my way', image }));
  await act(async () => chat.drafts.updateDraft(CHANNEL_ID, { text: draftText }));
  return app;
}

test.each([
  ['unsent message', 'On my way'],
  ['draft', 'Who is in for'],
])("shows the %s of a former squad's chat", async (_description, expectedText) => {
  await openSquadList({ draftText: 'Who is in for' });

  await pressButton('Review messages');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the image of an unsent message', async () => {
  await openSquadList({ image: { id: 'image', width: 800, height: 600 } });

  await pressButton('Review message');

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

test('copies the text of an unsent message', async () => {
  const { device } = await openSquadList();
  await pressButton('Review message');

  await pressButton('Copy text');

  expect(device.sharing.copyText).toHaveBeenCalledWith('On my way');
});

test('discards the unsent messages and the draft', async () => {
  const { session } = await openSquadList({ draftText: 'Who is in for' });
  await pressButton('Review messages');

  await pressButton('Discard all');

  expect([session.chat.countUnsentItems(), session.chat.drafts.getDraft(CHANNEL_ID).text]).toEqual([0, '']);
});

test('keeps an unsent message that the user does not discard', async () => {
  const { session } = await openSquadList();
  await pressButton('Review message');

  await pressButton('Keep for now');

  expect(session.chat.countUnsentItems()).toBe(1);
});

test.each([
  [1, 'Who is in for'],
  [0, ' '],
])('shows %i cards for a former squad that has only the draft %j', async (expectedCount, text) => {
  const { session } = await renderApp({ link: 'runback://squads', routes: { 'GET /squads': buildPage() } });
  await screen.findByText('Start a squad');

  await act(async () => session.chat.drafts.updateDraft(CHANNEL_ID, { text }));

  expect(screen.queryAllByRole('button', { name: /^Review/ })).toHaveLength(expectedCount);
});

test('omits the card for a squad that the user is in', async () => {
  await openSquadList({ squadsResponse: buildPage(buildSquad()) });

  await screen.findByText('Pending: On my way');
  expect(screen.queryByText('1 unsent message')).toBeNull();
});

test('omits the card until the squads have loaded', async () => {
  const { session } = await renderApp({ link: 'runback://squads' });
  await screen.findByRole('heading', { name: 'Squads' });

  await act(() => session.chat.enqueueMessage(CHANNEL_ID, { text: 'On my way', image: null }));

  expect(screen.queryByText('1 unsent message')).toBeNull();
});
