import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { findCuitError, normalizeCuit } from '@persiana/domain/tax/cuit';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { attachNetAmounts, computeVatBreakdown, VAT_RATES } from '@persiana/domain/tax/vat';
import { assertProperty } from '../support/assertProperty';

const taxableLines = fc.array(
  fc.record({ total: fc.nat(), vatRate: fc.constantFrom(...VAT_RATES) }),
);

test('a CUIT is accepted with hyphens and spaces', () => {
  assert.equal(findCuitError(normalizeCuit(' 30-71234567-1 ')), null);
});

for (const [cuit, cause] of [
  ['3071234567', /11 dígitos/],
  ['99712345671', /empieza con 99/],
  ['30712345672', /verificador/],
]) {
  test(`CUIT ${cuit} is refused with its cause`, () => assert.match(findCuitError(cuit), cause));
}

for (const [vatCondition, issuesAToMonotributo, buyer, expected] of [
  ['RI', null, 'RI', 'A'],
  ['RI', null, 'FinalConsumer', 'B'],
  ['RI', null, 'Monotributo', 'B'],
  ['RI', true, 'Monotributo', 'A'],
  ['Monotributo', null, 'RI', 'C'],
  ['Exento', null, 'RI', 'C'],
]) {
  test(`${vatCondition} issues ${expected} to ${buyer} (RG 5003: ${issuesAToMonotributo})`, () => {
    assert.equal(selectInvoiceLetter({ vatCondition, issuesAToMonotributo }, buyer), expected);
  });
}

test("VAT is derived from each rate's gross total", () => {
  const lines = ['21', '21', '21', '10.5'].map((vatRate) => ({ total: 10_000, vatRate }));
  assert.deepEqual(computeVatBreakdown(lines).rows, [
    { vatRate: '21', net: 24_793, vat: 5207 },
    { vatRate: '10.5', net: 9050, vat: 950 },
  ]);
});

test('net, VAT and exempt add up to the total', () => {
  assertProperty(
    fc.property(taxableLines, (lines) => {
      const { net, vat, exempt } = computeVatBreakdown(lines);
      const total = sumBy(lines, (line) => line.total);
      assert.equal(net + vat + exempt, total);
    }),
  );
});

test("the lines' net amounts add up to the invoice's", () => {
  assertProperty(
    fc.property(taxableLines, (lines) => {
      const { net, exempt } = computeVatBreakdown(lines);
      const lineNet = sumBy(attachNetAmounts(lines), (line) => line.net);
      assert.equal(lineNet, net + exempt);
    }),
  );
});
