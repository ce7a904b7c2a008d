import { act, renderHook } from '@testing-library/react-native';
import { showSuccessToast, useToastStore } from '../toast/toastStore';
import { useAction } from './useAction';

/** Returns a function that runs the action again, which then succeeds. */
async function runFailingAction() {
  const performAction = jest.fn().mockRejectedValueOnce(new Error('injected failure'));
  const { result } = renderHook(() => useAction(performAction));
  const runAction = () => act(async () => result.current.run());
  await runAction();
  return runAction;
}

test('a new run dismisses the toast of the previous failure', async () => {
  const runAction = await runFailingAction();

  await runAction();

  expect(useToastStore.getState().toast).toBeNull();
});

test('a new run keeps the toast of another action', async () => {
  const runAction = await runFailingAction();
  showSuccessToast('Saved.');

  await runAction();

  expect(useToastStore.getState().toast.message).toBe('Saved.');
});
