import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());

test('counts down once a second', () => {
  const { result } = renderHook(() => useCountdown(30));

  act(() => jest.advanceTimersByTime(3000));

  expect(result.current.remainingSec).toBe(27);
});

test('counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30));
  jest.setSystemTime(Date.now() + 20_000);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSec).toBe(9);
});

test('ends when the clock is set back', () => {
  const { result } = renderHook(() => useCountdown(30));
  jest.setSystemTime(Date.now() - 3_600_000);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSec).toBe(0);
});
