import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGuestEntry, buildUserEntry } from '@testing/builders/draft';
import { buildGameListItem, buildGameSetup } from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { SAM } from '@testing/builders/people';
import { buildRsvp, buildRun, RUN_ID } from '@testing/builders/runs';
import { buildSquad, SQUAD_ID } from '@testing/builders/squads';
import { addGuests, getNewestLocalGame, listDraftedNames, openDraft, openOptions } from '@testing/draft';
import { enterText, pressButton, pressControl } from '@testing/renderApp';

describe('draft', () => {
  test('opens with the host on Team A', async () => {
    await openDraft();

    expect(listDraftedNames('Team A')).toEqual(['Ana Bell']);
  });

  test('requires a player on each team', async () => {
    await openDraft();

    await pressButton('Next');

    expect(screen.getByText('Team B needs at least one player.')).toBeOnTheScreen();
  });

  test('lets the host switch team', async () => {
    await openDraft();

    await pressButton('Ana Bell, Team A');
    await pressButton('Move to Team B');

    expect(listDraftedNames('Team B')).toEqual(['Ana Bell']);
  });

  test('lets the host only keep score', async () => {
    await openDraft();

    await pressButton('Ana Bell, Team A');
    await pressButton('Only keep score');

    expect(listDraftedNames('Team A')).toEqual([]);
  });

  test('finds Jokić by "jokic"', async () => {
    await openDraft({ 'GET /roster': buildPage(buildUserEntry('Omar Diaz', 'omar'), buildGuestEntry('Jokić')) });

    await enterText('Search your roster or any @handle', 'jokic');

    expect(await screen.findByText('Jokić')).toBeOnTheScreen();
    expect(screen.queryByText('Omar Diaz')).toBeNull();
  });

  test('offers the guest of a game that has not synced', async () => {
    const { session } = await openDraft();

    await act(async () => session.games.startGame(buildGameSetup()));

    expect(await screen.findByRole('button', { name: 'Add Ben to Team B' })).toBeOnTheScreen();
  });

  test('splits a pasted list between the teams, and skips the host in it', async () => {
    await openDraft();

    await addGuests('1. Ana Bell\n2. Bo\n3. Cy\n4. Di');

    expect([listDraftedNames('Team A'), listDraftedNames('Team B')]).toEqual([
      ['Ana Bell', 'Cy'],
      ['Bo', 'Di'],
    ]);
  });

  test('adds a second guest with the name of a drafted one', async () => {
    await openDraft({ 'GET /roster': buildPage(buildGuestEntry('Mike')) });
    await pressButton('Add Mike to Team A');

    await addGuests('Mike');

    expect([listDraftedNames('Team A'), listDraftedNames('Team B')]).toEqual([['Ana Bell', 'Mike'], ['Mike']]);
  });

  test('refuses a list that exceeds the player limit', async () => {
    await openDraft();

    await addGuests('Mike\n'.repeat(60));

    expect(screen.getByText('A game holds up to 60 players.')).toBeOnTheScreen();
  });

  test('balances the teams from the records in the roster', async () => {
    const records = [{ sport: 'basketball', winCount: 18, lossCount: 2 }];
    await openDraft({
      'GET /roster': buildPage(buildGuestEntry('Bo', { records }), buildGuestEntry('Di', { records })),
    });
    await addGuests('Bo, Cy, Di');

    await pressButton('Balance');

    expect(listDraftedNames('Team A')).toEqual(['Bo', 'Cy']);
  });

  test('asks before drafted teams are discarded', async () => {
    await openDraft();
    await addGuests('Ben');

    await pressButton('Back');
    await pressButton('Close');

    expect(await screen.findByText('Discard these teams?')).toBeOnTheScreen();
  });
});

describe('at a run that the host is going to', () => {
  function buildRunRoutes() {
    const run = buildRun({ startsAt: new Date().toISOString(), rsvps: [buildRsvp(), buildRsvp({ user: SAM })] });
    return { 'GET /squads': buildPage(buildSquad()), 'GET /runs': buildPage(run), [`GET /runs/${RUN_ID}`]: run };
  }

  test('preselects its squad and the run, although the last game had no squad', async () => {
    const { session } = await openOptions({ ...buildRunRoutes(), 'GET /games': buildPage(buildGameListItem()) });

    await pressButton('Start');

    expect(getNewestLocalGame(session)).toMatchObject({ squadId: SQUAD_ID, runId: RUN_ID });
  });

  test('drafts everyone who is going with one tap', async () => {
    await openDraft(buildRunRoutes());

    await pressButton('Add all');

    expect(listDraftedNames('Team B')).toEqual(['Sam Okafor']);
  });
});

describe('options', () => {
  test('has no squad field for a user without squads', async () => {
    await openOptions({ 'GET /squads': buildPage() });

    expect(screen.queryByText('Counts toward')).toBeNull();
  });

  test("preselects the squad and rules of the sport's last game, and that squad's run of today", async () => {
    const { session } = await openOptions({
      'GET /games': buildPage(
        buildGameListItem({ id: 'soccer', sport: 'soccer', targetScore: 5 }),
        buildGameListItem({ squadId: SQUAD_ID, targetScore: 21, winByTwo: true }),
      ),
      'GET /squads': buildPage(buildSquad()),
      'GET /runs': buildPage(buildRun({ startsAt: new Date().toISOString() })),
    });

    await pressButton('Start');

    expect(getNewestLocalGame(session)).toMatchObject({
      squadId: SQUAD_ID,
      runId: RUN_ID,
      targetScore: 21,
      winByTwo: true,
    });
  });

  test('keeps a typed target score when the last game loads late', async () => {
    let resolveGames;
    const gamesResponse = new Promise(resolve => (resolveGames = resolve));
    await openOptions({ 'GET /games': () => gamesResponse });
    await enterText('Target score', '9');

    await act(async () => resolveGames(buildPage(buildGameListItem({ targetScore: 21, winByTwo: true }))));

    await screen.findByRole('switch', { name: 'Win by 2', checked: true });
    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('9');
  });

  test('keeps the target score after a step back', async () => {
    await openOptions();
    await enterText('Target score', '9');

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('9');
  });

  test('takes the default target score of a newly chosen sport', async () => {
    await openOptions();
    await enterText('Target score', '9');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Volleyball');
    await pressButton('Next');

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('25');
  });

  test.each(['0', '1000', '2.5'])('rejects the target score %s', async text => {
    await openOptions();
    await enterText('Target score', text);

    await pressButton('Start');

    expect(screen.getByText('Enter a whole number from 1 to 999, or leave it empty.')).toBeOnTheScreen();
  });

  test('requires both scores of a finished game', async () => {
    await openOptions();
    await pressControl('tab', 'Log a finished game');

    await pressButton('Save game');

    expect(screen.getAllByText('Enter 0 to 999.')).toHaveLength(2);
  });

  test('rejects a finished game in the future', async () => {
    await openOptions();
    await pressControl('tab', 'Log a finished game');
    await pressButton(/^Start time, /);
    await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date('2100-01-01')));

    await pressButton('Save game');

    expect(screen.getByText("That time hasn't happened yet.")).toBeOnTheScreen();
  });
});
