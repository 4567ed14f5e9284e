import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getBusinessDate,
  getDateInterval,
  insertDateSeparators,
  parseDate,
} from '@persiana/domain/time';

test('a sale at 23:30 in Argentina belongs to that day, not to the UTC one', () => {
  assert.equal(getBusinessDate('2027-01-08T02:30:00Z'), '2027-01-07');
});

test('a business day runs from one Argentine midnight to the next', () => {
  assert.deepEqual(getDateInterval('2027-01-07'), {
    start: new Date('2027-01-07T03:00:00Z'),
    end: new Date('2027-01-08T03:00:00Z'),
  });
});

for (const [text, expected] of [
  ['7/1/27', '2027-01-07'],
  ['07-01-2027', '2027-01-07'],
  ['07012027', '2027-01-07'],
  ['30/02/2027', null],
  ['01/13/2027', null],
]) {
  test(`parseDate("${text}") is ${expected}`, () => assert.equal(parseDate(text), expected));
}

for (const [text, expected] of [
  ['07', '07'],
  ['070', '07/0'],
  ['07/012', '07/01/2'],
  ['07012027', '07/01/2027'],
  ['7/1/27', '7/1/27'],
  ['107/01/2027', '107/01/2027'],
  ['07/021/2027', '07/021/2027'],
]) {
  test(`insertDateSeparators("${text}") is "${expected}"`, () => {
    assert.equal(insertDateSeparators(text), expected);
  });
}
