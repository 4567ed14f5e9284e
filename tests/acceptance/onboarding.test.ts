import { defineAcceptanceCheck } from '../support/acceptance';
import {
  expect,
  getButton,
  getField,
  getText,
  openRoute,
  setUpBrowser,
  signInThroughScreens,
} from '../support/browser';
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
