import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function createSolidImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export function createFileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.jpg');
  return form;
}

export async function uploadImage(user, { id = randomUUID(), kind = 'avatar', content = undefined } = {}) {
  return user.post(`/images/${id}?kind=${kind}`, createFileForm(content ?? (await createSolidImage().toBuffer())));
}
