import { Dimensions } from 'react-native';
import { render, renderHook, screen } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { AllowsFontScalingContext, useFontScale } from './useFontScale';

function UnscaledContent({ children }) {
  return <AllowsFontScalingContext value={false}>{children}</AllowsFontScalingContext>;
}

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test('returns the system font scale', () => {
  expect(renderHook(useFontScale).result.current).toBe(2);
});

test('returns 1 where font scaling is off', () => {
  expect(renderHook(useFontScale, { wrapper: UnscaledContent }).result.current).toBe(1);
});

test('text keeps its size where font scaling is off', () => {
  render(<Text>Final</Text>, { wrapper: UnscaledContent });

  expect(screen.getByText('Final')).toHaveProp('allowFontScaling', false);
});
