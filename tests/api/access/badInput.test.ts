/** Generated from the contracts and their samples: no input may cause a 500. */
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { cloneDeep, flattenObject, partition, uniq, uniqBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { encodeCursor } from '@persiana/server/db/paging';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';
import { listSampledAreas } from './sampledAreas';

const server = setUpTestServer();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MAX_FIELDS_PER_ENDPOINT = 40;

const INVALID_VALUES = {
  null: null,
  boolean: true,
  'empty array': [],
  'empty text': '',
  zero: 0,
  'negative number': -1,
  fraction: 0.5,
  'number above 32 bits': 2 ** 31,
  'largest quantity': 1e10,
  'largest amount': 1e13,
  'largest integer': Number.MAX_SAFE_INTEGER,
  'huge number': 1e300,
  'NUL character': 'a\0b',
  'lone surrogate': '\ud800',
  punctuation: `'"\\%_:*&|!<b>$1`,
  'long text': 'ñ'.repeat(2500),
  'deep nesting': JSON.parse('['.repeat(50) + ']'.repeat(50)),
  'earliest date': '1900-01-01',
  'impossible date': '2027-02-30',
  'unknown id': UNKNOWN_ID,
  'forged cursor': encodeCursor(['0000-01-01T00:00:00Z', UNKNOWN_ID]),
};

/** A URL cannot carry a lone surrogate, and an empty path parameter names another endpoint. */
function isSendable(endpoint, path, kind, value) {
  const isPathParameter = endpoint.path.includes(`:${path}`);
  if (isPathParameter && String(value) === '') return false;
  return kind !== 'lone surrogate' || !(isPathParameter || endpoint.method === 'GET');
}

function listMutations(endpoint, validInput) {
  const paths = uniq([
    ...Object.keys(endpoint.input.shape),
    ...Object.keys(flattenObject(validInput)),
  ]);
  return paths.slice(0, MAX_FIELDS_PER_ENDPOINT).flatMap((path) =>
    Object.entries(INVALID_VALUES)
      .filter(([kind, value]) => isSendable(endpoint, path, kind, value))
      .map(([kind, value]) => ({ kind, path, input: set(cloneDeep(validInput), path, value) })),
  );
}

for (const { area, entries } of listSampledAreas()) {
  describe(`bad input: ${area}`, () => {
    let shop;
    before(async () => (shop = await createTwoBranchShop(server)));

    for (const { name, endpoint, sample } of entries) {
      if (Object.keys(endpoint.input.shape).length === 0) continue;

      test(`${name} answers bad input with a 4xx, never a 500`, async () => {
        const user = (await sample.createUser?.(shop)) ?? shop.admin;
        const [wellFormed, malformed] = partition(
          listMutations(endpoint, await sample.buildInput({ shop, user })),
          ({ input }) => endpoint.input.safeParse({ commandId: UNKNOWN_ID, ...input }).success,
        );
        // Validation refuses every malformed input alike, so one of each kind is enough.
        const refused = uniqBy(malformed.reverse(), ({ kind }) => kind);

        const failures = [];
        for (const mutation of [...refused, ...wellFormed]) {
          const { status } = await user.request(endpoint, mutation.input);
          // A query string turns every value into text, which may then be valid.
          const mustFail = endpoint.method !== 'GET' && refused.includes(mutation);
          if (status >= 500 || (mustFail && status < 400)) {
            failures.push(`${mutation.path} = ${mutation.kind}: ${status}`);
          }
        }
        assert.deepEqual(failures, []);
      });
    }
  });
}
