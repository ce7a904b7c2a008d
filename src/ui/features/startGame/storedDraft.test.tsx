import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGuest } from '@testing/builders/draft';
import { buildPage } from '@testing/builders/pages';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { buildSquad, SQUAD_ID } from '@testing/builders/squads';
import { getNewestLocalGame, listDraftedNames, openOptions } from '@testing/draft';
import { enterText, pressButton, pressControl, renderApp, restartApp } from '@testing/renderApp';

const DRAFT_CARD = 'Continue your draft, Basketball · 1 vs 1';

describe('after the app is killed', () => {
  test('Home reopens an unstarted draft', async () => {
    await restartApp(await openOptions());

    await pressButton(DRAFT_CARD);

    expect(listDraftedNames('Team B')).toEqual(['Ben']);
  });

  test('a reopened draft steps back to the sports', async () => {
    await restartApp(await openOptions());
    await pressButton(DRAFT_CARD);

    await pressButton('Back');

    expect(await screen.findByText('What are you playing?')).toBeOnTheScreen();
  });

  test('Start Game still has the teams', async () => {
    await restartApp(await openOptions());

    await pressButton('Start Game');
    await pressButton('Soccer');

    expect(listDraftedNames('Team B')).toEqual(['Ben']);
  });

  test('Home discards an unstarted draft', async () => {
    await restartApp(await openOptions());

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.queryByRole('button', { name: DRAFT_CARD })).toBeNull();
  });

  test.each([
    ['started', ['Start']],
    ['discarded', ['Back', 'Back', 'Close', 'Discard']],
  ])('Home does not offer a draft that was %s', async (_description, buttonNames) => {
    const app = await openOptions();
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    await restartApp(app);

    await screen.findByRole('button', { name: 'Start Game' });
    expect(screen.queryByRole('button', { name: DRAFT_CARD })).toBeNull();
  });
});

describe('the options of a reopened draft', () => {
  async function reopenOptions(app) {
    const restartedApp = await restartApp(app);
    await pressButton(DRAFT_CARD);
    await pressButton('Next');
    return restartedApp;
  }

  async function selectSquadAndRun() {
    const app = await openOptions({
      'GET /squads': buildPage(buildSquad({ name: 'Tuesday Hoops' })),
      'GET /runs': buildPage(buildRun({ startsAt: '2100-01-01T18:00:00.000Z', locationText: 'Court 9' })),
    });
    await pressButton('Squad, No squad');
    await pressButton('Tuesday Hoops');
    await pressButton('Run, No run');
    await pressButton(/Court 9$/);
    return app;
  }

  test('keep the squad and the run', async () => {
    const { session } = await reopenOptions(await selectSquadAndRun());

    await pressButton('Start');

    expect(getNewestLocalGame(session)).toMatchObject({ squadId: SQUAD_ID, runId: RUN_ID });
  });

  test('drop a squad that the host has left, and its run', async () => {
    const app = await selectSquadAndRun();
    app.api.routes['GET /squads'] = buildPage();
    const { session } = await reopenOptions(app);

    await pressButton('Start');

    expect(getNewestLocalGame(session)).toMatchObject({ squadId: null, runId: null });
  });

  test('keep the rules', async () => {
    const app = await openOptions();
    await enterText('Target score', '9');
    await act(async () => fireEvent(screen.getByRole('switch', { name: 'Win by 2' }), 'valueChange', true));
    const { session } = await reopenOptions(app);

    await pressButton('Start');

    expect(getNewestLocalGame(session)).toMatchObject({ targetScore: 9, winByTwo: true });
  });

  test('keep the score of a finished game', async () => {
    const app = await openOptions();
    await pressControl('tab', 'Log a finished game');
    await enterText('Team A score', '21');

    await reopenOptions(app);

    expect(screen.getByLabelText('Team A score')).toHaveDisplayValue('21');
  });

  test('take the default target score of a newly chosen sport', async () => {
    const app = await openOptions();
    await enterText('Target score', '9');
    await restartApp(app);
    await pressButton('Start Game');

    await pressButton('Volleyball');
    await pressButton('Next');

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('25');
  });

  test('are preselected when an earlier version of the app stored the draft', async () => {
    const app = await renderApp();
    const draft = { A: [buildGuest('Al')], B: [buildGuest('Bo')], playerQueue: [] };
    const record = { origin: {}, sport: 'basketball', draft };
    await app.session.storage.setItem('gameDraft:default', JSON.stringify({ version: 1, record }));

    await reopenOptions(app);

    expect(screen.getByText('The timer counts down from 20 minutes.')).toBeOnTheScreen();
  });
});
