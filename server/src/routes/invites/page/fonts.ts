import { readFile } from 'node:fs/promises';
import { z } from 'zod';

export const fontNameSchema = z.enum(['text', 'text-bold', 'display', 'wordmark']);

type FontName = z.infer<typeof fontNameSchema>;

const MODULE_PATH_BY_FONT_NAME: Record<FontName, string> = {
  text: '@fontsource/barlow/files/barlow-latin-500-normal.woff2',
  'text-bold': '@fontsource/barlow/files/barlow-latin-700-normal.woff2',
  display: '@fontsource/barlow-condensed/files/barlow-condensed-latin-700-normal.woff2',
  wordmark: '@fontsource/barlow-condensed/files/barlow-condensed-latin-800-italic.woff2',
};

export function readFont(fontName: FontName): Promise<Buffer> {
  return readFile(new URL(import.meta.resolve(MODULE_PATH_BY_FONT_NAME[fontName])));
}
