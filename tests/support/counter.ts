/** Steps at the counter that browser tests of several areas share. */
import { getButton, getField } from './browser';

export async function scanBarcode(page, barcode) {
  const field = getField(page, 'Buscá o escaneá un producto');
  await field.fill(barcode);
  await field.press('Enter');
}

/** Charges the cart in cash and waits for the receipt. */
export async function payInCash(page, tendered?) {
  await getButton(page, 'Cobrar').click();
  if (tendered) await getField(page, 'Paga con').fill(tendered);
  await getButton(page, 'Confirmar venta').click();
  await getButton(page, 'Nueva venta').waitFor();
}
