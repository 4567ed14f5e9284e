import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { auditApi } from '@persiana/contracts/audit';
import { authApi } from '@persiana/contracts/auth';
import { dataExportApi } from '@persiana/contracts/dataExport';
import { teamApi } from '@persiana/contracts/team';
import { getPresetPeriod } from '@persiana/domain/periods';
import { openEventStream } from '../../support/eventStream';
import { createProduct } from '../../support/products';
import { addBranch, addMember, createShop } from '../../support/shop';
import { buildInvitation, buildMemberUpdate, updateMember } from '../../support/team';
import { setUpTestServer } from '../../support/testServer';
import { signIn } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

describe('invitations', () => {
  async function sendInvitation(overrides?) {
    const shop = await createShop(server);
    const invitation = buildInvitation(shop, overrides);
    const { id } = await shop.admin.call(teamApi.inviteMember, invitation);
    return { shop, email: invitation.email, invitationId: id };
  }

  test('an invitation is emailed', async () => {
    const { email } = await sendInvitation();
    const message = await waitUntil(() => server.standIns.mailbox.listMessages(email)[0]);
    assert.match(message.text, /como cajero en Almacén de prueba/);
  });

  test('accepting gives the invited role and branches', async () => {
    const { shop, email, invitationId } = await sendInvitation({ commissionRate: 250 });
    const invitee = await signIn(server, email);
    await invitee.call(teamApi.acceptInvitation, { invitationId });
    const { user } = await invitee.call(authApi.getSession);
    assert.deepEqual(
      [user.role, user.branchIds, user.commissionRate],
      ['cashier', [shop.branchId], 250],
    );
  });

  test('another address cannot accept it', async () => {
    const { invitationId } = await sendInvitation();
    const stranger = await signIn(server);
    assert.equal(
      (await stranger.expectRefusal(teamApi.acceptInvitation, { invitationId })).status,
      404,
    );
  });

  test('a member of another business cannot accept it', async () => {
    const { admin } = await createShop(server);
    const { invitationId } = await sendInvitation({ email: admin.email });
    assert.equal(
      (await admin.expectRefusal(teamApi.acceptInvitation, { invitationId })).status,
      409,
    );
  });
});

describe('members', () => {
  test('a role given at one branch holds only there', async () => {
    const shop = await createShop(server);
    const branchId = await addBranch(shop);
    const cashier = await addMember(shop, 'cashier');
    await updateMember(shop, cashier, {
      assignments: [{ branchId: shop.branchId }, { branchId, role: 'manager' }],
    });

    const getStatus = async (id) =>
      (
        await cashier.request(auditApi.listAuditEvents, {
          ...getPresetPeriod('today'),
          branchId: id,
        })
      ).status;
    assert.deepEqual([await getStatus(branchId), await getStatus(shop.branchId)], [200, 403]);
  });

  test('deactivating a user ends their token and their event stream', async () => {
    const shop = await createShop(server);
    const cashier = await addMember(shop, 'cashier');
    const stream = await openEventStream(server, cashier);
    await updateMember(shop, cashier, { isActive: false });
    await waitUntil(() => stream.isClosed);
    assert.equal((await cashier.expectRefusal(authApi.getSession)).status, 401);
  });

  test('a user who signed in while deactivated can be reactivated', async () => {
    const shop = await createShop(server);
    const cashier = await addMember(shop, 'cashier');
    await updateMember(shop, cashier, { isActive: false });
    await signIn(server, cashier.email);
    await updateMember(shop, cashier, { isActive: true });
    assert.equal((await signIn(server, cashier.email)).id, cashier.id);
  });

  test('the last administrator cannot be removed', async () => {
    const shop = await createShop(server);
    const input = await buildMemberUpdate(shop, shop.admin, { isActive: false });
    assert.equal(
      (await shop.admin.expectRefusal(teamApi.updateMember, input)).code,
      'last_administrator',
    );
  });

  test('two administrators cannot remove each other at once', async () => {
    const shop = await createShop(server);
    const partner = await addMember(shop, 'admin');
    const removePartner = await buildMemberUpdate(shop, partner, { isActive: false });
    const removeOwner = await buildMemberUpdate(shop, shop.admin, { isActive: false });
    const replies = await Promise.all([
      shop.admin.request(teamApi.updateMember, removePartner),
      partner.request(teamApi.updateMember, removeOwner),
    ]);
    assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  });

  test('an edit of an older version gives a 409', async () => {
    const shop = await createShop(server);
    const input = await buildMemberUpdate(shop, shop.admin, { name: 'Ana María' });
    await shop.admin.call(teamApi.updateMember, input);
    assert.equal((await shop.admin.expectRefusal(teamApi.updateMember, input)).status, 409);
  });
});

describe('audit log', () => {
  async function listUserChanges(user) {
    const filters = { ...getPresetPeriod('last7Days'), entity: 'user', action: 'update' };
    return (await user.call(auditApi.listAuditEvents, filters)).items.map((entry) => entry.changes);
  }

  test('a change of role is described in plain words', async () => {
    const shop = await createShop(server);
    await updateMember(shop, await addMember(shop, 'cashier'), { role: 'manager' });
    assert.deepEqual(await listUserChanges(shop.admin), [
      [{ field: 'Rol', before: 'Cajero', after: 'Encargado' }],
    ]);
  });

  test("a manager does not see changes to other people's commissions", async () => {
    const shop = await createShop(server);
    await updateMember(shop, await addMember(shop, 'salesperson'), { commissionRate: 900 });
    assert.deepEqual(await listUserChanges(await addMember(shop, 'manager')), []);
  });
});

describe('data export', () => {
  async function downloadArchive(shop) {
    const { path } = await shop.admin.call(dataExportApi.createExportLink);
    const bytes = new Uint8Array(await (await fetch(server.url + path)).arrayBuffer());
    const entries = Object.entries(unzipSync(bytes)).map(([name, data]) => [name, strFromU8(data)]);
    return { path, files: Object.fromEntries(entries) };
  }

  test("the archive has the business's records and nobody else's", async () => {
    const shop = await createShop(server);
    await createProduct(shop, { name: 'Producto propio' });
    await createProduct(await createShop(server), { name: 'Producto ajeno' });
    const { files } = await downloadArchive(shop);
    assert.match(files['products.csv'], /Producto propio/);
    assert.doesNotMatch(Object.values(files).join(), /Producto ajeno/);
  });

  test('a download link works once', async () => {
    const { path } = await downloadArchive(await createShop(server));
    assert.equal((await fetch(server.url + path)).status, 404);
  });
});
