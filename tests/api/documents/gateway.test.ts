import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { z } from 'zod';
import { connectionsApi } from '@persiana/contracts/connections';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { createGatewayCall, createGatewayConnector } from '@persiana/server/integrations/gateway';
import {
  buildSignatureHeaders,
  hasValidSignature,
} from '@persiana/server/integrations/gatewaySignature';
import { createTaxAuthorityClient } from '@persiana/server/integrations/taxAuthority';
import { parseProductionSettings } from '@persiana/server/settings';
import { sellProduct, updateTaxSettings } from '../../support/documents';
import { createTaxOperations, startGatewayServer } from '../../support/gatewayServer';
import { waitForInvoice } from '../../support/sales';
import { createShop, generateCuit } from '../../support/shop';
import { buildFiscalDocument } from '../../support/taxAuthority';
import { setUpTestServer } from '../../support/testServer';

const CREDENTIAL = 'credential-of-the-test-business';
const server = setUpTestServer();
let gateway;

before(async () => {
  await server.started;
  const operations = {
    ...createTaxOperations(server.standIns.tax),
    neverAnswer: () => new Promise(() => {}),
  };
  gateway = await startGatewayServer(operations, CREDENTIAL);
});
after(() => gateway.stop());

const AUTHORITIES = {
  'the stand-in': () => server.standIns.tax,
  'the gateway client': () => createTaxAuthorityClient(createGatewayCall(gateway.url, CREDENTIAL)),
};

const INVALID_DOCUMENTS = [
  ['a total that is not the sum of its parts', 10048, { total: 121_001 }],
  ['a net that differs from the VAT rows', 10061, { net: 100_001, total: 121_001 }],
  ['VAT that differs from the VAT rows', 10023, { vat: 21_001, total: 121_001 }],
  ['VAT that is not base × rate', 10051, { vatRows: [{ rateCode: 4, net: 100_000, vat: 21_000 }] }],
  ['VAT rows on a C', 10071, { typeCode: 11 }],
  ['a negative amount', 10065, { exempt: -1, total: 120_999 }],
  ['an A with no CUIT', 10013, { typeCode: 1 }],
  ['an unidentified buyer at the threshold', 10015, { exempt: 999_879_000, total: 1_000_000_000 }],
  ['a note that names no invoice', 10197, { typeCode: 8 }],
  ['a skipped number', 10016, { number: 2 }],
  ['a date more than five days back', 10016, { date: shiftDate(getBusinessDate(), -6) }],
];

for (const [name, getAuthority] of Object.entries(AUTHORITIES)) {
  describe(`the tax authority contract, through ${name}`, () => {
    let authority;
    let document;
    beforeEach(() => {
      authority = getAuthority();
      document = buildFiscalDocument(generateCuit());
    });

    test('an approval advances the last number of its series only', async () => {
      await authority.authorizeInvoice(document);
      assert.equal(await authority.getLastNumber(document), 1);
      assert.equal(await authority.getLastNumber({ ...document, posNumber: 2 }), 0);
    });

    test('an approved document can be consulted with its CAE', async () => {
      const { cae, caeDueDate } = await authority.authorizeInvoice(document);
      assert.deepEqual(await authority.consultDocument(document), { cae, caeDueDate, document });
    });

    test('an unused number is not found', async () => {
      assert.equal(await authority.consultDocument(document), null);
    });

    test('sending an approved document again gives 10016', async () => {
      await authority.authorizeInvoice(document);
      assert.equal((await authority.authorizeInvoice(document)).code, 10016);
    });

    test("a date before the series' last one gives 10016", async () => {
      await authority.authorizeInvoice(document);
      const next = { ...document, number: 2, date: shiftDate(document.date, -1) };
      assert.equal((await authority.authorizeInvoice(next)).code, 10016);
    });

    for (const [description, code, overrides] of INVALID_DOCUMENTS) {
      test(`${description} gives ${code} and uses no number`, async () => {
        const invalidDocument = { ...document, ...overrides };
        assert.equal((await authority.authorizeInvoice(invalidDocument)).code, code);
        assert.equal(await authority.getLastNumber(invalidDocument), 0);
      });
    }

    test('a lost reply throws although the document is approved', async () => {
      server.standIns.switches.tax.mode = 'lose-reply';
      await assert.rejects(authority.authorizeInvoice(document));
      assert.equal(await authority.getLastNumber(document), 1);
    });

    test('a known CUIT gives its VAT condition, and an unknown one null', async () => {
      assert.equal((await authority.lookupTaxId(generateCuit())).vatCondition, 'RI');
      assert.equal(await authority.lookupTaxId('34999032089'), null);
    });
  });
}

describe('a gateway call', () => {
  test('times out when there is no answer', async () => {
    const call = createGatewayCall(gateway.url, CREDENTIAL);
    await assert.rejects(call('neverAnswer', {}, z.unknown(), { timeoutMs: 20 }), {
      name: 'TimeoutError',
    });
  });

  test('throws on a reply of another shape', async () => {
    const call = createGatewayCall(gateway.url, CREDENTIAL);
    await assert.rejects(call('lookupTaxId', { cuit: generateCuit() }, z.string()), z.ZodError);
  });

  test('has a signature that covers its body', () => {
    const headers = buildSignatureHeaders(CREDENTIAL, '{"amount":1}');
    assert.ok(hasValidSignature(CREDENTIAL, { headers, body: '{"amount":1}' }));
    assert.ok(!hasValidSignature(CREDENTIAL, { headers, body: '{"amount":2}' }));
  });

  test('has a signature that expires', () => {
    const headers = buildSignatureHeaders(CREDENTIAL, '{}', new Date(Date.now() - 600_000));
    assert.ok(!hasValidSignature(CREDENTIAL, { headers, body: '{}' }));
  });
});

test('production needs CREDENTIALS_KEY only once a gateway address is set', () => {
  const environment = {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'persiana@example.test',
  };
  assert.doesNotThrow(() => parseProductionSettings(environment));
  assert.throws(
    () => parseProductionSettings({ ...environment, TAX_GATEWAY_URL: gateway.url }),
    /CREDENTIALS_KEY/,
  );
});

describe('a server with the production connector', () => {
  before(() => {
    server.runtime.settings.TAX_GATEWAY_URL = gateway.url;
    server.runtime.services.connectors.tax = createGatewayConnector(
      gateway.url,
      createTaxAuthorityClient,
    );
  });

  async function connectShop(shop, credential = CREDENTIAL) {
    await updateTaxSettings(shop);
    await shop.admin.call(connectionsApi.saveCredential, { role: 'tax', credential });
    return shop.admin.call(taxSettingsApi.testTaxConnection);
  }

  async function getTaxStatus(shop) {
    const { items } = await shop.admin.call(connectionsApi.listConnections);
    return items.find(({ role }) => role === 'tax').status;
  }

  test('keeps an invoice pending, and says why, until the business has a credential', async () => {
    const shop = await createShop(server);
    const saleId = await sellProduct(shop);
    const { statusMessage } = await waitForInvoice(
      shop,
      saleId,
      (invoice) => invoice.statusMessage,
    );
    assert.match(statusMessage, /no está conectado/);
    await connectShop(shop);
    assert.equal((await waitForInvoice(shop, saleId)).number, 1);
  });

  test('reports a credential that the gateway refuses', async () => {
    const { problem } = await connectShop(await createShop(server), 'credential-with-a-typo');
    assert.match(problem, /no aceptó la credencial/);
  });

  test('refuses to connect an RI business that has not answered both questions', async () => {
    const shop = await createShop(server);
    const refusal = await shop.admin.expectRefusal(connectionsApi.saveCredential, {
      role: 'tax',
      credential: CREDENTIAL,
    });
    assert.equal(refusal.code, 'regulation_unanswered');
  });

  test('stores the credential encrypted', async () => {
    const shop = await createShop(server);
    await connectShop(shop);
    const { rows } = await server.pool.query(
      'SELECT ciphertext FROM credentials WHERE business_id = $1',
      [shop.businessId],
    );
    assert.ok(!rows[0].ciphertext.includes(CREDENTIAL));
  });

  test("does not connect a business through another's credential for the same CUIT", async () => {
    const shop = await createShop(server);
    await connectShop(shop);
    assert.equal(
      await getTaxStatus(await createShop(server, { cuit: shop.cuit })),
      'needsCredential',
    );
  });

  test('disconnects a business that removes its credential', async () => {
    const shop = await createShop(server);
    await connectShop(shop);
    assert.equal(await getTaxStatus(shop), 'connected');
    await shop.admin.call(connectionsApi.removeCredential, { role: 'tax' });
    assert.equal(await getTaxStatus(shop), 'needsCredential');
  });
});
