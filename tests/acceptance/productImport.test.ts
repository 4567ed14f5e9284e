import assert from 'node:assert/strict';
import { productsApi } from '@persiana/contracts/products';
import { defineAcceptanceCheck } from '../support/acceptance';
import { expect, getButton, getText, setUpBrowser } from '../support/browser';
import { createShop } from '../support/shop';
import { chooseCsvFile } from '../support/spreadsheetPicker';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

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
