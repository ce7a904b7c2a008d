import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createSquad } from './squads.ts';

/** A squad of an admin and one other member, and its channel. */
export async function createChat(server) {
  const [admin, member] = await Promise.all([server.createUser(), server.createUser()]);
  const squad = await createSquad(admin, { members: [member] });
  return { admin, member, squad, channelId: squad.chatChannelId };
}

export function createSendFrame(channelId, fields = {}) {
  return { type: 'message.send', id: randomUUID(), channelId, text: 'Who is in?', ...fields };
}

export function postMessage(user, channelId, fields = {}) {
  return user.post(`/channels/${channelId}/messages`, { id: randomUUID(), text: 'Who is in?', ...fields });
}

export async function createMessage(user, channelId, fields = {}) {
  const { status, body } = await postMessage(user, channelId, fields);
  assert.equal(status, 201, body.message);
  return body;
}

export async function createMessages(user, channelId, messageCount) {
  for (let index = 0; index < messageCount; index += 1) {
    await createMessage(user, channelId);
  }
}

export async function getMessagePage(user, channelId, query = {}) {
  const { status, body } = await user.get(`/channels/${channelId}/messages?${new URLSearchParams(query)}`);
  assert.equal(status, 200, body.message);
  return body;
}

export async function getChannel(user, channelId) {
  const { body } = await user.get('/channels');
  return body.items.find(channel => channel.id === channelId);
}

export function setReadPosition(user, channelId, sequenceNumber) {
  return user.put(`/channels/${channelId}/read-position`, { sequenceNumber });
}

export function getSequenceNumbers(messages) {
  return messages.map(message => message.sequenceNumber);
}

/** The integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
