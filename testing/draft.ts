import { screen } from '@testing-library/react-native';

/** `group` is "Team A", "Team B" or "Next up". */
export function listDraftedNames(group) {
  const labelSuffix = new RegExp(`, ${group}$`);
  return screen.queryAllByLabelText(labelSuffix).map(row => row.props.accessibilityLabel.replace(labelSuffix, ''));
}

export function getNewestLocalGame(session) {
  return Object.values(session.games.records.getState()).at(-1).game;
}
