import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

import type { Drawing } from '../../content/drawings/svg';

const FONT_FILE = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const PALETTE_SIZE = 256;

/** Renders `drawing` to a palette PNG whose longer side is `sizePixels`. System fonts are never used. */
export async function renderDrawing(drawing: Drawing, sizePixels: number): Promise<Buffer> {
  const { width, height, body } = drawing;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: width >= height ? 'width' : 'height', value: sizePixels },
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE], defaultFontFamily: 'Inter' },
  });
  return sharp(image.asPng()).png({ palette: true, colors: PALETTE_SIZE, dither: 0, effort: 1 }).toBuffer();
}
