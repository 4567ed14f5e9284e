/** Derives the app icon, splash image and favicon from the mark. Run it after editing the SVG. */
import sharp from 'sharp';
import { runEntryPoint } from '@persiana/server/runEntryPoint';

const BRAND_COLOR = '#1565B0';
/** Android crops an adaptive icon to its central two thirds. */
const ADAPTIVE_MARGIN = 200;

function renderMark(size: number) {
  return sharp('assets/mark.svg', { density: 800 }).resize(size);
}

runEntryPoint(async () => {
  await renderMark(1024).flatten({ background: BRAND_COLOR }).toFile('assets/icon.png');
  await renderMark(1024 - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      background: 'transparent',
    })
    .toFile('assets/adaptive-icon.png');
  await renderMark(512).toFile('assets/splash.png');
  await renderMark(64).toFile('assets/favicon.png');
});
