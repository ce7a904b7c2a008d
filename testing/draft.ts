import { screen } from '@testing-library/react-native';
import { buildGuestEntry } from './builders/draft';
import { buildPage } from './builders/pages';
import { enterText, pressButton, renderApp } from './renderApp';

export async function openDraft(routes = {}) {
  const app = await renderApp({ routes: { 'GET /games': buildPage(), 'GET /roster': buildPage(), ...routes } });
  await pressButton('Start Game');
  await pressButton('Basketball');
  return app;
}

export async function addGuests(text) {
  await pressButton('Add guest');
  await enterText('Guest names', text);
  await pressButton(/^Add (\d+ )?players?$/);
}

export async function openOptions(routes = {}) {
  const app = await openDraft({ 'GET /roster': buildPage(buildGuestEntry('Ben')), ...routes });
  await pressButton('Add Ben to Team B');
  await pressButton('Next');
  return app;
}

/** `group` is "Team A", "Team B" or "Next up". */
export function listDraftedNames(group) {
  const labelSuffix = new RegExp(`, ${group}$`);
  return screen.queryAllByLabelText(labelSuffix).map(row => row.props.accessibilityLabel.replace(labelSuffix, ''));
}

export function getNewestLocalGame(session) {
  return Object.values(session.games.records.getState()).at(-1).game;
}
