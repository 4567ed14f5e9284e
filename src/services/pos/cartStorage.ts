/** Keeps the current cart and the parked ones across restarts. */
import { sortBy } from 'es-toolkit';
import { deviceStorage } from '@/persistence/deviceStorage';
import {
  EMPTY_CART,
  updateCart,
  useCartStore,
  type CounterCart,
  type ParkedCart,
} from '@/stores/useCartStore';
import { generateId } from '../generateId';

// One record per parked cart, so that two tabs never overwrite each other's.
const getParkedKey = (storageKey: string | null, id = '') => `${storageKey}.parked.${id}`;

async function readCarts(storageKey: string) {
  const current = await deviceStorage.getItem(storageKey);
  const parked = await deviceStorage.getItems(
    await deviceStorage.listKeys(getParkedKey(storageKey)),
  );
  const parkedCarts = parked.flatMap((text) => (text ? [JSON.parse(text) as ParkedCart] : []));
  return {
    cart: { ...EMPTY_CART, ...(JSON.parse(current ?? '{}') as Partial<CounterCart>) },
    parkedCarts: sortBy(parkedCarts, ['parkedAt']),
  };
}

/** Restores the user's carts and stores every later change. Returns the function that stops it. */
export function startCartStorage(userId: string, branchId: string): () => void {
  const storageKey = `cart.${userId}.${branchId}`;
  let isStopped = false;
  // An unreadable cart must not keep the counter from opening.
  void readCarts(storageKey)
    .catch(() => ({}))
    .then((carts) => {
      if (!isStopped) useCartStore.setState({ ...carts, storageKey, receipt: null });
    });

  const unsubscribe = useCartStore.subscribe(({ cart, isConfirming }, previous) => {
    if (previous.storageKey === null) return;
    // A cart being confirmed is in the sale queue; restoring it too would sell it twice.
    const text = JSON.stringify(isConfirming ? EMPTY_CART : cart);
    deviceStorage.setItem(storageKey, text).catch(console.warn);
  });

  return () => {
    isStopped = true;
    unsubscribe();
    useCartStore.setState(useCartStore.getInitialState());
  };
}

/** Opens a new cart, parking the current one if it has anything in it. */
export async function switchCart(nextCart: Partial<CounterCart> = {}): Promise<void> {
  const { cart, storageKey } = useCartStore.getState();
  updateCart({ ...EMPTY_CART, ...nextCart });
  if (cart.lines.length === 0 && !cart.exchange) return;

  const parked = { id: generateId(), parkedAt: new Date().toISOString(), cart };
  useCartStore.setState(({ parkedCarts }) => ({ parkedCarts: [...parkedCarts, parked] }));
  await deviceStorage.setItem(getParkedKey(storageKey, parked.id), JSON.stringify(parked));
}

export async function resumeCart({ id, cart }: ParkedCart): Promise<void> {
  const { parkedCarts, storageKey } = useCartStore.getState();
  useCartStore.setState({ parkedCarts: parkedCarts.filter((parked) => parked.id !== id) });
  await switchCart(cart);
  await deviceStorage.removeItem(getParkedKey(storageKey, id));
}
