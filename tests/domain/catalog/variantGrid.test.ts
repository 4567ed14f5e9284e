import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addOptionValue,
  buildGrid,
  parseOptionValues,
  removeOptionValue,
  renameOptionValue,
  toggleCombination,
  listCombinations,
} from '@persiana/domain/catalog/variantGrid';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { assertProperty } from '../../support/assertProperty';

const createVariant = (_template, attrs) => ({ attrs });
const listNames = (grid) => grid.variants.map(({ attrs }) => formatAttributes(attrs));

function buildGridFrom(valuesByOption) {
  let grid = buildGrid([{ id: 'saved', attrs: {} }]);
  for (const [name, values] of Object.entries(valuesByOption)) {
    for (const value of values) grid = addOptionValue(grid, name, value, createVariant);
  }
  return grid;
}

test('sizes and colours make every combination, in the order typed', () => {
  const grid = buildGridFrom({ Talle: ['S', 'M'], Color: ['Rojo', 'Azul'] });
  assert.deepEqual(listNames(grid), ['S / Rojo', 'S / Azul', 'M / Rojo', 'M / Azul']);
});

test('the variant of a simple product becomes the first combination', () => {
  assert.deepEqual(buildGridFrom({ Talle: ['S', 'M'] }).variants[0], {
    id: 'saved',
    attrs: { Talle: 'S' },
  });
});

test('a repeated value is ignored, whatever its case or accents', () => {
  assert.deepEqual(listNames(buildGridFrom({ Color: ['Marrón', 'marron'] })), ['Marrón']);
});

test('an unticked combination stays out when a value is added', () => {
  const full = buildGridFrom({ Talle: ['S', 'M'], Color: ['Rojo', 'Azul'] });
  const sparse = toggleCombination(full, { Talle: 'M', Color: 'Azul' }, createVariant);
  assert.deepEqual(listNames(addOptionValue(sparse, 'Talle', 'L', createVariant)), [
    'S / Rojo',
    'S / Azul',
    'M / Rojo',
    'L / Rojo',
    'L / Azul',
  ]);
});

test("removing an option's last value gives back a simple product", () => {
  assert.deepEqual(removeOptionValue(buildGridFrom({ Talle: ['S'] }), 'Talle', 'S'), {
    options: [],
    variants: [{ id: 'saved', attrs: {} }],
  });
});

test('renaming a value keeps its variant', () => {
  const grid = renameOptionValue(buildGridFrom({ Color: ['Asul'] }), 'Color', 'Asul', 'Azul');
  assert.deepEqual(grid.variants, [{ id: 'saved', attrs: { Color: 'Azul' } }]);
});

test('any sequence of edits leaves distinct variants that have every option', () => {
  const name = fc.constantFrom('Talle', 'Color');
  const value = fc.constantFrom('A', 'B', 'C');
  const edit = fc.oneof(
    fc.tuple(name, value).map((pair) => (grid) => addOptionValue(grid, ...pair, createVariant)),
    fc.tuple(name, value).map((pair) => (grid) => removeOptionValue(grid, ...pair)),
    fc.nat().map((index) => (grid) => {
      const combinations = listCombinations(grid.options);
      return toggleCombination(grid, combinations[index % combinations.length], createVariant);
    }),
  );
  assertProperty(
    fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
      const grid = edits.reduce((current, applyEdit) => applyEdit(current), buildGridFrom({}));
      const optionNames = grid.options.map((option) => option.name);
      assert.ok(grid.variants.length > 0);
      assert.equal(new Set(listNames(grid)).size, grid.variants.length);
      for (const { attrs } of grid.variants) assert.deepEqual(Object.keys(attrs), optionNames);
    }),
  );
});

for (const [text, expected] of [
  ['S, M ,L,', ['S', 'M', 'L']],
  ['38,40,42', ['38', '40', '42']],
  ['1,5 l, 2,25 l', ['1,5 l', '2,25 l']],
]) {
  test(`"${text}" is read as ${expected.length} values`, () => {
    assert.deepEqual(parseOptionValues(text), expected);
  });
}
