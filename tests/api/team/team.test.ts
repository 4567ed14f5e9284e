import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { auditApi } from '@persiana/contracts/audit';
import { authApi } from '@persiana/contracts/auth';
import { dataExportApi } from '@persiana/contracts/dataExport';
import { teamApi } from '@persiana/contracts/team';
import { getPresetPeriod } from '@persiana/domain/periods';
import { createQuote, sellProduct } from '../../support/documents';
import { openEventStream } from '../../support/eventStream';
import { createProduct } from '../../support/products';
import { ensureRegister } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { publishStore } from '../../support/store';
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

  test('declining removes it from the pending ones', async () => {
    const { shop, email, invitationId } = await sendInvitation();
    await (await signIn(server, email)).call(teamApi.declineInvitation, { invitationId });
    assert.deepEqual((await shop.admin.call(teamApi.getTeam)).invitations, []);
  });

  describe('to the creator of another business', () => {
    async function inviteCreator() {
      const ownShop = await createShop(server);
      const { shop, invitationId } = await sendInvitation({ email: ownShop.admin.email });
      return { ownShop, invitee: ownShop.admin, employer: shop, key: { invitationId } };
    }

    function waitForTeamEvent(stream) {
      return waitUntil(() => stream.events.some(({ topic }) => topic === 'team'));
    }

    /** Opens the user's stream after the events of the test's setup have been delivered. */
    async function openIdleStream(shop) {
      const stream = await openEventStream(server, shop.admin);
      server.runtime.events.publish(shop.businessId, [{ topic: 'finance', branchId: null }]);
      await waitUntil(() => stream.events.some(({ topic }) => topic === 'finance'));
      stream.events.length = 0;
      return stream;
    }

    test('an invitation is announced on their event stream', async () => {
      const ownShop = await createShop(server);
      const stream = await openIdleStream(ownShop);
      await sendInvitation({ email: ownShop.admin.email });
      await waitForTeamEvent(stream);
    });

    test('its withdrawal is announced on their event stream', async () => {
      const { ownShop, employer, key } = await inviteCreator();
      const stream = await openIdleStream(ownShop);
      await employer.admin.call(teamApi.cancelInvitation, key);
      await waitForTeamEvent(stream);
    });

    test('accepting is announced to those whom the abandoned business had invited', async () => {
      const { ownShop, invitee, key } = await inviteCreator();
      const otherShop = await createShop(server);
      const { email } = otherShop.admin;
      await invitee.call(teamApi.inviteMember, buildInvitation(ownShop, { email }));
      const stream = await openIdleStream(otherShop);
      await invitee.call(teamApi.acceptInvitation, key);
      await waitForTeamEvent(stream);
    });

    test("accepting moves their session to the employer's business", async () => {
      const { invitee, employer, key } = await inviteCreator();
      await invitee.call(teamApi.acceptInvitation, key);
      const { business, user } = await invitee.call(authApi.getSession);
      assert.deepEqual([business.id, user.role], [employer.businessId, 'cashier']);
    });

    test('accepting signs out their other devices', async () => {
      const { invitee, key } = await inviteCreator();
      const otherDevice = await signIn(server, invitee.email);
      await invitee.call(teamApi.acceptInvitation, key);
      assert.equal((await otherDevice.expectRefusal(authApi.getSession)).status, 401);
    });

    test('accepting closes the event stream of the abandoned business', async () => {
      const { invitee, key } = await inviteCreator();
      const stream = await openEventStream(server, invitee);
      await invitee.call(teamApi.acceptInvitation, key);
      await waitUntil(() => stream.isClosed);
    });

    test('accepting withdraws the invitations of the abandoned business', async () => {
      const { ownShop, invitee, key } = await inviteCreator();
      const colleague = await signIn(server);
      await invitee.call(
        teamApi.inviteMember,
        buildInvitation(ownShop, { email: colleague.email }),
      );
      await invitee.call(teamApi.acceptInvitation, key);
      assert.deepEqual((await colleague.call(teamApi.listOwnInvitations)).items, []);
    });

    for (const [cause, addActivity, expectedMessage] of [
      ['another member', (shop) => addMember(shop, 'cashier'), /desactive tu usuario/],
      ['a sale', (shop) => sellProduct(shop), /tiene ventas.*con otro correo/],
      [
        'a quote',
        async (shop) => createQuote(shop, [await createProduct(shop)]),
        /tiene comprobantes/,
      ],
      ['a published store', (shop) => publishStore(shop), /tiene una tienda publicada/],
      ['an open register', (shop) => ensureRegister(shop.admin, shop.branchId), /Cerrala/],
    ]) {
      test(`accepting is refused when that business has ${cause}`, async () => {
        const { ownShop, invitee, key } = await inviteCreator();
        await addActivity(ownShop);
        const refusal = await invitee.expectRefusal(teamApi.acceptInvitation, key);
        assert.match(refusal.message, expectedMessage);
      });
    }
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
