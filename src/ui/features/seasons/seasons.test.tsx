import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import { createRange } from '@testing/builders/chat';
import { buildGameSetup } from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { buildSeason, buildStanding, SEASON_ID } from '@testing/builders/seasons';
import { buildSquad, SQUAD_ID } from '@testing/builders/squads';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, pressButton, pressControl, renderApp } from '@testing/renderApp';

const ACTIVE_SEASON_ROUTE = `GET /squads/${SQUAD_ID}/active-season`;
const UPDATE_ROUTE = `PATCH /seasons/${SEASON_ID}`;
const END_ROUTE = `POST /seasons/${SEASON_ID}/end`;

function openSeasonsTab(season, routes = {}) {
  return renderApp({
    link: `runback://squads/${SQUAD_ID}/seasons`,
    routes: {
      [`GET /squads/${SQUAD_ID}`]: buildSquad(),
      [ACTIVE_SEASON_ROUTE]: { season },
      [`GET /squads/${SQUAD_ID}/seasons`]: buildPage(),
      [`GET /seasons/${SEASON_ID}`]: season,
      ...routes,
    },
  });
}

async function openStartSeason(routes = {}) {
  const app = await openSeasonsTab(null, { 'POST /seasons': ({ body }) => buildSeason(body), ...routes });
  await screen.findByRole('heading', { name: 'No season under way' });
  await pressButton('Start Season');
  await enterText('Season name', 'Summer League');
  return app;
}

async function openEditSeason(routes = {}) {
  const app = await openSeasonsTab(buildSeason({ sport: 'soccer' }), { [UPDATE_ROUTE]: buildSeason(), ...routes });
  await pressButton('Edit season');
  return app;
}

async function openEndSeason(fields = {}) {
  const app = await openSeasonsTab(buildSeason(fields));
  await pressButton('End Season & Crown Champion');
  return app;
}

async function replaceActiveSeason({ api, session }, season) {
  api.routes[ACTIVE_SEASON_ROUTE] = { season };
  await act(() => session.queryClient.invalidateQueries({ queryKey: queryKeys.seasons.all }));
}

async function pickDate(label, date) {
  await pressButton(label);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'change', date));
  await pressButton(label);
}

test.each([
  [{ phase: 'upcoming' }, 'Starts Dec 1, 2020'],
  [{ phase: 'in_progress', remainingDayCount: 1 }, '1 day left'],
  [{ phase: 'in_progress', remainingDayCount: 0 }, 'Last day'],
  [{ phase: 'overdue' }, 'Time to crown a champion'],
])('describes the progress %j as "%s"', async (progress, expectedText) => {
  await openSeasonsTab(buildSeason({ progress: { elapsedFraction: 0, ...progress } }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['admin', 'Seasons 1'],
  ['member', 'Seasons'],
])('for the role %s, names the tab of an overdue season %s', async (role, expectedName) => {
  const season = buildSeason({ progress: { phase: 'overdue', elapsedFraction: 1 } });
  await openSeasonsTab(season, { [`GET /squads/${SQUAD_ID}`]: buildSquad({ role }) });
  await screen.findByText("Time's up");

  await pressControl('tab', 'Members');

  expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
});

test('lists the players below the top five on request', async () => {
  const standings = createRange(1, 7).map(rank => buildStanding(`Player ${rank}`, rank));
  await openSeasonsTab(buildSeason({ standings }));

  await pressButton('Show all 7 players');

  expect(await screen.findByText('Player 7')).toBeOnTheScreen();
});

test('suggests a name that numbers the new season', async () => {
  const endedSeason = buildSeason({ status: 'ended', progress: null });
  await openSeasonsTab(null, { [`GET /squads/${SQUAD_ID}/seasons`]: buildPage(endedSeason) });
  await screen.findByText('Winter League');

  await pressButton('Start Season');

  expect(await screen.findByLabelText('Season name')).toHaveDisplayValue('Season 2');
});

test('sends the picked days as calendar dates', async () => {
  const { api } = await openStartSeason();
  await pickDate(/^First day/, new Date(2027, 5, 1, 0, 30));
  await pickDate(/^Last day/, new Date(2027, 5, 30, 23, 30));

  await pressButton('Start Season');

  expect(api.listRequests('POST /seasons')[0].body).toMatchObject({ startsOn: '2027-06-01', endsOn: '2027-06-30' });
});

test('keeps a preset length when the first day moves', async () => {
  const { api } = await openStartSeason();
  await pressControl('radio', '4 weeks');
  await pickDate(/^First day/, new Date(2027, 5, 1));

  await pressButton('Start Season');

  expect(api.listRequests('POST /seasons')[0].body).toMatchObject({ startsOn: '2027-06-01', endsOn: '2027-06-28' });
});

test('rejects a last day before the first day', async () => {
  await openStartSeason();
  await pickDate(/^Last day/, new Date(2020, 0, 1));

  await pressButton('Start Season');

  expect(await screen.findByRole('alert')).toHaveTextContent("The last day can't be before the first day.");
});

test('clears the date error when the first day moves before the last day', async () => {
  await openStartSeason();
  await pickDate(/^Last day/, new Date(2020, 0, 2));
  await pressButton('Start Season');

  await pickDate(/^First day/, new Date(2020, 0, 1));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('retries a failed start with the same id', async () => {
  const { api } = await openStartSeason({ 'POST /seasons': createErrorResponse(500, 'internal_error') });
  await pressButton('Start Season');

  await pressButton('Retry');

  const [firstRequest, secondRequest] = api.listRequests('POST /seasons');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("renames a new season that the server stored with an earlier attempt's name", async () => {
  const { api } = await openStartSeason({ 'POST /seasons': ({ body }) => buildSeason({ ...body, name: 'Season 1' }) });

  await pressButton('Start Season');

  const { id } = api.listRequests('POST /seasons')[0].body;
  expect(api.listRequests(`PATCH /seasons/${id}`)[0].body).toEqual({ name: 'Summer League' });
});

test('sends only the edited name', async () => {
  const { api } = await openEditSeason();
  await enterText('Season name', 'Winter Cup');

  await pressButton('Save');

  expect(api.listRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Winter Cup' });
});

test('does not undo the sport that another admin sets during an edit', async () => {
  const app = await openEditSeason();
  await enterText('Season name', 'Winter Cup');
  await replaceActiveSeason(app, buildSeason({ sport: 'basketball' }));
  await screen.findByRole('radio', { name: 'Basketball', checked: true });

  await pressButton('Save');

  expect(app.api.listRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Winter Cup' });
});

test('shows the saved season on the tab although its refetch fails', async () => {
  const { api } = await openEditSeason({ [UPDATE_ROUTE]: buildSeason({ name: 'Winter Cup' }) });
  await enterText('Season name', 'Winter Cup');
  delete api.routes[ACTIVE_SEASON_ROUTE];

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Winter Cup' })).toBeOnTheScreen();
});

test('says in the editor that another admin has ended the season', async () => {
  const app = await openEditSeason();

  await replaceActiveSeason(app, null);

  expect(await screen.findByRole('heading', { name: 'This season has ended' })).toBeOnTheScreen();
});

test('omits the edit button for a non-admin', async () => {
  await openSeasonsTab(buildSeason(), { [`GET /squads/${SQUAD_ID}`]: buildSquad({ role: 'member' }) });

  await screen.findByRole('heading', { name: 'Winter League' });
  expect(screen.queryByRole('button', { name: 'Edit season' })).toBeNull();
});

test('sends the champion that the admin picked', async () => {
  const { api } = await openEndSeason();
  await pressControl('radio', /^Jo,/);

  await pressButton('Crown Jo');
  await pressButton('End Season');

  expect(api.listRequests(END_ROUTE)[0].body).toEqual({ championUserId: 'jo' });
});

test('ends a season that has no games without a champion', async () => {
  const { api } = await openEndSeason({ standings: [], gameCount: 0 });

  await pressButton('End without a champion');
  await pressButton('End Season');

  expect(api.listRequests(END_ROUTE)[0].body).toEqual({ championUserId: null });
});

test('warns of the remaining days before it ends a season early', async () => {
  await openEndSeason({ progress: { phase: 'in_progress', elapsedFraction: 0.5, remainingDayCount: 12 } });

  await pressButton(/^Crown /);

  expect(await screen.findByText('This season still has 12 days left.')).toBeOnTheScreen();
});

test('explains a tie for first', async () => {
  await openEndSeason({ standings: [buildStanding('Sam', 1), buildStanding('Jo', 1)] });

  expect(await screen.findByText(/^2 players are tied for first/)).toBeOnTheScreen();
});

test('warns of games that are live on the server', async () => {
  await openEndSeason({ liveGameCount: 2 });

  expect(await screen.findByText(/^2 games are still live/)).toBeOnTheScreen();
});

test('warns of a squad game that this phone has not sent', async () => {
  const { session } = await openEndSeason();

  await act(async () => session.games.startGame(buildGameSetup({ squadId: SQUAD_ID })));

  expect(await screen.findByText(/^1 game on this phone hasn't synced/)).toBeOnTheScreen();
});

test('names a deleted champion as a former player', async () => {
  const champion = { ...buildStanding('Sam', 1), user: null };
  const season = buildSeason({ status: 'ended', progress: null, champion, standings: [champion] });

  await renderApp({ link: `runback://seasons/${SEASON_ID}`, routes: { [`GET /seasons/${SEASON_ID}`]: season } });

  expect(await screen.findByRole('button', { name: /^Champion: Former player/ })).toBeDisabled();
});
