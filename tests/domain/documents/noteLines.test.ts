import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  balanceCreditLines,
  buildAmountLine,
  buildCreditLines,
  capCreditLines,
  computeCreditableAmount,
} from '@persiana/domain/documents/noteLines';
import {
  attachNetAmounts,
  computeVatBreakdown,
  sumGross,
  sumNet,
  VAT_RATES,
} from '@persiana/domain/tax/vat';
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
  return {
    ...invoice,
    creditNotes: [...invoice.creditNotes, { lines: balanceCreditLines(invoice, creditLines) }],
  };
}

function assertCreditedExactly(lines, creditNotes) {
  const creditedLines = creditNotes.flatMap((note) => note.lines);
  for (const vatRate of VAT_RATES)
    assert.equal(sumGross(creditedLines, vatRate), sumGross(lines, vatRate));
}

test('partial credits followed by the rest add up to the invoice at every VAT rate', () => {
  assertProperty(
    fc.property(linesArbitrary, fc.array(fc.integer({ min: 1, max: 99 })), (lines, percentages) => {
      const invoice = [...percentages, 100].reduce(creditShare, { lines, creditNotes: [] });
      assertCreditedExactly(lines, invoice.creditNotes);
    }),
  );
});

test('returning everything after a partial credit credits exactly the rest', () => {
  assertProperty(
    fc.property(linesArbitrary, fc.integer({ min: 1, max: 100 }), (lines, percentage) => {
      const invoice = creditShare({ lines, creditNotes: [] }, percentage);
      assertCreditedExactly(lines, [
        ...invoice.creditNotes,
        { lines: capCreditLines(invoice, lines) },
      ]);
    }),
  );
});

const percentagesArbitrary = fc.array(fc.integer({ min: 1, max: 99 }));

function creditInParts(lines, percentages) {
  return [...percentages, 100].reduce(creditShare, { lines, creditNotes: [] }).creditNotes;
}

/** Error 10051, written apart from the app's own rule. */
function isVatWithinCentavo({ vatRate, net, vat }) {
  return Math.abs(net * Number(vatRate) * 10 - vat * 1000) <= 1000;
}

test("the authority accepts each credit note's net and VAT", () => {
  assertProperty(
    fc.property(linesArbitrary, percentagesArbitrary, (lines, percentages) => {
      for (const note of creditInParts(lines, percentages)) {
        const { rows } = computeVatBreakdown(note.lines);
        assert.ok(rows.every((row) => row.net > 0 && row.vat >= 0 && isVatWithinCentavo(row)));
      }
    }),
  );
});

test("two credit notes always add up to the invoice's net at every rate", () => {
  assertProperty(
    fc.property(linesArbitrary, fc.integer({ min: 1, max: 99 }), (lines, percentage) => {
      const notes = creditInParts(lines, [percentage]);
      for (const vatRate of VAT_RATES) {
        assert.equal(
          sumBy(notes, (note) => sumNet(note.lines, vatRate)),
          sumNet(lines, vatRate),
        );
      }
    }),
  );
});

test('more credit notes leave a difference only if the last could not take it', () => {
  assertProperty(
    fc.property(linesArbitrary, percentagesArbitrary, (lines, percentages) => {
      const notes = creditInParts(lines, percentages);
      for (const { vatRate, net, vat } of computeVatBreakdown(notes.at(-1).lines).rows) {
        const difference =
          sumNet(lines, vatRate) - sumBy(notes, (note) => sumNet(note.lines, vatRate));
        const closingRow = { vatRate, net: net + difference, vat: vat - difference };
        const canClose =
          closingRow.net > 0 && closingRow.vat >= 0 && isVatWithinCentavo(closingRow);
        assert.ok(difference === 0 || !canClose);
      }
    }),
  );
});

test("a credit note's printed lines add up to its net", () => {
  assertProperty(
    fc.property(linesArbitrary, percentagesArbitrary, (lines, percentages) => {
      for (const note of creditInParts(lines, percentages)) {
        const { net, exempt } = computeVatBreakdown(note.lines);
        assert.equal(
          sumBy(attachNetAmounts(note.lines), (line) => line.net),
          net + exempt,
        );
      }
    }),
  );
});

test('a credit above what is left names the amount that is', () => {
  const lines = [buildAmountLine('Artículo', { total: 1000, vatRate: '21' })];
  assert.throws(() => buildCreditLines({ lines, creditNotes: [] }, 1001, 'Bonificación'), /10,00/);
});
