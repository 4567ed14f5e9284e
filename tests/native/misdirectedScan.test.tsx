import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { CartQuantityControl } from '@/components/domain/pos/cart/CartQuantityControl';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import '@/i18n';
import { getCartQuantity, updateCart, useCartStore } from '@/stores/useCartStore';

jest.mock('@/components/ui/IconAction', () => ({ IconAction: () => null }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const VARIANT_ID = 'variant';
const BARCODE = '7790336060924';
const SCANNER_INTERVAL_MS = 20;
const TYPING_INTERVAL_MS = 200;
const onScan = jest.fn();

function CartQuantityField() {
  const quantity = useCartStore(({ cart }) => getCartQuantity(cart, VARIANT_ID));
  useMisdirectedScan({ isProductCode: (code) => code === BARCODE, onScan: (code) => onScan(code) });
  return <CartQuantityControl lineId={VARIANT_ID} name="Yerba" quantity={quantity} unit="kg" />;
}

function getInput() {
  return screen.UNSAFE_getByType(TextInput);
}

function getQuantity() {
  return getCartQuantity(useCartStore.getState().cart, VARIANT_ID);
}

/** Appends `keys` to `initialText`, one change event per key. */
function typeKeys(keys: string, intervalMs: number, initialText = '') {
  let text = initialText;
  for (const key of keys) {
    text += key;
    jest.advanceTimersByTime(intervalMs);
    fireEvent.changeText(getInput(), text);
  }
}

beforeEach(() => {
  onScan.mockClear();
  updateCart({ lines: [{ variantId: VARIANT_ID, quantity: 1000 }] });
  render(<CartQuantityField />);
  fireEvent(getInput(), 'focus');
});

test('a scan into a quantity field reports its barcode', () => {
  typeKeys(BARCODE, SCANNER_INTERVAL_MS);
  fireEvent(getInput(), 'submitEditing');
  expect(onScan.mock.calls).toEqual([[BARCODE]]);
});

test('a barcode that a slow device delivers at typing pace is still reported', () => {
  typeKeys(BARCODE, TYPING_INTERVAL_MS);
  fireEvent(getInput(), 'submitEditing');
  expect(onScan.mock.calls).toEqual([[BARCODE]]);
});

test('a five-digit code is reported when it arrives at scanner pace', () => {
  typeKeys('12000', SCANNER_INTERVAL_MS);
  fireEvent(getInput(), 'submitEditing');
  expect(onScan.mock.calls).toEqual([['12000']]);
});

test('a scan keeps the quantity that was typed before it', () => {
  typeKeys('3', TYPING_INTERVAL_MS);
  jest.advanceTimersByTime(1000);
  typeKeys(BARCODE, SCANNER_INTERVAL_MS, '3');
  fireEvent(getInput(), 'submitEditing');
  expect(getQuantity()).toBe(3000);
});

test("a scan keeps a decimal that was typed with the keypad's dot", () => {
  typeKeys('1.5', TYPING_INTERVAL_MS);
  typeKeys(BARCODE, SCANNER_INTERVAL_MS, '1,5');
  fireEvent(getInput(), 'submitEditing');
  expect([onScan.mock.calls, getQuantity()]).toEqual([[[BARCODE]], 1500]);
});

test('a long quantity typed by hand is not a scan', () => {
  typeKeys('12000', TYPING_INTERVAL_MS);
  fireEvent(getInput(), 'submitEditing');
  expect(getQuantity()).toBe(12_000_000);
});
