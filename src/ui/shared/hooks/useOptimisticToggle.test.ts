import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticToggle } from './useOptimisticToggle';

/** Renders a toggle whose saved value is false, and sets each of `values` before the first save settles. */
async function setValues(values, saveValue) {
  const { result } = renderHook(() => useOptimisticToggle(false, saveValue));
  await act(async () => values.forEach(value => result.current.setValue(value)));
  return result.current;
}

test('shows a change while it is being saved', async () => {
  const toggle = await setValues([true], () => new Promise(() => {}));

  expect(toggle.value).toBe(true);
});

test('saves a change that was made during a save', async () => {
  const saveValue = jest.fn().mockResolvedValue(undefined);

  await setValues([true, false], saveValue);

  expect(saveValue.mock.calls).toEqual([[true], [false]]);
});

test('does not save changes that cancel each other', async () => {
  const saveValue = jest.fn().mockResolvedValue(undefined);

  await setValues([true, false, true], saveValue);

  expect(saveValue.mock.calls).toEqual([[true]]);
});

test('shows the saved value after a failure', async () => {
  const toggle = await setValues([true], () => Promise.reject(new Error('injected failure')));

  expect(toggle.value).toBe(false);
});
