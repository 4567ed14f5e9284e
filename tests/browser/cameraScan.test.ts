import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import bwipjs from 'bwip-js/node';
import sharp from 'sharp';
import { expect, getButton, getField, getText, setUpBrowser } from '../support/browser';
import { openCounter } from '../support/counter';
import { createProduct } from '../support/products';
import { createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const BARCODE = '7790336060924';

const videoDirectory = mkdtempSync(path.join(tmpdir(), 'persiana-camera-'));
const videoPath = path.join(videoDirectory, 'barcode.mjpeg');
const server = setUpTestServer();
const browser = setUpBrowser(server, [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${videoPath}`,
  '--deny-permission-prompts',
]);
after(() => rm(videoDirectory, { recursive: true }));

/** A Motion JPEG of one frame, which Chromium repeats. */
async function writeBarcodeVideo() {
  const label = await bwipjs.toBuffer({
    bcid: 'ean13',
    text: BARCODE,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  const frame = sharp(label).resize(640, 480, { fit: 'contain', background: 'white' });
  await writeFile(videoPath, await frame.jpeg().toBuffer());
}

async function openScanner(permissions) {
  await writeBarcodeVideo();
  const shop = await createShop(server);
  await createProduct(shop, { name: 'Yerba', barcode: BARCODE });
  const page = await openCounter(browser, shop, { permissions });
  await getButton(page, 'Escanear con la cámara').click();
  return page;
}

test('the camera adds the product that it sees, once', async () => {
  const page = await openScanner(['camera']);
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('1');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a denied camera explains itself and takes a typed code', async () => {
  const page = await openScanner([]);
  await expect(getText(page, 'no tenemos permiso')).toBeVisible();
  await getField(page, 'Número del código').fill(BARCODE);
  await getButton(page, 'Usar este código').click();
  await expect(getField(page, 'Cantidad de Yerba')).toHaveValue('1');
});
