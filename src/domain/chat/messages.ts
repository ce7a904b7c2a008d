import type { ErrorCode, Image, Message } from '../generated/api';
import { LIMITS } from '../generated/catalog';

/** Up to 8 code points: pictographs, and the joiner and variation selector that combine them. */
const EMOJI_ONLY_PATTERN = /^(?:[\u{1f000}-\u{1faff}\u2600-\u27bf]|\u200d|\ufe0f){1,8}$/u;

/** An image whose file is on this phone. */
export type LocalImage = Omit<Image, 'url'>;

export interface MessageDraft {
  text: string;
  image: LocalImage | null;
}

/** A message of the signed-in user that the server has not acknowledged. */
export interface UnsentMessage extends MessageDraft, Pick<Message, 'id' | 'channelId' | 'createdAt'> {
  status: 'unsent';
  /** Orders the unsent messages, also when the phone's clock moves back. */
  queueIndex: number;
  /** Null unless the server has rejected the message. */
  rejectionCode: ErrorCode | null;
}

export type ChatMessage = Message | UnsentMessage;

/** Negative when `text` is too long to send. It counts code points, as the server does. */
export function countRemainingCharacters(text: string): number {
  return LIMITS.message.maxLength - Array.from(text.trim()).length;
}

/** True for a short text of emoji, which the chat draws enlarged. */
export function isEmojiOnly(text: string): boolean {
  return EMOJI_ONLY_PATTERN.test(text);
}
