import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { posApi } from '@persiana/contracts/pos';
import { stockApi } from '@persiana/contracts/stock';
import { transfersApi } from '@persiana/contracts/transfers';
import { DISCREPANCY_OUTCOMES, getOpenDifference } from '@persiana/domain/transfers/discrepancy';
import { assertProperty } from '../../support/assertProperty';
import { createAcceptedOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import { buildSaleCommand } from '../../support/sales';
import * as stock from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const LOTS = [stock.buildLot('L0', -5, 2000), stock.buildLot('L1', 30, 4000), { quantity: 6000 }];

/** Resolves with whether the command was accepted. A rule may refuse it. */
async function tryCommand(shop, endpoint, input) {
  const { status } = await shop.admin.request(endpoint, input);
  assert.ok([200, 409, 422].includes(status), `${endpoint.path} gave ${status}`);
  return status === 200;
}

/** Each resolves with the units that it declares to have brought into the business or taken out. */
const OPERATIONS = {
  async sell({ shop, product, quantity }) {
    const command = await buildSaleCommand(shop, [{ ...product, quantity }]);
    return (await tryCommand(shop, posApi.confirmSale, command)) ? -quantity : 0;
  },

  async writeOff({ shop, product, quantity, lot }) {
    const adjustment = stock.buildAdjustment(shop, product, -quantity, lot);
    return (await tryCommand(shop, stockApi.adjustStock, adjustment)) ? -quantity : 0;
  },

  async buy({ shop, product, quantity }) {
    await stock.receiveGoods(shop, [
      { variantId: product.variantId, ...stock.buildLot('L2', 90, quantity) },
    ]);
    return quantity;
  },

  async reserve({ shop, product, quantity }) {
    const { available } = await stock.getBranchStock(shop, product);
    if (available >= quantity) await createAcceptedOrder(shop, [{ ...product, quantity }]);
    return 0;
  },

  async count({ shop, product, quantity }) {
    const { onHand } = await stock.getBranchStock(shop, product);
    await stock.submitAndApproveCount(shop, await stock.countProduct(shop, product, quantity));
    return quantity - onHand;
  },

  async send({ shop, product, quantity, transferIds }) {
    const draft = await stock.draftTransfer(shop, product, quantity);
    if (await tryCommand(shop, transfersApi.sendTransfer, draft))
      transferIds.push(draft.transferId);
    return 0;
  },

  /** Receives the latest transfer, or resolves one unit of its discrepancy. */
  async advanceTransfer({ shop, quantity, outcome, transferIds }) {
    const transferId = transferIds.at(-1);
    if (!transferId) return 0;
    const { status, lines } = await stock.getTransfer(shop, transferId);
    if (status !== 'discrepancy') {
      const receivedLines = lines.map(({ id }) => ({ lineId: id, received: quantity - 1000 }));
      await tryCommand(shop, transfersApi.receiveTransfer, { transferId, lines: receivedLines });
      return 0;
    }
    const lineId = lines.find((line) => getOpenDifference(line) !== 0).id;
    const isResolved = await tryCommand(shop, transfersApi.resolveDiscrepancy, {
      transferId,
      lineId,
      outcome,
      quantity: 1000,
    });
    return isResolved && outcome === 'lost' ? -1000 : 0;
  },
};

const stepArbitrary = fc.record({
  // Transfers take several steps, so they are drawn more often.
  name: fc.oneof(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom('send', 'advanceTransfer', 'advanceTransfer'),
  ),
  branchIndex: fc.constantFrom(0, 1),
  quantity: fc.constantFrom(1000, 2000, 3000, 5000),
  lot: fc.constantFrom(...LOTS),
  outcome: fc.constantFrom(...DISCREPANCY_OUTCOMES),
});

test('no sequence of operations creates or loses a unit', async () => {
  const shop = await stock.createTwoBranchShop(server);
  const shopsByBranch = [
    shop,
    { ...shop, branchId: shop.secondBranchId, secondBranchId: shop.branchId },
  ];

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const product = await createProduct(shop, { lots: LOTS });
      const transferIds = [];
      let expectedTotal = sumBy(LOTS, (lot) => lot.quantity);
      for (const step of steps) {
        expectedTotal += await OPERATIONS[step.name]({
          ...step,
          shop: shopsByBranch[step.branchIndex],
          product,
          transferIds,
        });
        const { branches } = await shop.admin.call(stockApi.getVariantStock, {
          variantId: product.variantId,
        });
        assert.equal(
          sumBy(branches, (branch) => branch.onHand + branch.inTransit),
          expectedTotal,
        );
        assert.ok(branches.every(({ lots }) => lots.every((lot) => lot.onHand >= 0)));
      }
    },
  );
  await assertProperty(property, 10);
});
