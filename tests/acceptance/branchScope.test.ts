import { defineAcceptanceCheck } from '../support/acceptance';
import { expect, getText, openRoute, PHONE, setUpBrowser } from '../support/browser';
import { createProduct } from '../support/products';
import { confirmSale } from '../support/sales';
import { addMember } from '../support/shop';
import { createTwoBranchShop } from '../support/stock';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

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
