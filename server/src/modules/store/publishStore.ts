import { UniqueConstraintError } from 'sequelize';
import type { StoreConfig } from '@persiana/contracts/storeConfig';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { CommandContext } from '../../http/context';
import { assertVersion } from '../../http/errors';
import { getCheckoutOptions } from '../../storefront/checkout/checkoutForm';
import { assertBranchIsActive } from '../business';
import { ensureStore, getPublishedUrl, recordStoreChange } from './storeRow';

/** Why a shopper could not finish a purchase, in the owner's words, or null when they can. */
async function findCheckoutBlocker(
  context: CommandContext,
  draft: StoreConfig,
): Promise<string | null> {
  const { paymentOptions, deliveryKinds } = await getCheckoutOptions(context, draft);
  // The store's pages would advertise what its checkout cannot offer.
  if (draft.acceptsOnlinePayment && !paymentOptions.includes('online')) {
    return 'Conectá el pago online en Ajustes › Conexiones, o desactivalo.';
  }
  if (draft.offersCarrier && !deliveryKinds.includes('shipping')) {
    return 'Conectá el envío por correo en Ajustes › Conexiones, o desactivalo.';
  }
  if (deliveryKinds.length === 0) return 'Activá al menos una forma de entrega.';
  if (paymentOptions.length === 0) return 'Activá al menos una forma de pago.';
  if (
    deliveryKinds.includes('shipping') &&
    paymentOptions.every((option) => option === 'onDelivery')
  ) {
    return 'Para hacer envíos, activá la transferencia o el pago online.';
  }
  return null;
}

export async function publishStore(context: CommandContext, { version }: { version: number }) {
  const store = await ensureStore(context);
  const { draft } = store;
  const { slug, branchId } = draft;
  assertVersion(store.version, version);
  for (const id of [branchId, ...draft.pickupBranchIds]) await assertBranchIsActive(context, id);
  const blocker = await findCheckoutBlocker(context, draft);
  if (blocker) throw new RuleViolation('checkout_blocked', blocker);

  await store
    .update(
      { published: draft, slug, branchId, isOpen: true },
      { transaction: context.transaction },
    )
    .catch((error: unknown) => {
      if (!(error instanceof UniqueConstraintError)) throw error;
      const message = `La dirección «${slug}» ya es de otra tienda. Elegí otra en Dirección.`;
      throw new RuleViolation('slug_taken', message, 'slug');
    });
  await recordStoreChange(context, store, 'Tienda publicada');
  return { url: getPublishedUrl(context, store, slug) };
}

export async function unpublishStore(context: CommandContext) {
  const store = await ensureStore(context);
  await store.update({ isOpen: false }, { transaction: context.transaction });
  await recordStoreChange(context, store, 'Tienda pausada');
  return {};
}
