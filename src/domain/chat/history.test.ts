import { buildDeletedMessage, buildHistory, buildMessage, buildMessages } from '@testing/builders/chat';
import { hasOlderMessages, mergeMessages } from './history';

test('orders messages that arrive out of order', () => {
  expect(mergeMessages(buildHistory(1, 1), [buildMessage(3), buildMessage(2)])).toEqual(buildHistory(1, 3));
});

test('holds a repeated message once', () => {
  expect(mergeMessages(buildHistory(1, 2), [buildMessage(2)])).toEqual(buildHistory(1, 2));
});

test('omits a message beyond a gap', () => {
  expect(mergeMessages(buildHistory(5, 6), [buildMessage(3), buildMessage(8)])).toEqual(buildHistory(5, 6));
});

test('prepends an older page', () => {
  expect(mergeMessages(buildHistory(5, 6), buildMessages(2, 4))).toEqual(buildHistory(2, 6));
});

test('starts an empty history only at message 1', () => {
  expect(mergeMessages(buildHistory(1, 0), [buildMessage(2)]).messages).toEqual([]);
});

test('keeps a deletion when the original message arrives again', () => {
  const history = mergeMessages(buildHistory(1, 1), [buildDeletedMessage(1), buildMessage(1)]);

  expect(history.messages).toEqual([buildDeletedMessage(1)]);
});

test('has older messages until it holds message 1', () => {
  expect([buildHistory(2, 3), buildHistory(1, 3), buildHistory(1, 0)].map(hasOlderMessages)).toEqual([
    true,
    false,
    false,
  ]);
});
