import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildFinalGame,
  buildGameListItem,
  buildGuestPlayer,
  buildPlayer,
  buildTeamEvent,
  GAME_ID,
} from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { pressButton, renderApp } from '@testing/renderApp';

async function openSummary(overrides = {}, routes = {}) {
  await renderApp({
    routes: { [`GET /games/${GAME_ID}`]: buildFinalGame(overrides), ...routes },
    link: `runback://games/${GAME_ID}`,
  });
  await screen.findByText('Game summary');
}

test('Done returns the host to Home', async () => {
  await openSummary();

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Start Game' })).toBeOnTheScreen();
});

test('does not offer team rotation after a game of an earlier day', async () => {
  await openSummary({ startedAt: '2020-01-01T18:00:00.000Z' });

  expect(screen.queryByRole('button', { name: 'Winner stays' })).toBeNull();
});

test("gives screen readers a player's whole row of the box score", async () => {
  await openSummary({ events: [buildEvent(), buildEvent({ sequenceNumber: 2, statKey: 'rebound', points: 0 })] });

  expect(screen.getByRole('button', { name: 'Ana Bell, Points 2, Rebound 1, 2-pointer 1' })).toBeOnTheScreen();
});

test('lists the points that no player is credited with', async () => {
  await openSummary({ events: [buildEvent(), buildTeamEvent({ sequenceNumber: 2, points: 3 })] });

  expect(screen.getByLabelText('Team points 3')).toBeOnTheScreen();
});

test('shows the points of a soccer game once, as goals', async () => {
  await openSummary({ sport: 'soccer', events: [buildEvent({ statKey: 'goal', points: 1 })] });

  const headings = screen.getAllByText(/^(G|PTS)$/, { includeHiddenElements: true });
  expect(headings.map(heading => heading.props.children)).toEqual(['G', 'G']);
});

test('shows no table of zeros for a game without player stats', async () => {
  await openSummary({ events: [buildTeamEvent({ points: 11 })] });

  expect(screen.getByText('No player stats were kept in this game.')).toBeOnTheScreen();
  expect(screen.queryByText('PTS', { includeHiddenElements: true })).toBeNull();
});

test("a guest's row leads the host to their guests", async () => {
  await openSummary();

  await pressButton('Ben');

  expect(await screen.findByRole('heading', { name: 'Guests' })).toBeOnTheScreen();
});

test("totals a team's stats", async () => {
  const players = [buildPlayer(), buildGuestPlayer('Cal', 'A'), buildGuestPlayer('Ben')];

  await openSummary({ players, events: [buildEvent(), buildEvent({ sequenceNumber: 2, playerRef: 'cal' })] });

  expect(screen.getByLabelText('Total, Points 4, 2-pointer 2')).toBeOnTheScreen();
});

test("offers a squad member the run of another host's game", async () => {
  await openSummary({ hostId: 'another-user', squadName: 'Tuesday Hoops', runId: 'run' });

  expect(screen.getByRole('button', { name: 'Open run' })).toBeOnTheScreen();
});

test("offers a watcher the host's next game", async () => {
  const [startedAt, nextStartedAt] = [0, 1].map(offsetMs => new Date(Date.now() + offsetMs).toISOString());
  const nextGame = buildGameListItem({ id: 'next', hostId: 'another-user', status: 'live', startedAt: nextStartedAt });

  await openSummary({ hostId: 'another-user', startedAt }, { 'GET /games': buildPage(nextGame) });

  expect(await screen.findByRole('button', { name: 'Watch next game' })).toBeOnTheScreen();
});
