import { Dimensions } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { StatGroup } from './StatGroup';

const STATS = [
  { label: 'Games', value: 66 },
  { label: 'Record', value: '41–23–2' },
];

function renderStats(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<StatGroup stats={STATS} />);
}

test('stats are side by side at the default text size', () => {
  renderStats(1);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

test('stats are stacked with large text', () => {
  renderStats(2);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
