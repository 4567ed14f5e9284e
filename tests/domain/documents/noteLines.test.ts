import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildAmountLine,
  buildCreditLines,
  capCreditLines,
  computeCreditableAmount,
} from '@persiana/domain/documents/noteLines';
import { sumGross, VAT_RATES } from '@persiana/domain/tax/vat';
import { assertProperty } from '../../support/assertProperty';

const linesArbitrary = fc.array(
  fc
    .record({
      total: fc.integer({ min: 1, max: 10_000_000 }),
      vatRate: fc.constantFrom(...VAT_RATES),
    })
    .map((line) => buildAmountLine('Artículo', line)),
  { minLength: 1, maxLength: 8 },
);

function creditShare(invoice, percentage) {
  const amount = Math.ceil((computeCreditableAmount(invoice) * percentage) / 100);
  const creditLines = buildCreditLines(invoice, amount, 'Bonificación');
  assert.equal(
    sumBy(creditLines, (line) => line.total),
    amount,
  );
  return { ...invoice, creditedLines: [...invoice.creditedLines, ...creditLines] };
}

function assertCreditedExactly(lines, creditedLines) {
  for (const vatRate of VAT_RATES)
    assert.equal(sumGross(creditedLines, vatRate), sumGross(lines, vatRate));
}

test('partial credits followed by the rest add up to the invoice at every VAT rate', () => {
  assertProperty(
    fc.property(linesArbitrary, fc.array(fc.integer({ min: 1, max: 99 })), (lines, percentages) => {
      const invoice = [...percentages, 100].reduce(creditShare, { lines, creditedLines: [] });
      assertCreditedExactly(lines, invoice.creditedLines);
    }),
  );
});

test('returning everything after a partial credit credits exactly the rest', () => {
  assertProperty(
    fc.property(linesArbitrary, fc.integer({ min: 1, max: 100 }), (lines, percentage) => {
      const invoice = creditShare({ lines, creditedLines: [] }, percentage);
      assertCreditedExactly(lines, [...invoice.creditedLines, ...capCreditLines(invoice, lines)]);
    }),
  );
});

test('a credit above what is left names the amount that is', () => {
  const lines = [buildAmountLine('Artículo', { total: 1000, vatRate: '21' })];
  assert.throws(
    () => buildCreditLines({ lines, creditedLines: [] }, 1001, 'Bonificación'),
    /10,00/,
  );
});
