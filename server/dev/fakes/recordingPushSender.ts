import type { PushMessage, PushSender } from '../../src/realtime/pushSender.ts';

export interface RecordingPushSender extends PushSender {
  messages: PushMessage[];
}

/** Records each message and passes it on to `pushSender`. */
export function createRecordingPushSender(pushSender: PushSender): RecordingPushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    sendPush(message) {
      messages.push(message);
      return pushSender.sendPush(message);
    },
  };
}
