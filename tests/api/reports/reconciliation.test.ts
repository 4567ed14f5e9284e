/** Reports, the VAT book, the drawer and customers' accounts agree to the centavo. */
import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { pick, sumBy } from 'es-toolkit';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { refundsApi } from '@persiana/contracts/refunds';
import { reportsApi } from '@persiana/contracts/reports';
import { salesApi } from '@persiana/contracts/sales';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import { createRandom } from '../../../dev/createRandom';
import { createCustomer, getBalance } from '../../support/customers';
import { buildNote } from '../../support/documentNotes';
import { listAuthorityRecords, waitForDocument } from '../../support/documents';
import { getSurroundingDays } from '../../support/finance';
import { createAcceptedOrder, deliverOrder } from '../../support/orders';
import { createProduct } from '../../support/products';
import {
  buildReturn,
  buildSwap,
  cancelSale,
  createShirts,
  getSale,
  returnGoods,
} from '../../support/refunds';
import { confirmSale, ensureRegister, getExpectedCash, waitForInvoice } from '../../support/sales';
import { addMember, generateCuit } from '../../support/shop';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const CREDIT_NOTE_CODES = [3, 8];
const ZERO_PROFIT = { net: 0, cost: 0, profit: 0 };

let shop;
let customer;

beforeEach(async () => {
  shop = await createTwoBranchShop(server);
  customer = await createCustomer(shop, { creditLimit: 100_000_000 });
});

function readReport(endpoint, filters = {}) {
  return shop.admin.call(endpoint, { ...getSurroundingDays(), groupBy: 'method', ...filters });
}

async function getProfit(filters = {}) {
  return (await readReport(reportsApi.getProfitability, filters)).totals;
}

/** The net and VAT that the authority holds, less credit notes, once it has every document. */
async function getDeclaredAmounts() {
  const statement = "SELECT FROM documents WHERE business_id = $1 AND status = 'pending'";
  await waitUntil(
    async () => (await server.pool.query(statement, [shop.businessId])).rowCount === 0,
  );
  const documents = (await listAuthorityRecords(shop)).map(({ document }) => document);
  const sumSigned = (field) =>
    sumBy(documents, (row) =>
      CREDIT_NOTE_CODES.includes(row.typeCode) ? -row[field] : row[field],
    );
  return { net: sumSigned('net'), vat: sumSigned('vat') };
}

function sellOnAccount(items, options = {}) {
  const amount = sumBy(items, ({ price, quantity = 1000 }) => (price * quantity) / 1000);
  const payments = [{ method: 'account', amount }];
  return confirmSale(shop, items, { customerId: customer.id, payments, ...options });
}

async function swapUnit(saleId, replacement, branchId = shop.secondBranchId) {
  const swap = await buildSwap(shop, saleId, replacement, { branchId });
  return (await shop.admin.call(refundsApi.swapVariants, swap)).saleId;
}

async function issueNote(endpoint, saleId, amount, overrides = {}) {
  const note = buildNote(await waitForInvoice(shop, saleId), amount, {
    postsToAccount: true,
    ...overrides,
  });
  return (await shop.admin.call(endpoint, note)).documentId;
}

function createBranchShirts(options = {}) {
  return createShirts(shop, [shop.branchId, shop.secondBranchId], { cost: 33_333, ...options });
}

describe('goods sold at branch 1, swapped twice at branch 2 and then returned', () => {
  beforeEach(async () => {
    const { small, medium } = await createBranchShirts();
    const seller = await addMember(shop, 'salesperson', { commissionRate: 1000 });
    const saleId = await sellOnAccount([small], { sellerId: seller.id });
    await returnGoods(shop, await swapUnit(await swapUnit(saleId, medium), small));
  });

  async function readBranch(branchId) {
    const sales = await readReport(reportsApi.getSalesReport, { branchId });
    const { items } = await readReport(reportsApi.listCommissions, { branchId });
    return {
      ...pick(sales.totals, ['sold', 'refunded']),
      ...pick(await getProfit({ branchId }), ['net', 'cost', 'profit']),
      commission: sumBy(items, (item) => item.commission),
    };
  }

  for (const isFolded of [false, true]) {
    test(`leave both branches at zero, ${isFolded ? 'folded' : 'pending'}`, async () => {
      if (isFolded) await foldPendingTotals(server.runtime);
      assert.deepEqual(await Promise.all([shop.branchId, shop.secondBranchId].map(readBranch)), [
        { sold: 100_000, refunded: 100_000, ...ZERO_PROFIT, commission: 0 },
        { sold: 0, refunded: 0, ...ZERO_PROFIT, commission: 0 },
      ]);
    });
  }

  test("count as refunded in branch 1's history", async () => {
    const totals = await shop.admin.call(salesApi.getSalesTotals, { branchId: shop.branchId });
    assert.equal(totals.refundedTotal, 100_000);
  });
});

describe('rounding', () => {
  /** At 21%, three units of $100 have a net of 247.93, and one alone has 82.64. */
  async function sellThreeShirts() {
    const shirts = await createBranchShirts({ price: 10_000 });
    const seller = await addMember(shop, 'salesperson', { commissionRate: 333 });
    const saleId = await sellOnAccount([{ ...shirts.small, quantity: 3000 }], {
      sellerId: seller.id,
    });
    return { ...shirts, saleId };
  }

  test("three returns credit exactly the invoice's net and VAT", async () => {
    const { saleId } = await sellThreeShirts();
    for (let unitIndex = 0; unitIndex < 3; unitIndex++) await returnGoods(shop, saleId);
    assert.deepEqual(await getDeclaredAmounts(), { net: 0, vat: 0 });
  });

  test('swaps change no declared amount', async () => {
    const { saleId, medium } = await sellThreeShirts();
    for (let unitIndex = 0; unitIndex < 3; unitIndex++) await swapUnit(saleId, medium);
    assert.deepEqual(await getDeclaredAmounts(), { net: 24_793, vat: 5207 });
  });

  test('swaps change neither profit nor commission', async () => {
    const { saleId, medium } = await sellThreeShirts();
    const readFigures = async () => [
      await getProfit(),
      await readReport(reportsApi.listCommissions),
    ];
    const expected = await readFigures();
    for (let unitIndex = 0; unitIndex < 3; unitIndex++) await swapUnit(saleId, medium);
    assert.deepEqual(await readFigures(), expected);
  });

  for (const seed of ['a', 'b', 'c', 'd']) {
    test(`random swaps, notes and returns of a whole sale leave zero (seed ${seed})`, async () => {
      const random = createRandom(seed);
      const { small, medium } = await createBranchShirts({
        price: random.pickInteger(10_000, 999_999),
        vatRate: random.pickItem(['21', '10.5', '27']),
      });
      const seller = await addMember(shop, 'salesperson', { commissionRate: 275 });
      const saleId = await sellOnAccount([{ ...small, quantity: 4000 }], { sellerId: seller.id });
      await issueNote(documentNotesApi.createCreditNote, saleId, random.pickInteger(1, 9999));
      for (let unitIndex = 0; unitIndex < 4; unitIndex++) {
        await returnGoods(
          shop,
          random.pickItem([true, false]) ? await swapUnit(saleId, medium) : saleId,
        );
      }
      const [{ commission }] = (await readReport(reportsApi.listCommissions)).items;
      assert.deepEqual(
        {
          ...pick(await getProfit(), ['net', 'cost', 'profit']),
          commission,
          balance: await getBalance(shop, customer),
        },
        { ...ZERO_PROFIT, commission: 0, balance: 0 },
      );
    });
  }
});

describe('manual notes on a sale of $1210 that cost $600', () => {
  let shirts;
  let saleId;

  beforeEach(async () => {
    shirts = await createBranchShirts({ price: 121_000, cost: 60_000 });
    saleId = await sellOnAccount([shirts.small]);
  });

  const issueDiscount = (overrides = {}) =>
    issueNote(documentNotesApi.createCreditNote, saleId, 12_100, overrides);

  test('a discount lowers the profit by its net, whether or not it goes to the account', async () => {
    await issueDiscount({ postsToAccount: false });
    assert.deepEqual(pick(await getProfit(), ['creditNoteNet', 'profit']), {
      creditNoteNet: -10_000,
      profit: 30_000,
    });
  });

  test('interest raises the profit by its net', async () => {
    await issueNote(documentNotesApi.createDebitNote, saleId, 1105, { vatRate: '10.5' });
    assert.equal((await getProfit()).profit, 41_000);
  });

  test('the net equals the declared net', async () => {
    await issueNote(documentNotesApi.createCreditNote, saleId, 33_333);
    await issueNote(documentNotesApi.createDebitNote, saleId, 777);
    assert.equal((await getProfit()).net, (await getDeclaredAmounts()).net);
  });

  test("the dashboard's profit includes them", async () => {
    await issueDiscount();
    const { date, branches } = await shop.admin.call(dashboardApi.getDashboard);
    assert.equal(
      sumBy(branches, (branch) => branch.profit),
      (await getProfit({ from: date, to: date })).profit,
    );
  });

  test('the sales report states them with VAT, beside its totals', async () => {
    await issueDiscount();
    const { totals, adjustments } = await readReport(reportsApi.getSalesReport);
    assert.deepEqual([totals.total, adjustments.creditNotes], [121_000, -12_100]);
  });

  test('a cancellation does not subtract the discount twice', async () => {
    await issueDiscount();
    await cancelSale(shop, saleId);
    assert.deepEqual(pick(await getProfit(), ['net', 'cost', 'profit']), ZERO_PROFIT);
  });

  test('a whole credit note and a new invoice leave the profit as it was', async () => {
    await issueNote(documentNotesApi.createCreditNote, saleId, 121_000);
    await shop.admin.call(documentsApi.invoiceSale, { saleId });
    assert.equal((await getProfit()).profit, 40_000);
  });

  test('a discarded note leaves the profit as it was', async (context) => {
    await waitForInvoice(shop, saleId);
    server.standIns.tax.rejection = { code: 10015, message: 'Receptor no válido.' };
    context.after(() => (server.standIns.tax.rejection = null));
    const documentId = await issueDiscount();
    await waitForDocument(shop, documentId, 'rejected');
    await shop.admin.call(documentsApi.discardDocument, { documentId });
    assert.equal((await getProfit()).profit, 40_000);
  });

  test('a swap keeps the discount in the account, the profit and the declared net', async () => {
    await issueDiscount();
    await swapUnit(saleId, shirts.medium);
    assert.deepEqual(
      [
        await getBalance(shop, customer),
        (await getProfit({ branchId: shop.branchId })).profit,
        (await getDeclaredAmounts()).net,
      ],
      [108_900, 30_000, 90_000],
    );
  });

  test('a swap is invoiced to the buyer of the invoice that it credits', async () => {
    const company = await createCustomer(shop, { cuit: generateCuit(), vatCondition: 'RI' });
    await issueNote(documentNotesApi.createCreditNote, saleId, 121_000);
    await shop.admin.call(documentsApi.invoiceSale, { saleId, customerId: company.id });
    assert.equal((await getSale(shop, await swapUnit(saleId, shirts.medium))).invoice.letter, 'A');
  });
});

describe('a queued exchange that paid out $300 and was then refused', () => {
  let saleId;
  let user;

  beforeEach(async () => {
    user = await addMember(shop, 'cashier');
    await ensureRegister(user, shop.branchId);
    const product = await createProduct(shop, { price: 100_000, cost: 50_000 });
    const replacement = await createProduct(shop, { price: 70_000, cost: 20_000 });
    const exchange = await buildReturn(shop, await confirmSale(shop, [product], { user }), {
      credit: 100_000,
    });
    saleId = await confirmSale(shop, [replacement], {
      user,
      exchange,
      payments: [],
      isHandedOver: true,
    });
  });

  async function assertReportsEqualDrawer(expectedCash) {
    assert.equal(await getExpectedCash(user, shop.branchId), expectedCash);
    for (const groupBy of ['day', 'method', 'seller', 'category']) {
      const { rows } = await readReport(reportsApi.getSalesReport, { groupBy });
      assert.equal(
        sumBy(rows, (row) => row.total),
        expectedCash,
        groupBy,
      );
    }
    const { total, refundedTotal } = await shop.admin.call(salesApi.getSalesTotals);
    assert.equal(total - refundedTotal, expectedCash);
  }

  test('is a refund in the sales reports', () => assertReportsEqualDrawer(70_000));

  test('is no refund once its sale is reversed', async () => {
    await shop.admin.call(offlineSalesApi.resolveSaleReview, { saleId, status: 'reversed' });
    await assertReportsEqualDrawer(100_000);
  });

  test('lowers the profit by the whole payout, which recovers no VAT', async () => {
    assert.equal((await getProfit()).profit, 82_645 - 50_000 - 20_000 - 30_000);
  });
});

describe('lines with no product', () => {
  function sellCustomLine() {
    return confirmSale(shop, [], {
      lines: [
        { variantId: null, name: 'Fotocopias', quantity: 1000, unitPrice: 121_000, vatRate: '21' },
      ],
      payments: [{ method: 'cash', amount: 121_000 }],
    });
  }

  test('a custom line is revenue with no profit', async () => {
    await sellCustomLine();
    assert.deepEqual(pick(await getProfit(), ['net', 'customNet', 'uncostedNet', 'profit']), {
      net: 100_000,
      customNet: 100_000,
      uncostedNet: 100_000,
      profit: 0,
    });
  });

  test('a discount on a custom line is no loss', async () => {
    await issueNote(documentNotesApi.createCreditNote, await sellCustomLine(), 12_100, {
      postsToAccount: false,
    });
    assert.deepEqual(pick(await getProfit(), ['net', 'profit']), { net: 90_000, profit: 0 });
  });

  test('shipping is stated apart, and not as a custom line', async () => {
    const product = await createProduct(shop, { price: 121_000, cost: 60_000 });
    const delivery = { deliveryMethod: 'own', address: 'Mitre 120', deliveryCost: 12_100 };
    await deliverOrder(shop, await createAcceptedOrder(shop, [product], delivery));
    assert.deepEqual(pick(await getProfit(), ['net', 'customNet', 'uncostedNet', 'shippingNet']), {
      net: 100_000,
      customNet: 0,
      uncostedNet: 0,
      shippingNet: 10_000,
    });
  });
});
