import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Router } from 'express';
import { BASE_STYLES } from './styles/base';
import { CATALOG_STYLES } from './styles/catalog';
import { CHECKOUT_STYLES } from './styles/checkout';
import { FORM_STYLES } from './styles/forms';
import { FRAME_STYLES } from './styles/frame';
import { HOME_STYLES } from './styles/home';

export const ASSET_PATH = '/store-assets';

function defineAsset(extension: string, content: string | Buffer) {
  return { extension, content, path: `/${hash('sha256', content).slice(0, 16)}.${extension}` };
}

const font = defineAsset(
  'woff2',
  readFileSync(
    require.resolve('@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2'),
  ),
);

const FONT_FACE = `@font-face {
  font-family: 'DM Sans'; font-weight: 100 1000; font-display: swap; src: url(${ASSET_PATH}${font.path});
}`;

const stylesheet = defineAsset(
  'css',
  [
    FONT_FACE,
    BASE_STYLES,
    FRAME_STYLES,
    HOME_STYLES,
    CATALOG_STYLES,
    FORM_STYLES,
    CHECKOUT_STYLES,
  ].join(''),
);

export const STYLESHEET_PATH = ASSET_PATH + stylesheet.path;

export function createAssetRouter(): Router {
  const router = Router();
  for (const { path, extension, content } of [font, stylesheet]) {
    router.get(path, (_request, response) => {
      response
        .set('Cache-Control', 'public, max-age=31536000, immutable')
        .type(extension)
        .send(content);
    });
  }
  return router;
}
