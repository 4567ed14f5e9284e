import assert from 'node:assert/strict';
import { defineAcceptanceCheck } from '../support/acceptance';
import { expect, getButton, getField, getFigure, getText, setUpBrowser } from '../support/browser';
import { getShift } from '../support/registers';
import { ensureRegister } from '../support/sales';
import { addMember, createShop } from '../support/shop';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const browser = setUpBrowser(server);

defineAcceptanceCheck(
  9,
  'closing $50 short is blocked until a note is entered',
  async (viewport) => {
    const shop = await createShop(server);
    const cashier = await addMember(shop, 'cashier');
    const registerId = await ensureRegister(cashier, shop.branchId, 1_800_000);
    const page = await browser.openApp(cashier, { route: '/register', viewport });

    await getButton(page, 'Cerrar caja').click();
    await getField(page, 'Efectivo contado').fill('17.950');
    await getButton(page, 'Confirmar cierre').click();
    await expect(getText(page, 'Escribí una nota para poder cerrar')).toBeVisible();
    assert.equal((await getShift(cashier, registerId)).status, 'open');

    await getField(page, 'Nota').fill('Di mal un vuelto');
    await getButton(page, 'Confirmar cierre').click();
    await expect(getText(page, 'Por aprobar')).toBeVisible();
    await expect(getFigure(page, 'Diferencia')).toContainText('−$ 50,00');
  },
);
