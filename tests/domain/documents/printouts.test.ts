import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { buildAmountLine } from '@persiana/domain/documents/noteLines';
import { describePrintout } from '@persiana/domain/printouts/describePrintout';
import { renderA4Page } from '@persiana/domain/printouts/renderA4Page';
import { renderTicket } from '@persiana/domain/printouts/renderTicket';

const SELLER = {
  name: 'El Ceibo',
  legalName: 'El Ceibo S.R.L.',
  address: 'San Martín 845',
  cuit: '30000000007',
  vatCondition: 'RI',
  grossIncomeNumber: '921-123456-7',
  activityStartDate: '2015-03-01',
  showsVatTransparency: false,
};

const AUTHORIZED_INVOICE = {
  kind: 'invoice',
  letter: 'B',
  status: 'authorized',
  posNumber: 10,
  number: 94,
  issueDate: '2020-10-13',
  cae: '70417054367476',
  caeDueDate: '2020-10-23',
};

function buildContent({ document = {}, seller = {}, buyer = {}, lineName = 'Yerba' } = {}) {
  return {
    seller: { ...SELLER, ...seller },
    buyer: { ...FINAL_CONSUMER, ...buyer },
    document: { ...AUTHORIZED_INVOICE, ...document },
    createdAt: '2020-10-13T15:00:00Z',
    lines: [buildAmountLine(lineName, { total: 1_210_000, vatRate: '21' })],
    total: 1_210_000,
  };
}

test("the QR holds the authority's example, in pesos", () => {
  const content = buildContent({ document: { letter: 'A' }, buyer: { cuit: '20000000001' } });
  const payload =
    '{"ver":1,"fecha":"2020-10-13","cuit":30000000007,"ptoVta":10,"tipoCmp":1,"nroCmp":94,"importe":12100,"moneda":"PES","ctz":1,"tipoDocRec":80,"nroDocRec":20000000001,"tipoCodAut":"E","codAut":70417054367476}';
  assert.equal(
    describePrintout(content).authorization.qrUrl,
    `https://www.arca.gob.ar/fe/qr/?p=${Buffer.from(payload).toString('base64')}`,
  );
});

const RENDERERS = {
  'an A4 page': renderA4Page,
  'a ticket': (content) => renderTicket(content, 58),
};

for (const [format, render] of Object.entries(RENDERERS)) {
  const renderHtml = (overrides?) => render(buildContent(overrides)).html;

  test(`${format} has the fiscal data of seller, document and buyer`, () => {
    const html = renderHtml();
    const sellerTexts = [
      'El Ceibo S.R.L.',
      'San Martín 845',
      '30-00000000-7',
      '921-123456-7',
      'Responsable inscripto',
      '01/03/2015',
    ];
    const documentTexts = [
      'Cód. 006',
      '00010-00000094',
      '13/10/2020',
      '70417054367476',
      '23/10/2020',
      'Código QR',
    ];
    for (const text of [...sellerTexts, ...documentTexts, 'A CONSUMIDOR FINAL'])
      assert.ok(html.includes(text), text);
  });

  test(`${format} shows VAT separately only on an A`, () => {
    const showsVat = (letter) => /\s2\.100,00/.test(renderHtml({ document: { letter } }));
    assert.deepEqual(['A', 'B', 'C'].map(showsVat), [true, false, false]);
  });

  test(`${format} of a B has the transparency block once that is switched on`, () => {
    assert.match(
      renderHtml({ seller: { showsVatTransparency: true } }),
      /Ley 27\.743.*IVA Contenido: \$\s2\.100,00/s,
    );
  });

  test(`${format} of an A to a Monotributo buyer has the legend of Ley 27.618`, () => {
    const buyer = { cuit: '20000000001', vatCondition: 'Monotributo' };
    assert.match(renderHtml({ document: { letter: 'A' }, buyer }), /Ley Nº 27\.618/);
  });

  test(`${format} of a pending invoice says so and has no QR`, () => {
    const html = renderHtml({ document: { status: 'pending', number: null, cae: null } });
    assert.match(html, /pendiente de autorización\. No válido como factura/);
    assert.doesNotMatch(html, /<svg/);
  });

  test(`${format} escapes the names of products`, () => {
    assert.match(renderHtml({ lineName: 'Caño <b>3/4' }), /Caño &lt;b&gt;3\/4/);
  });
}
