import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { buildPage } from '@testing/builders/pages';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { buildSquad } from '@testing/builders/squads';
import { buildUserSummary } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';
import { stallRequest } from '@testing/stalledRequests';

const RUN_ROUTE = `GET /runs/${RUN_ID}`;
const RSVP_ROUTE = `PUT /runs/${RUN_ID}/rsvp`;
const RUN_CARD_NAME = /^Basketball · Tuesday Hoops/;

function openHome(runsByFilter, routes = {}) {
  return renderApp({
    routes: {
      'GET /squads': buildPage(buildSquad()),
      'GET /runs': ({ query }) => buildPage(...(runsByFilter[query.filter] ?? [])),
      ...routes,
    },
  });
}

async function openSchedule(runsByFilter, routes = {}) {
  await openHome(runsByFilter, routes);
  await openTab('Schedule');
}

async function openRun(overrides = {}, routes = {}) {
  const app = await renderApp({
    routes: { [RUN_ROUTE]: buildRun(overrides), ...routes },
    link: `runback://runs/${RUN_ID}`,
  });
  await screen.findByRole('button', { name: 'More options' });
  return app;
}

describe('Home', () => {
  const unansweredRun = buildRun({ id: 'unanswered-run', viewerAnswer: null });

  test('shows an unanswered run to a user who has answered none', async () => {
    await openHome({ upcoming: [unansweredRun] });

    expect(await screen.findByRole('button', { name: /^Next run, .+, RSVP$/ })).toBeOnTheScreen();
  });

  test('prefers an answered run to an earlier unanswered one', async () => {
    const answeredRun = buildRun({ startsAt: addHours(new Date(), 48).toISOString() });

    await openHome({ upcoming: [unansweredRun, answeredRun], mine: [answeredRun] });

    expect(await screen.findByRole('button', { name: /^Next run, .+, Going$/ })).toBeOnTheScreen();
  });

  test('shows an unanswered run that is in progress, without an RSVP prompt', async () => {
    await openHome({ upcoming: [buildRun({ viewerAnswer: null, startsAt: addHours(new Date(), -1).toISOString() })] });

    expect(await screen.findByRole('button', { name: /^On now, .+, 1 going$/ })).toBeOnTheScreen();
  });

  test('shows the cancellation of a run that the user was going to', async () => {
    await openHome({ mine: [buildRun({ status: 'cancelled' })] });

    expect(await screen.findByRole('button', { name: /^Cancelled: .+, Tuesday Hoops$/ })).toBeOnTheScreen();
  });

  test('keeps a run as the next one when a game ends before its start', async () => {
    await openHome({ mine: [buildRun({ status: 'played' })] });

    expect(await screen.findByRole('button', { name: /^Next run, .+, Going$/ })).toBeOnTheScreen();
  });
});

describe('Schedule', () => {
  test('shows 24-hour times when the phone uses them', async () => {
    const { device } = await openHome({ upcoming: [buildRun({ startsAt: '2099-01-13T18:30' })] });
    device.clockSettings.uses24HourClock.mockReturnValue(true);

    await openTab('Schedule');

    expect(await screen.findByRole('button', { name: /Jan 13, 2099 · 18:30,/ })).toBeOnTheScreen();
  });

  test('lists past runs', async () => {
    await openSchedule({ past: [buildRun({ status: 'played', startsAt: '2020-01-07T18:30' })] });

    await pressControl('radio', 'Past');

    expect(await screen.findByText('Played')).toBeOnTheScreen();
  });

  test('has no Overdue filter without an overdue run', async () => {
    await openSchedule({ upcoming: [buildRun()] });
    await screen.findByRole('button', { name: RUN_CARD_NAME });

    expect(screen.queryByRole('radio', { name: /^Overdue/ })).toBeNull();
  });

  test('counts the overdue runs', async () => {
    await openHome({ overdue: [buildRun({ isOverdue: true }), buildRun({ id: 'second', isOverdue: true })] });

    await pressButton('Schedule, 2 overdue');

    expect(await screen.findByRole('radio', { name: 'Overdue, 2' })).toBeOnTheScreen();
  });

  test.each([
    [{ viewerAnswer: null }, 'RSVP'],
    [{ viewerWaitlistPosition: 2 }, 'Waitlist #2'],
    [{ status: 'cancelled' }, 'Cancelled'],
    [{ status: 'played', startsAt: addHours(new Date(), -1).toISOString() }, 'On now'],
  ])('badges a run with %j as %s', async (overrides, expected) => {
    await openSchedule({ upcoming: [buildRun(overrides)] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('leads from an empty Mine list to the upcoming runs', async () => {
    await openSchedule({ upcoming: [buildRun({ viewerAnswer: null })] });
    await pressControl('radio', 'Mine');

    await pressButton('See upcoming runs');

    expect(await screen.findByRole('button', { name: RUN_CARD_NAME })).toBeOnTheScreen();
  });

  test('offers squad creation to a user without a squad', async () => {
    await openSchedule({}, { 'GET /squads': buildPage() });

    expect(await screen.findByRole('button', { name: 'Create a squad' })).toBeOnTheScreen();
  });

  test('gives directions to a listed run whose details cannot load', async () => {
    await openSchedule({ upcoming: [buildRun()] });

    await pressButton(RUN_CARD_NAME);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });
});

describe('Run Detail', () => {
  test('shows an answer before the server confirms it', async () => {
    await openRun({}, { [RSVP_ROUTE]: stallRequest });

    await pressControl('radio', 'Maybe');

    expect(await screen.findByRole('tab', { name: 'Maybe 1' })).toBeOnTheScreen();
  });

  test('restores the earlier answer when the server rejects a new one', async () => {
    await openRun({}, { [RSVP_ROUTE]: createErrorResponse(409, 'rsvp_closed') });

    await pressControl('radio', 'Out');
    await screen.findByText('RSVPs closed when this run started.');

    expect(await screen.findByRole('radio', { name: 'Going', checked: true })).toBeOnTheScreen();
  });

  test('asks for notification permission after the first Going', async () => {
    const { device } = await openRun({ viewerAnswer: null, rsvps: [] }, { [RSVP_ROUTE]: buildRun() });
    device.permissions.hasPermission.mockResolvedValue(false);

    await pressControl('radio', 'Going');

    await waitFor(() => expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications'));
  });

  test('counts the open spots of a run with a capacity', async () => {
    await openRun({ capacity: 10, headcount: 8 });

    expect(screen.getByText('2 spots left')).toBeOnTheScreen();
  });

  test.each([
    [-1, 'On now'],
    [-4, 'Played'],
  ])('labels a played run with a start offset of %i hours as %s', async (offsetHours, expectedText) => {
    await openRun({ status: 'played', startsAt: addHours(new Date(), offsetHours).toISOString() });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('hides the RSVP options after the start', async () => {
    await openRun({ startsAt: addHours(new Date(), -1).toISOString() });

    expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
  });

  test('lists the members who have not replied', async () => {
    await openRun({ membersWithoutRsvp: [buildUserSummary({ id: 'ben', displayName: 'Ben Cole' })] });

    await pressControl('tab', 'No reply 1');

    expect(await screen.findByRole('button', { name: 'Ben Cole' })).toBeOnTheScreen();
  });

  test.each([
    [{ lat: 40.801, lng: -73.972 }, '40.801,-73.972'],
    [{ lat: null, lng: null }, 'Riverside Park, Court 2'],
  ])('opens directions for %j to %s', async (overrides, expected) => {
    const { device } = await openRun(overrides);

    await pressButton('Directions');

    expect(device.links.openDirections).toHaveBeenCalledWith(expected);
  });

  test("shares the server's calendar file", async () => {
    const calendar = new Response('BEGIN:VCALENDAR', { headers: { 'content-type': 'text/calendar' } });
    const { device } = await openRun({}, { [`${RUN_ROUTE}/calendar.ics`]: calendar });

    await pressButton('Add to calendar');

    const expected = { fileName: 'run.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };
    await waitFor(() => expect(device.sharing.shareTextFile).toHaveBeenCalledWith(expected));
  });

  test('omits Edit and Cancel when canManage is false', async () => {
    await openRun({ canManage: false });

    await pressButton('More options');
    await screen.findByRole('button', { name: 'Start game from run' });

    expect(screen.queryByRole('button', { name: /^(Edit|Cancel) run$/ })).toBeNull();
  });

  test('stops the series of a weekly run that was cancelled on its own', async () => {
    const cancelRoute = `POST /runs/${RUN_ID}/cancel`;
    const { api } = await openRun({ status: 'cancelled', repeatsWeekly: true }, { [cancelRoute]: buildRun() });
    await pressButton('More options');
    await pressButton('Stop repeating');

    await pressButton('Stop weekly run');
    await screen.findByText('It no longer repeats.');

    expect(api.listRequests(cancelRoute)[0].body).toEqual({ scope: 'following' });
  });
});
