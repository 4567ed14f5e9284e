import assert from 'node:assert/strict';
import { NODATA, NOTFOUND, Resolver, TIMEOUT } from 'node:dns/promises';
import { describe, test } from 'node:test';
import { ZodError } from 'zod';
import { createCardTerminalClient } from '@persiana/server/integrations/cardTerminal';
import { createDnsDomainVerifier } from '@persiana/server/integrations/domainVerifier';
import { createGatewayConnector } from '@persiana/server/integrations/gateway';
import { buildSignatureHeaders } from '@persiana/server/integrations/gatewaySignature';
import { createMessagingClient } from '@persiana/server/integrations/messaging';
import { createShippingCarrierClient } from '@persiana/server/integrations/shippingCarrier';
import { createStorePaymentsClient } from '@persiana/server/integrations/storePayments';
import { startGatewayServer } from '../../support/gatewayServer';

const CREDENTIAL = 'credential-of-the-test-business';

const CLIENT_FACTORIES = {
  terminal: createCardTerminalClient,
  payments: createStorePaymentsClient,
  shipping: createShippingCarrierClient,
  messaging: createMessagingClient,
};

const PARCEL = {
  originAddress: 'Mitre 100, Rosario',
  postalCode: '5000',
  declaredValue: 121_000,
  items: [{ name: 'Maceta', unit: 'unit', quantity: 1000 }],
};

/** As in docs/integrations.md and docs/store-integrations.md. */
const OPERATIONS = [
  {
    role: 'terminal',
    name: 'chargeTerminal',
    input: { paymentId: 'p1', terminalId: 'T1', amount: 121_000, installmentCount: 3 },
    reply: { status: 'approved', reference: '481203' },
    invalidReply: { status: 'approved' },
  },
  {
    role: 'terminal',
    name: 'getChargeStatus',
    input: { paymentId: 'p1' },
    reply: { status: 'declined', message: 'Fondos insuficientes.' },
    invalidReply: { status: 'ok' },
  },
  {
    role: 'terminal',
    name: 'refundCharge',
    input: { paymentId: 'p1' },
    reply: {},
    invalidReply: 'refunded',
  },
  {
    role: 'payments',
    name: 'startCheckout',
    input: {
      orderId: 'o1',
      amount: 121_000,
      description: 'Pedido 1',
      returnUrl: 'https://store.test/pedido/1',
      callbackUrl: 'https://store.test/callbacks/payments/b1',
    },
    reply: { checkoutUrl: 'https://payments.test/o1' },
    invalidReply: { checkoutUrl: 'ftp://payments.test/o1' },
  },
  {
    role: 'payments',
    name: 'getPayment',
    input: { orderId: 'o1' },
    reply: { status: 'approved', amount: 121_050, reference: '99120' },
    invalidReply: { status: 'approved', amount: 1210.5, reference: '99120' },
  },
  {
    role: 'payments',
    name: 'refundPayment',
    input: { orderId: 'o1', amount: 121_000 },
    reply: { status: 'refunded' },
    invalidReply: {},
  },
  {
    role: 'shipping',
    name: 'quoteShipment',
    input: PARCEL,
    reply: { services: [{ id: 'standard', name: 'Estándar', cost: 590_000 }] },
    invalidReply: { services: [{ id: 'standard', name: 'Estándar', cost: -1 }] },
  },
  {
    role: 'shipping',
    name: 'createShipment',
    input: {
      ...PARCEL,
      orderId: 'o1',
      serviceId: 'standard',
      recipient: { name: 'Ana', email: null, phone: '351 555-0172', address: 'Trejo 410' },
    },
    reply: { trackingCode: 'CP123AR' },
    invalidReply: { trackingCode: '' },
  },
  {
    role: 'shipping',
    name: 'trackShipment',
    input: { trackingCode: 'CP123AR' },
    reply: { description: 'Entregado', isDelivered: true },
    invalidReply: { description: 'Entregado' },
  },
  {
    role: 'messaging',
    name: 'sendReply',
    input: { id: 'm1', phone: '341 555-0199', text: 'Tu pedido está listo.' },
    reply: {},
    invalidReply: 'sent',
  },
];

async function connectClient(context, role, operations = {}) {
  const gateway = await startGatewayServer(operations, CREDENTIAL);
  context.after(gateway.stop);
  return createGatewayConnector(gateway.url, CLIENT_FACTORIES[role])(CREDENTIAL);
}

for (const { role, name, input, reply, invalidReply } of OPERATIONS) {
  describe(`the ${role} client's ${name}`, () => {
    test('posts its input, signed', async (context) => {
      const handler = context.mock.fn(() => reply);
      const client = await connectClient(context, role, { [name]: handler });
      await client[name](input);
      assert.deepEqual(handler.mock.calls[0].arguments, [input]);
    });

    test("returns the gateway's reply", async (context) => {
      const client = await connectClient(context, role, { [name]: () => reply });
      assert.deepEqual(await client[name](input), reply);
    });

    test(`throws on the reply ${JSON.stringify(invalidReply)}`, async (context) => {
      const client = await connectClient(context, role, { [name]: () => invalidReply });
      await assert.rejects(client[name](input), ZodError);
    });
  });
}

for (const role of ['payments', 'messaging']) {
  describe(`a callback to the ${role} client`, () => {
    async function verifyCallbackSignedWith(context, credential) {
      const client = await connectClient(context, role);
      const body = '{"id":"1"}';
      return client.verifyCallback({ headers: buildSignatureHeaders(credential, body), body });
    }

    test("is accepted with the business's credential", async (context) => {
      assert.equal(await verifyCallbackSignedWith(context, CREDENTIAL), true);
    });

    test('is refused with another credential', async (context) => {
      assert.equal(await verifyCallbackSignedWith(context, 'another-credential'), false);
    });
  });
}

describe('the DNS domain verifier', () => {
  const RECORD = { name: '_persiana.tienda.test', value: 'persiana=abc123' };

  /** Replaces the resolver's only query, so that no test reaches a name server. */
  function verifyWithResolver(context, resolveTxt) {
    context.mock.method(Resolver.prototype, 'resolveTxt', resolveTxt);
    return createDnsDomainVerifier().verifyOwnership(RECORD);
  }

  function verifyWithRecords(context, records) {
    return verifyWithResolver(context, async (name) => (name === RECORD.name ? records : []));
  }

  function verifyWithError(context, code) {
    const error = Object.assign(new Error(`queryTxt ${code}`), { code });
    return verifyWithResolver(context, () => Promise.reject(error));
  }

  test('finds the value among other records', async (context) => {
    assert.equal(await verifyWithRecords(context, [['v=spf1 -all'], [RECORD.value]]), true);
  });

  test('joins the chunks of one record', async (context) => {
    assert.equal(await verifyWithRecords(context, [['persiana=', 'abc123']]), true);
  });

  test('refuses a value that only starts with the expected one', async (context) => {
    assert.equal(await verifyWithRecords(context, [['persiana=abc1234']]), false);
  });

  for (const code of [NOTFOUND, NODATA]) {
    test(`takes ${code} as a missing record`, async (context) => {
      assert.equal(await verifyWithError(context, code), false);
    });
  }

  test('throws on a timeout', async (context) => {
    await assert.rejects(verifyWithError(context, TIMEOUT), { code: TIMEOUT });
  });
});
