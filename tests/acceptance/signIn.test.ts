import { defineAcceptanceCheck } from '../support/acceptance';
import {
  expect,
  getButton,
  getField,
  getText,
  openRoute,
  PHONE,
  setUpBrowser,
  signInThroughScreens,
} from '../support/browser';
import { createProduct } from '../support/products';
import { confirmSale } from '../support/sales';
import { addMember } from '../support/shop';
import { createTwoBranchShop } from '../support/stock';
import { setUpTestServer } from '../support/testServer';
import { generateEmail } from '../support/users';

const server = setUpTestServer();
const browser = setUpBrowser(server);

defineAcceptanceCheck(
  1,
  'a new account with one product shows 1 branch and 0 sales',
  async (viewport) => {
    const page = await browser.openApp(null, { viewport });
    await signInThroughScreens(server, page, generateEmail());
    await getField(page, 'Tu nombre').fill('Ana');
    await getField(page, 'Nombre del comercio').fill('Kiosco Sol');
    await getField(page, 'CUIT').fill('30-71234567-1');
    await page.getByRole('radio', { name: 'Responsable inscripto' }).click();
    await getField(page, 'Nombre de la sucursal').fill('Sucursal 1');
    await getField(page, 'Dirección').fill('Mitre 100');
    await getButton(page, 'Crear mi comercio').click();

    await page.getByText('Productos', { exact: true }).click();
    await getButton(page, 'Agregar producto').first().click();
    await getField(page, 'Nombre').fill('Yerba 1 kg');
    await getField(page, 'Precio de venta').fill('5.200,50');
    await getField(page, 'Stock inicial').fill('5');
    await getButton(page, 'Guardar producto').click();
    await expect(getText(page, '$ 5.200,50').first()).toBeVisible();

    await openRoute(page, '/');
    await expect(getText(page, '0 ventas · 1 sucursal')).toBeVisible();
    await expect(getText(page, '5 en stock')).toBeVisible();
  },
);

const FIRST_BRANCH_DATA = /Sucursal 1|7\.777/;

defineAcceptanceCheck(
  10,
  'a cashier of branch 2 sees no reports and nothing of branch 1',
  async (viewport) => {
    const shop = await createTwoBranchShop(server);
    const branchId = shop.secondBranchId;
    const cashier = await addMember(shop, 'cashier', { branchIds: [branchId] });
    const hiddenSaleId = await confirmSale(shop, [await createProduct(shop, { price: 777_700 })]);
    const ownProduct = await createProduct(shop, { price: 222_200, branchId });
    await confirmSale(shop, [ownProduct], { user: cashier, branchId });

    const page = await browser.openApp(cashier, { viewport });
    await expect(getText(page, '1 venta · 1 sucursal')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(FIRST_BRANCH_DATA);

    await getText(page, 'Tus ventas de hoy').click();
    await expect(page.getByRole('heading', { name: 'Ventas', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /2\.222,00/ })).toContainText('Efectivo');
    await expect(page.locator('body')).not.toContainText(FIRST_BRANCH_DATA);

    if (viewport === PHONE) await openRoute(page, '/more');
    await expect(getText(page, 'Comprobantes')).toBeVisible();
    await expect(getText(page, /Reportes|Finanzas|Comisiones/)).toHaveCount(0);

    for (const route of ['/reports', '/finance', `/sales/${hiddenSaleId}`]) {
      await openRoute(page, route);
      await expect(getText(page, /^No tenés permiso$/)).toBeVisible();
      await expect(page.locator('body')).not.toContainText(FIRST_BRANCH_DATA);
    }
  },
);
