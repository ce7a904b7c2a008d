import { act, screen } from '@testing-library/react-native';
import { cacheHostedGame } from '@data/games/gameCache';
import { createDraft } from '@domain/draft/draft';
import { buildGuest, buildGuestEntry, getDraftNames, listNames } from '@testing/builders/draft';
import {
  buildEvent,
  buildFinalGame,
  buildGameSetup,
  buildGuestPlayer,
  buildPlayer,
  GAME_ID,
} from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { getNewestLocalGame, listDraftedNames } from '@testing/draft';
import { pressButton, renderApp, restartApp } from '@testing/renderApp';

const PLAYERS = [buildPlayer(), buildGuestPlayer('Bo', 'A'), buildGuestPlayer('Cy'), buildGuestPlayer('Di')];

/** By default, Ana Bell and Bo have just beaten Cy and Di. */
async function openSummary({ queuedNames = [], ...overrides } = {}) {
  const game = buildFinalGame({
    players: PLAYERS,
    events: [buildEvent()],
    startedAt: new Date().toISOString(),
    ...overrides,
  });
  const app = await renderApp({
    routes: { [`GET /games/${GAME_ID}`]: game, 'GET /roster': buildPage(buildGuestEntry('Zed')) },
    link: `runback://games/${GAME_ID}`,
  });
  await act(() => app.session.playerQueue.saveQueue(queuedNames.map(buildGuest)));
  return { ...app, game };
}

/** A game of Ana Bell against Cy that started just before `game`. */
function buildEarlierGame(game) {
  const startedAt = new Date(Date.parse(game.startedAt) - 1).toISOString();
  return buildFinalGame({ id: 'earlier', players: [buildPlayer(), buildGuestPlayer('Cy')], startedAt });
}

async function removeParticipant(label) {
  await pressButton(label);
  await pressButton('Remove');
}

function getStartedTeams(session) {
  const { A, B } = getDraftNames(createDraft(getNewestLocalGame(session).players));
  return { A, B };
}

test('a rematch takes one tap from the summary', async () => {
  const { session } = await openSummary();

  await pressButton('Run it back');

  expect(await screen.findByRole('button', { name: 'End Game' })).toBeOnTheScreen();
  expect(getStartedTeams(session)).toEqual({ A: ['Ana Bell', 'Bo'], B: ['Cy', 'Di'] });
});

test('winner stays takes two taps from the summary', async () => {
  const { session } = await openSummary({ queuedNames: ['Ed', 'Flo'] });

  await pressButton('Winner stays');
  await pressButton('Start next game');

  expect(await screen.findByRole('button', { name: 'End Game' })).toBeOnTheScreen();
  expect(getStartedTeams(session)).toEqual({ A: ['Ana Bell', 'Bo'], B: ['Ed', 'Flo'] });
});

test('stores the losers at the end of the queue when the next game starts', async () => {
  const { session } = await openSummary({ queuedNames: ['Ed', 'Flo', 'Gus'] });
  await pressButton('Winner stays');

  await pressButton('Start next game');

  expect(listNames(session.playerQueue.getQueue())).toEqual(['Gus', 'Cy', 'Di']);
});

test('keeps the loser who has played fewer games today', async () => {
  const { session, game } = await openSummary({ queuedNames: ['Ed'] });
  await act(async () => session.games.logFinishedGame(buildEarlierGame(game)));

  await pressButton('Winner stays');

  expect(listDraftedNames('Team B')).toEqual(['Ed', 'Di']);
});

test("counts today's games that have already synced", async () => {
  const { session, game } = await openSummary({ queuedNames: ['Ed'] });
  cacheHostedGame(session, buildEarlierGame(game));

  await pressButton('Winner stays');

  expect(listDraftedNames('Team B')).toEqual(['Ed', 'Di']);
});

test('winner stays is not offered once a later game has started', async () => {
  const { session } = await openSummary({ queuedNames: ['Ed'] });

  await act(async () => session.games.startGame(buildGameSetup({ id: 'later' })));

  await screen.findByRole('button', { name: 'Run it back' });
  expect(screen.queryByRole('button', { name: 'Winner stays' })).toBeNull();
});

describe('during the next game', () => {
  async function startNextGame() {
    const app = await openSummary({ queuedNames: ['Ed', 'Flo'] });
    await pressButton('Winner stays');
    await pressButton('Start next game');
    await pressButton('More options');
    return app;
  }

  test('a player who arrives joins the end of the queue', async () => {
    await startNextGame();

    await pressButton(/^Add players/);
    await pressButton('Add Zed to Next up');
    await pressButton('Save');

    expect(await screen.findByText('Cy, Di, Zed')).toBeOnTheScreen();
  });

  test('a queued player joins a team', async () => {
    const { session } = await startNextGame();

    await pressButton(/^Add players/);
    await pressButton('Add Cy to Team B');
    await pressButton('Save');

    expect(getStartedTeams(session)).toEqual({ A: ['Ana Bell', 'Bo'], B: ['Ed', 'Flo', 'Cy'] });
  });

  test('discarding it proposes the same teams again', async () => {
    const { device } = await startNextGame();
    await pressButton('Discard game');
    await pressButton('Discard');

    await act(async () => device.links.emitLink(`runback://games/${GAME_ID}`));
    await pressButton('Winner stays');

    expect(listDraftedNames('Team B')).toEqual(['Ed', 'Flo']);
  });
});

test('asks which team stays after a tie', async () => {
  await openSummary({ events: [], queuedNames: ['Ed', 'Flo'] });
  await pressButton('Winner stays');

  await pressButton('Team B stays, Cy, Di');

  expect(listDraftedNames('Team A')).toEqual(['Ed', 'Flo']);
});

test('puts a player who arrives before the losers', async () => {
  await openSummary({ queuedNames: ['Ed'] });
  await pressButton('Winner stays');

  await pressButton('Add Zed to Next up');

  expect(listDraftedNames('Team B')).toEqual(['Ed', 'Zed']);
});

test('replaces a winner who leaves with the next in the queue', async () => {
  await openSummary({ queuedNames: ['Ed', 'Flo', 'Gus'] });
  await pressButton('Winner stays');

  await removeParticipant('Bo, Team A');

  expect(listDraftedNames('Team A')).toEqual(['Ana Bell', 'Gus']);
});

test('stores arrivals and departures before the next game starts', async () => {
  const { session } = await openSummary({ queuedNames: ['Ed', 'Flo'] });
  await pressButton('Winner stays');

  await pressButton('Add Zed to Next up');
  await removeParticipant('Ed, Team B');

  expect(listNames(session.playerQueue.getQueue())).toEqual(['Flo', 'Zed']);
});

test('starts the teams as the host adjusted them', async () => {
  const { session } = await openSummary({ queuedNames: ['Ed', 'Flo'] });
  await pressButton('Winner stays');

  await pressButton('Increase Players a side');
  await pressButton('Start next game');

  expect(getStartedTeams(session)).toEqual({ A: ['Ana Bell', 'Bo', 'Cy'], B: ['Ed', 'Flo', 'Di'] });
});

test('Home reopens adjusted teams after the app is killed', async () => {
  const app = await openSummary({ queuedNames: ['Ed', 'Flo'] });
  await pressButton('Winner stays');
  await pressButton('Increase Players a side');
  await restartApp(app);

  await pressButton('Continue your draft, Basketball · 3 vs 3');

  await screen.findByRole('button', { name: 'Start next game' });
  expect(listDraftedNames('Team A')).toEqual(['Ana Bell', 'Bo', 'Cy']);
});
