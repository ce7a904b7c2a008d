import { StatusBar } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '@testing/builders/pages';
import {
  buildCareer,
  buildCareerInsights,
  buildCareerSplit,
  buildLeaderboardEntry,
  buildRecord,
  buildUserProfile,
  SAM,
} from '@testing/builders/people';
import { buildCurrentUser, USER_ID } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';
import { stallRequest } from '@testing/stalledRequests';

const CAREER_ROUTE = `GET /users/${USER_ID}/career`;
const SAM_ROUTE = `GET /users/${SAM.id}`;

async function openOwnProfile(routes = {}) {
  await renderApp({ routes });
  await openTab('Profile');
}

function openSamProfile(routes = {}) {
  return renderApp({ routes: { [SAM_ROUTE]: buildUserProfile(), ...routes }, link: `runback://users/${SAM.id}` });
}

describe('own profile', () => {
  test('shows no win rate when the only game is a tie', async () => {
    const career = buildCareer({ gameCount: 1, winCount: 0, lossCount: 0, tieCount: 1, winPercentage: null });

    await openOwnProfile({ [CAREER_ROUTE]: career });

    expect(await screen.findByText('0–0–1 · 1 game')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('says how many games were averaged when some were not', async () => {
    await openOwnProfile({ [CAREER_ROUTE]: buildCareer({ gameCount: 5, averagedGameCount: 3 }) });

    expect(await screen.findByText('Per game, from 3 games')).toBeOnTheScreen();
  });

  test('orders recent form from oldest to newest', async () => {
    await openOwnProfile({ [CAREER_ROUTE]: buildCareer({ recentOutcomes: ['tie', 'loss', 'win'] }) });

    expect(await screen.findByLabelText('Recent form, oldest first: Win, Loss, Tie')).toBeOnTheScreen();
  });

  test('shows the averages of the selected sport', async () => {
    const splits = [buildCareerSplit(), buildCareerSplit({ sport: 'soccer', statsPerGame: { save: 4.5 } })];
    await openOwnProfile({ [CAREER_ROUTE]: { ...buildCareer(), splits } });
    const [careerChip] = await screen.findAllByRole('radio', { name: 'Soccer' });

    fireEvent.press(careerChip);

    expect(screen.getByText('4.5')).toBeOnTheScreen();
  });

  test('counts only ranked players in the leaderboard standing', async () => {
    const items = [
      buildLeaderboardEntry({ user: SAM }),
      buildLeaderboardEntry({ rank: 2 }),
      buildLeaderboardEntry({ user: { ...SAM, id: 'unranked' }, rank: null, missingGameCount: 1 }),
    ];

    await openOwnProfile({ 'GET /friends/leaderboard': buildPage(...items) });

    expect(await screen.findByText('You are 2nd of 2')).toBeOnTheScreen();
  });

  test('offers Pro to a free user', async () => {
    await openOwnProfile();

    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  test('shows a Pro user the badge instead of the upgrade', async () => {
    await openOwnProfile({ 'GET /me': buildCurrentUser({ isPro: true, proExpiresAt: '2100-01-01T00:00:00.000Z' }) });

    expect(screen.getByText('PRO')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });
});

describe('status bar in the light theme', () => {
  function getStatusBarStyle() {
    return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  }

  test('is light over the banner', async () => {
    await openOwnProfile();

    expect(getStatusBarStyle()).toBe('light-content');
  });

  test('is dark again on another tab', async () => {
    await openOwnProfile();

    await openTab('Leagues');

    expect(getStatusBarStyle()).toBe('dark-content');
  });
});

describe("another player's profile", () => {
  test('requests the career and insights without waiting for the profile', async () => {
    const { api } = await openSamProfile({ [SAM_ROUTE]: stallRequest, [`${SAM_ROUTE}/career`]: stallRequest });

    await waitFor(() => expect(api.listRequests(`${SAM_ROUTE}/insights`)).toHaveLength(1));
    expect(api.listRequests(`${SAM_ROUTE}/career`)).toHaveLength(1);
  });

  test("shows the viewer's record against the player", async () => {
    const headToHead = {
      asTeammates: buildRecord(),
      asOpponents: buildRecord({ gameCount: 4, winCount: 1, lossCount: 3, winPercentage: 25 }),
    };

    await openSamProfile({ [`${SAM_ROUTE}/insights`]: buildCareerInsights({ headToHead }) });

    expect(await screen.findByText('25.0% · 4 games')).toBeOnTheScreen();
  });

  test('shows the dates of a title from a squad that the viewer is not in', async () => {
    const titles = [{ season: null, sport: 'soccer', startsOn: '2020-09-01', endsOn: '2020-11-30' }];

    await openSamProfile({ [SAM_ROUTE]: buildUserProfile({ titles }) });

    expect(await screen.findByText('Sep 1, 2020 – Nov 30, 2020 · Soccer')).toBeOnTheScreen();
  });

  test.each([
    ['request_sent', 'Cancel request', `DELETE /friend-requests/${SAM.id}`],
    ['request_received', 'Accept', `POST /friend-requests/${SAM.id}/accept`],
    ['request_received', 'Decline', `POST /friend-requests/${SAM.id}/decline`],
    ['blocked', 'Unblock', `DELETE /blocks/${SAM.id}`],
  ])('with relationship %s, %s sends its request', async (relationship, buttonName, route) => {
    const { api } = await openSamProfile({ [SAM_ROUTE]: buildUserProfile({ relationship }), [route]: undefined });

    await pressButton(buttonName);

    expect(api.listRequests(route)).toHaveLength(1);
  });

  test('says that a deleted player is gone', async () => {
    await openSamProfile({ [SAM_ROUTE]: createErrorResponse(404, 'not_found') });

    expect(await screen.findByText('This profile is gone')).toBeOnTheScreen();
  });
});

describe('report', () => {
  async function openReportSheet(routes = {}) {
    const app = await openSamProfile(routes);
    await pressButton('More options');
    await pressButton('Report');
    return app;
  }

  test('requires a reason', async () => {
    await openReportSheet();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('sends the reason and the trimmed note', async () => {
    const { api } = await openReportSheet({ 'POST /reports': {} });
    await pressControl('radio', 'Impersonation');
    await enterText('Details (optional)', ' Uses my name ');

    await pressButton('Send report');

    expect(api.listRequests('POST /reports')[0].body).toMatchObject({
      subjectType: 'user',
      subjectId: SAM.id,
      reason: 'impersonation',
      note: 'Uses my name',
    });
  });

  test('reuses its id after a failure', async () => {
    const { api } = await openReportSheet({ 'POST /reports': createErrorResponse(500, 'internal_error') });
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await pressButton('Send report');

    const [firstRequest, secondRequest] = api.listRequests('POST /reports');
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});
