import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeProfiles, type MergedDetails } from '@persiana/domain/customers/mergeProfiles';
import { assertProperty } from '../support/assertProperty';

const BLANK: MergedDetails = {
  cuit: null,
  dni: null,
  vatCondition: 'FinalConsumer',
  address: null,
  email: null,
  phone: null,
  tags: [],
  notes: null,
  hasOptedIn: false,
  unsubscribedAt: null,
};

const profiles = fc
  .record({
    email: fc.option(fc.constantFrom('a@example.test', 'b@example.test'), { freq: 2 }),
    phone: fc.option(fc.constantFrom('3415551234', '1144445555'), { freq: 2 }),
    hasOptedIn: fc.boolean(),
    unsubscribedAt: fc.option(fc.constant(new Date(0)), { freq: 2 }),
  })
  .map((fields) => ({ ...BLANK, ...fields }));

test('an opt-out on either profile wins', () => {
  const hasOptedOut = ({ unsubscribedAt, email, hasOptedIn }: MergedDetails) =>
    unsubscribedAt !== null || (email !== null && !hasOptedIn);
  assertProperty(
    fc.property(profiles, profiles, (survivor, duplicate) => {
      fc.pre(hasOptedOut(survivor) || hasOptedOut(duplicate));
      assert.equal(mergeProfiles(survivor, duplicate).hasOptedIn, false);
    }),
  );
});

test("the survivor's own values are never replaced", () => {
  assertProperty(
    fc.property(profiles, profiles, (survivor, duplicate) => {
      fc.pre(survivor.phone !== null);
      assert.equal(mergeProfiles(survivor, duplicate).phone, survivor.phone);
    }),
  );
});

test('consent comes with the email that fills a blank', () => {
  const duplicate = { ...BLANK, email: 'a@example.test', hasOptedIn: true };
  assert.deepEqual(mergeProfiles(BLANK, duplicate), duplicate);
});

test('the VAT condition comes with the CUIT', () => {
  const duplicate: MergedDetails = { ...BLANK, cuit: '30712345671', vatCondition: 'RI' };
  assert.deepEqual(mergeProfiles(BLANK, duplicate), duplicate);
});

test('notes and tags are joined', () => {
  const { notes, tags } = mergeProfiles(
    { ...BLANK, notes: 'Paga los viernes', tags: ['obra'] },
    { ...BLANK, notes: 'Tocar timbre', tags: ['obra', 'norte'] },
  );
  assert.deepEqual([notes, tags], ['Paga los viernes\nTocar timbre', ['obra', 'norte']]);
});

test('two CUITs are refused', () => {
  assert.throws(
    () => mergeProfiles({ ...BLANK, cuit: '30712345671' }, { ...BLANK, cuit: '20123456786' }),
    { code: 'different_cuit' },
  );
});
