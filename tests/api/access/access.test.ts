/** Generated from the contracts: an endpoint with no sample fails here. See `sample.ts`. */
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { cloneDeep, flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { z } from 'zod';
import { hasPermission, ROLES } from '@persiana/domain/access/permissions';
import { addBranch, addMember } from '../../support/shop';
import { createTwoBranchShop } from '../../support/stock';
import { setUpTestServer } from '../../support/testServer';
import { createCheckedClient } from '../../support/users';
import { listSampledAreas } from './sampledAreas';

const server = setUpTestServer();

async function createFixture() {
  const shop = await createTwoBranchShop(server);
  const branchIds = [shop.branchId, shop.secondBranchId];
  const users = { admin: shop.admin };
  for (const role of ['cashier', 'salesperson', 'manager']) {
    users[role] = await addMember(shop, role, { branchIds });
  }
  const otherBranchIds = [await addBranch(shop, 'Sucursal 3')];
  return {
    shop,
    users,
    otherBranchManager: await addMember(shop, 'manager', { branchIds: otherBranchIds }),
    otherShop: await createTwoBranchShop(server),
  };
}

function listRecordIds(input, { clientIds = [] }) {
  return Object.entries(flattenObject(input)).filter(
    ([path, value]) =>
      z.uuid().safeParse(value).success &&
      !['commandId', ...clientIds].includes(path.split('.').at(-1)),
  );
}

function assertNoIdLeaks(body, ids) {
  const reply = JSON.stringify(body);
  assert.deepEqual(
    ids.filter((id) => reply.includes(id)),
    [],
  );
}

function defineMemberTests(endpoint, sample, getFixture) {
  const buildAdminInput = (shop) => sample.buildInput({ shop, user: shop.admin });

  for (const role of ROLES) {
    const isAllowed = endpoint.access === 'member' || hasPermission(role, endpoint.access);
    test(`${isAllowed ? 'serves' : 'forbids'} a ${role}`, async () => {
      const { shop, users } = getFixture();
      const user = users[role];
      if (isAllowed) await user.call(endpoint, await sample.buildInput({ shop, user }));
      else assert.equal((await user.request(endpoint)).status, 403);
    });
  }

  test('keeps a branch from the manager of another', async () => {
    const { shop, otherBranchManager } = getFixture();
    const { status, body } = await otherBranchManager.request(
      endpoint,
      await buildAdminInput(shop),
    );
    if (sample.isBranchScoped) assert.ok([403, 404].includes(status), `status ${status}`);
    else assert.ok(status < 500, `status ${status}`);
    if (!sample.listsAllBranches) assertNoIdLeaks(body, [shop.branchId, shop.secondBranchId]);
  });

  test("keeps a business's records from another business", async () => {
    const { shop, otherShop } = getFixture();
    const foreignIds = listRecordIds(await buildAdminInput(shop), sample);
    const ownInput = await buildAdminInput(otherShop);
    const secretIds = [shop.businessId, shop.branchId, ...foreignIds.map(([, id]) => id)];

    for (const [path, id] of foreignIds) {
      const input = set(cloneDeep(ownInput), path, id);
      const { status, body } = await otherShop.admin.request(endpoint, input);
      // A list filtered by a foreign id may succeed, as long as it shows nothing.
      const isFilter = endpoint.method === 'GET' && !endpoint.path.includes(`:${path}`);
      if (isFilter && status === 200) assertNoIdLeaks(body, secretIds);
      else assert.ok(status >= 400 && status < 500, `a foreign ${path} gave ${status}`);
    }
    assertNoIdLeaks(await otherShop.admin.call(endpoint, ownInput), secretIds);
  });
}

for (const { area, entries } of listSampledAreas()) {
  describe(`access: ${area}`, () => {
    let fixture;
    before(async () => (fixture = await createFixture()));

    for (const { name, endpoint, sample } of entries) {
      describe(name, () => {
        if (endpoint.access === 'public') {
          test('serves a signed-out caller', async () => {
            const input = await sample.buildInput({ shop: fixture.shop });
            await createCheckedClient(server).call(endpoint, input);
          });
          return;
        }

        test('refuses a signed-out caller', async () => {
          assert.equal((await createCheckedClient(server).request(endpoint)).status, 401);
        });

        if (endpoint.access === 'signedIn') {
          test('serves a signed-in caller', async () => {
            const { shop } = fixture;
            const user = (await sample.createUser?.(shop)) ?? shop.admin;
            await user.call(endpoint, await sample.buildInput({ shop, user }));
          });
        } else {
          defineMemberTests(endpoint, sample, () => fixture);
        }
      });
    }
  });
}
