import { render, screen } from '@testing-library/react-native';
import { Tabs } from './Tabs';

function renderTab(fields) {
  render(<Tabs tabs={[{ key: 'going', label: 'Going', ...fields }]} selectedKey="going" onSelect={jest.fn()} />);
}

test('the accessible name of a tab includes its count', () => {
  renderTab({ count: 8 });

  expect(screen.getByRole('tab')).toHaveAccessibleName('Going 8');
});

test('a tab shows no count of 0', () => {
  renderTab({ count: 0 });

  expect(screen.getByRole('tab')).toHaveTextContent('Going');
});

test('a total of 100 is shown in full', () => {
  renderTab({ count: 100 });

  expect(screen.getByText('100')).toBeOnTheScreen();
});

test('an unread count of 100 is shown as 99+', () => {
  renderTab({ count: 100, isCountUnread: true });

  expect(screen.getByText('99+')).toBeOnTheScreen();
});
