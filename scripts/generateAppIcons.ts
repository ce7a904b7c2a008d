/** Writes the launcher, notification and launch screen images of both native projects. */
import { writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import {
  BACKGROUND,
  createSvg,
  createVectorDrawable,
  drawMark,
  roundCorners,
  VIEWPORT_SIZE,
} from './appIconArtwork.ts';

const IOS_DIRECTORY = 'ios/Runback/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const DARK_COLORS = { arrow: '#F8FAFC', leg: '#34D399' };
const LIGHT_COLORS = { arrow: '#0F172A', leg: '#046B4E' };

const ICON = BACKGROUND + drawMark(DARK_COLORS);

function renderImage(content: string, viewportSize: number, sidePixels: number): Sharp {
  return sharp(Buffer.from(createSvg(content, viewportSize, sidePixels))).png({ compressionLevel: 9 });
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await renderImage(ICON, VIEWPORT_SIZE.icon, 1024)
    .removeAlpha()
    .toFile(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`);
  for (const [name, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
    const image = renderImage(drawMark(colors), VIEWPORT_SIZE.mark, 360);
    await image.toFile(`${IOS_DIRECTORY}/LaunchMark.imageset/${name}.png`);
  }
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    const directory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
    await renderImage(roundCorners(ICON), VIEWPORT_SIZE.icon, 48 * scale).toFile(`${directory}/ic_launcher.png`);
    await renderImage(BACKGROUND, VIEWPORT_SIZE.canvas, 108 * scale).toFile(`${directory}/ic_launcher_background.png`);
  }

  const drawableByName = {
    ic_launcher_foreground: createVectorDrawable(DARK_COLORS, VIEWPORT_SIZE.canvas, 108),
    ic_launch_mark: createVectorDrawable({ arrow: '@color/text', leg: '@color/accent' }, VIEWPORT_SIZE.canvas, 108),
    ic_notification: createVectorDrawable({ arrow: '#FFFFFF', leg: '#FFFFFF' }, VIEWPORT_SIZE.mark, 24),
  };
  for (const [name, drawable] of Object.entries(drawableByName)) {
    await writeFile(`${ANDROID_DIRECTORY}/drawable/${name}.xml`, drawable);
  }
}

await writeIosImages();
await writeAndroidImages();
