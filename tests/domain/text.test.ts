import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCsvFile, formatCsvRows } from '@persiana/domain/text/csv';
import { html } from '@persiana/domain/text/html';

test('html escapes text but not nested templates', () => {
  const { markup } = html`<p>${['<i>', html`<b>${'"'}</b>`]}</p>`;
  assert.equal(markup, '<p>&lt;i&gt;<b>&quot;</b></p>');
});

test('a CSV file uses a byte-order mark, semicolons and decimal commas', () => {
  const { content } = buildCsvFile('ventas', [
    ['Caño 1/2"', { money: -123_450 }, { quantity: 1_200_500 }],
  ]);
  assert.equal(content, '\ufeff"Caño 1/2""";-1234,50;1200,5\r\n');
});

test('text that looks like a formula stays text in a CSV file', () => {
  assert.equal(formatCsvRows([['=1+1', '@A1']]), "'=1+1;'@A1\r\n");
});
