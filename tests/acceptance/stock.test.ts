import assert from 'node:assert/strict';
import { productsApi } from '@persiana/contracts/products';
import { defineAcceptanceCheck } from '../support/acceptance';
import {
  expect,
  getButton,
  getField,
  getFigure,
  getText,
  openRoute,
  setUpBrowser,
} from '../support/browser';
import { payInCash, scanBarcode } from '../support/counter';
import { createProduct } from '../support/products';
import { ensureRegister } from '../support/sales';
import { createShop } from '../support/shop';
import { chooseCsvFile } from '../support/spreadsheetPicker';
import { createTwoBranchShop } from '../support/stock';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);
const BARCODE = '7790336060924';

defineAcceptanceCheck(
  5,
  'selling down to the minimum raises a low-stock alert',
  async (viewport) => {
    const shop = await createShop(server);
    await createProduct(shop, { name: 'Yerba', barcode: BARCODE, stock: 4000, minimum: 3000 });
    await ensureRegister(shop.admin, shop.branchId);
    const alerts = await browser.openApp(shop.admin, { route: '/stock/alerts', viewport });
    await expect(getText(alerts, 'Nada con stock bajo')).toBeVisible();

    const counter = await browser.openApp(shop.admin, { route: '/sell', viewport });
    await scanBarcode(counter, BARCODE);
    await payInCash(counter);
    await expect(alerts.getByRole('button', { name: /Yerba/ })).toContainText('Stock bajo');
  },
);

defineAcceptanceCheck(
  6,
  'receiving 4 of 5 units is a discrepancy with 1 in transit',
  async (viewport) => {
    const shop = await createTwoBranchShop(server);
    const product = await createProduct(shop, { name: 'Yerba' });
    const page = await browser.openApp(shop.admin, { route: '/transfers/new', viewport });
    await getButton(page, 'Agregar producto').click();
    await page.getByRole('button', { name: /Yerba/ }).click();
    await getField(page, 'Cantidad de Yerba').fill('5');
    await getButton(page, 'Crear transferencia').click();
    await getButton(page, 'Enviar mercadería').click();
    await getButton(page, 'Enviar').click();
    await getButton(page, 'Recibir mercadería').click();
    await getField(page, 'Cantidad de Yerba').fill('4');
    await getButton(page, 'Confirmar recepción').click();
    await expect(getFigure(page, 'Estado')).toContainText('Con diferencia');
    await expect(getText(page, '1 u. en tránsito')).toBeVisible();

    await openRoute(page, `/stock/${product.variantId}`);
    await expect(getFigure(page, 'Físico')).toHaveText(['Físico5', 'Físico4']);
    await expect(getFigure(page, 'En tránsito')).toHaveText(['En tránsito0', 'En tránsito1']);
  },
);

const PRICE_LIST = [
  'Nombre;Precio;Stock',
  'Aceite 900 ml;$ 2.350,50;12',
  'Arroz 1 kg;$ 1.800;20',
  ';$ 990;5',
  'Azúcar 1 kg;$ 1.250;30',
  'Café 250 g;$ 5.400;8',
  'Fideos 500 g;consultar;40',
  'Harina 1 kg;$ 950;25',
  'Leche 1 l;$ 1.480;18',
  'Té x 25;$ 1.100;15',
  'Yerba 1 kg;$ 5.200;10',
];

defineAcceptanceCheck(
  12,
  'a file of 10 rows, 2 invalid, creates 8 products and lists 2 errors',
  async (viewport) => {
    const shop = await createShop(server);
    const page = await browser.openApp(shop.admin, { route: '/products', viewport });
    await getButton(page, 'Importar planilla').first().click();
    await chooseCsvFile(page, PRICE_LIST);

    await expect(getText(page, /^Fila \d+/)).toHaveText([/^Fila 4/, /^Fila 7/]);
    await expect(getText(page, 'Falta el nombre.')).toBeVisible();
    await expect(getText(page, 'El precio «consultar» no es un importe en pesos.')).toBeVisible();

    await getButton(page, 'Continuar').click();
    await getButton(page, 'Importar 8 productos').click();
    await getButton(page, 'Ver productos').click();
    await expect(getText(page, '$ 2.350,50')).toBeVisible();
    const { items } = await shop.admin.call(productsApi.listProducts, { branchId: shop.branchId });
    assert.equal(items.length, 8);
  },
);
