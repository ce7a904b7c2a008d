/** Renders the clips and thumbnails in dev/demo/clips. Needs ffmpeg with libx264 on PATH. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { FRAME_HEIGHT, FRAME_WIDTH } from './camera.ts';
import { drawFrame, getSceneDuration } from './drawFrame.ts';
import { SCENES, type Scene } from './scenes.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../dev/demo/clips');
const FRAME_RATE = 24;

function renderFrame(scene: Scene, timeSec: number): Sharp {
  return sharp(Buffer.from(drawFrame(scene, timeSec))).removeAlpha();
}

async function writeClip(scene: Scene, outputPath: string): Promise<void> {
  const frames: Buffer[] = [];
  for (let timeSec = 0; timeSec < getSceneDuration(scene); timeSec += 1 / FRAME_RATE) {
    frames.push(await renderFrame(scene, timeSec).raw().toBuffer());
  }
  const options = [
    '-v error -y',
    `-f rawvideo -pixel_format rgb24 -video_size ${FRAME_WIDTH}x${FRAME_HEIGHT} -framerate ${FRAME_RATE} -i -`,
    '-c:v libx264 -preset slower -tune animation -crf 33 -pix_fmt yuv420p -colorspace smpte170m -movflags +faststart',
  ];
  execFileSync('ffmpeg', [...options.join(' ').split(' '), outputPath], { input: Buffer.concat(frames) });
}

for (const [name, scene] of Object.entries(SCENES)) {
  await writeClip(scene, path.join(OUTPUT_DIRECTORY, `${name}.mp4`));
  await renderFrame(scene, scene.thumbnailTimeSec)
    .resize({ width: 360 })
    .jpeg({ quality: 60, mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
}
