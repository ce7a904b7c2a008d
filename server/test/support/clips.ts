import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

/** The chromium files are MediaRecorder's output for Chromium's fake camera. ffmpeg wrote the others. */
export function readClipFixture(fileName) {
  return readFile(new URL(`../highlights/fixtures/${fileName}`, import.meta.url));
}

const input = new Input({ source: new BufferSource(await readClipFixture('quicktime.mov')), formats: [QTFF] });
const videoTrack = await input.getPrimaryVideoTrack();
const decoderConfig = await videoTrack.getDecoderConfig();
const keyFrame = await new EncodedPacketSink(videoTrack).getFirstPacket();

const FRAME_DURATION_SEC = 0.5;

/** Returns an H.264 MP4 file that repeats one frame. Its header precedes its samples. */
export async function createClip(durationSec = 2) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  for (let timestamp = 0; timestamp < durationSec; timestamp += FRAME_DURATION_SEC) {
    await source.add(keyFrame.clone({ timestamp, duration: FRAME_DURATION_SEC }), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Returns a clip of exactly `byteCount` bytes. Its padding is a `free` box with a 64-bit size. */
export async function createClipOfSize(byteCount) {
  const clip = await createClip();
  const padding = Buffer.alloc(byteCount - clip.length);
  padding.writeUInt32BE(1);
  padding.write('free', 4);
  padding.writeBigUInt64BE(BigInt(padding.length), 8);
  return Buffer.concat([clip, padding]);
}
