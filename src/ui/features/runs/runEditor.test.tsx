import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { buildPage } from '@testing/builders/pages';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { buildSquad } from '@testing/builders/squads';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';

const RUN_ROUTE = `GET /runs/${RUN_ID}`;
const UPDATE_ROUTE = `PATCH /runs/${RUN_ID}`;
const LAST_RUN = buildRun({ sport: 'soccer', locationText: 'Pier 40', lat: 40.7295, lng: -74.0125, capacity: 12 });
const LAST_RUN_ROUTES = { 'GET /runs': buildPage(LAST_RUN), [RUN_ROUTE]: LAST_RUN };

async function openNewRun(routes = {}) {
  const app = await renderApp({
    routes: {
      'GET /squads': buildPage(buildSquad()),
      'GET /runs': buildPage(),
      'POST /runs': ({ body }) => buildRun(body),
      ...routes,
    },
  });
  await openTab('Schedule');
  await pressButton('New Run');
  return app;
}

async function scheduleRun(api) {
  await pressButton('Schedule run');
  await screen.findByText('Run scheduled. Your squad has the invite.');
  return api.listRequests('POST /runs').at(-1).body;
}

async function openSavedRun(overrides = {}, routes = {}) {
  const run = buildRun(overrides);
  const app = await renderApp({
    routes: { [RUN_ROUTE]: run, [UPDATE_ROUTE]: run, ...routes },
    link: `runback://runs/${RUN_ID}`,
  });
  await pressButton('More options');
  await pressButton('Edit run');
  return app;
}

async function waitForUpdate(api) {
  await screen.findByText('Run saved.');
  return api.listRequests(UPDATE_ROUTE)[0].body;
}

test("fills a new run from the squad's last run", async () => {
  const { api } = await openNewRun(LAST_RUN_ROUTES);
  await screen.findByDisplayValue('Pier 40');

  expect(await scheduleRun(api)).toMatchObject({
    sport: 'soccer',
    locationText: 'Pier 40',
    lat: 40.7295,
    lng: -74.0125,
    capacity: 12,
  });
});

test('keeps typed text when the last run arrives late', async () => {
  let resolveRun;
  const runResponse = new Promise(resolve => (resolveRun = resolve));
  await openNewRun({ ...LAST_RUN_ROUTES, [RUN_ROUTE]: () => runResponse });
  await enterText('Location', 'The Cage');

  resolveRun(LAST_RUN);
  await screen.findByDisplayValue('12');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('The Cage');
});

describe('a new location with the prefilled pin', () => {
  async function changeLocation() {
    const app = await openNewRun(LAST_RUN_ROUTES);
    await screen.findByDisplayValue('Pier 40');
    await enterText('Location', 'The Cage');
    return app;
  }

  test('is rejected until the pin is kept or removed', async () => {
    await changeLocation();

    await pressButton('Schedule run');

    expect(await screen.findByRole('alert')).toHaveTextContent('Keep or remove the pin. Directions lead to it.');
  });

  test.each([
    ['Keep pin', 40.7295],
    ['Remove pin', null],
  ])('is saved after %s with lat %s', async (buttonName, expected) => {
    const { api } = await changeLocation();

    await pressButton(buttonName);

    expect((await scheduleRun(api)).lat).toBe(expected);
  });
});

test.each([
  ['Location', '   ', "Say where you're playing."],
  ['Map pin', 'https://maps.app.goo.gl/Xk3v9QmT2', /^That short link has no coordinates/],
  ['Capacity', '0', 'Enter a whole number from 1 to 500, or leave it empty.'],
  ['Capacity', '7.5', 'Enter a whole number from 1 to 500, or leave it empty.'],
])('rejects the %s %j under its field', async (label, text, expected) => {
  await openNewRun();
  await enterText('Location', 'The Cage');
  await enterText(label, text);

  await pressButton('Schedule run');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('rejects a start in the past', async () => {
  await openNewRun();
  await pressButton(/^Time, /);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'change', addHours(new Date(), -1)));

  await pressButton('Schedule run');

  expect(await screen.findByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
});

test('retries a failed save with the same id', async () => {
  const { api } = await openNewRun({ 'POST /runs': createErrorResponse(500, 'internal_error') });
  await enterText('Location', 'The Cage');
  await pressButton('Schedule run');

  await pressButton('Retry');

  const [firstRequest, secondRequest] = api.listRequests('POST /runs');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('asks for notification permission after the first run is scheduled', async () => {
  const { api, device } = await openNewRun();
  device.permissions.hasPermission.mockResolvedValue(false);
  await enterText('Location', 'The Cage');

  await scheduleRun(api);

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

test('edits a run that has started without touching its start', async () => {
  const { api } = await openSavedRun({ startsAt: addHours(new Date(), -1).toISOString() });
  await enterText('Location', 'Court 3');

  await pressButton('Save');

  expect(await waitForUpdate(api)).toEqual({ locationText: 'Court 3', scope: 'single' });
});

test('applies an edit to the following runs of a series when asked to', async () => {
  const { api } = await openSavedRun({ repeatsWeekly: true });
  await pressButton('Increase Guests');
  await pressButton('Save');

  await pressButton(/^This and later runs/);

  expect(await waitForUpdate(api)).toEqual({ guestCount: 1, scope: 'following' });
});

test('stops a series without asking for a scope', async () => {
  const { api } = await openSavedRun({ repeatsWeekly: true });
  const weeklySwitch = await screen.findByRole('switch', { name: 'Repeat weekly' });
  await act(async () => fireEvent(weeklySwitch, 'valueChange', false));

  await pressButton('Save');

  expect(await waitForUpdate(api)).toEqual({ repeatsWeekly: false, scope: 'single' });
});

test('rejects a capacity under the headcount', async () => {
  await openSavedRun({ headcount: 8, guestCount: 2 });
  await enterText('Capacity', '7');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Make room for the 8 already going, guests included.');
});

test("shows the server's capacity error under its field", async () => {
  const error = { code: 'validation_failed', message: 'invalid', fieldErrors: { capacity: 'exceeded' } };
  await openSavedRun({}, { [UPDATE_ROUTE]: Response.json(error, { status: 400 }) });
  await enterText('Capacity', '2');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('More people are going than this leaves room for.');
});

test('asks before it discards an edit', async () => {
  await openSavedRun();
  await pressControl('radio', 'Soccer');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
