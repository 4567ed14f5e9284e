import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useCountScans } from '@/hooks/stockCounts/useCountScans';
import '@/i18n';
import { queueCountEntry } from '@/services/stockCounts/deviceCountQueue';
import { useScanTargetStore } from '@/stores/useScanTargetStore';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/useWorkspace', () => ({ useWorkspace: () => ({ user: { id: 'user' } }) }));
jest.mock('@/services/stockCounts/deviceCountQueue', () => ({ queueCountEntry: jest.fn() }));
jest.useFakeTimers();

const UNIT_BARCODE = '7790336060924';
const WEIGHED_BARCODE = '7790001000026';
const UNKNOWN_BARCODE = '7791234567898';
const RESULTS_BY_CODE = {
  [UNIT_BARCODE]: {
    variants: [{ variantId: 'yerba', productName: 'Yerba', attrs: {}, unit: 'unit' }],
  },
  [WEIGHED_BARCODE]: {
    variants: [{ variantId: 'cheese', productName: 'Queso', attrs: {}, unit: 'kg' }],
  },
};

function renderCountScans() {
  return renderHook(() => useCountScans('count', (code) => RESULTS_BY_CODE[code] ?? null));
}

function scanIntoField(code: string) {
  act(() => useScanTargetStore.getState().target.onScan(code, 'number'));
}

beforeEach(() => {
  jest.mocked(queueCountEntry).mockClear();
});

test("a scan into a sheet's field counts one unit of the scanned product", () => {
  renderCountScans();
  scanIntoField(UNIT_BARCODE);
  expect(jest.mocked(queueCountEntry).mock.calls).toEqual([
    [
      'user',
      { variantId: 'yerba', name: 'Yerba', unit: 'unit' },
      { countId: 'count', mode: 'add', quantity: 1000 },
    ],
  ]);
});

test('a product that needs a weight is listed as skipped behind a sheet', () => {
  const { result } = renderCountScans();
  scanIntoField(WEIGHED_BARCODE);
  expect(result.current.skippedNames).toEqual(['Queso']);
  expect(queueCountEntry).not.toHaveBeenCalled();
});

test('an unknown code scanned behind a sheet is listed', () => {
  const { result } = renderCountScans();
  scanIntoField(UNKNOWN_BARCODE);
  expect(result.current.unknownCodes).toEqual([UNKNOWN_BARCODE]);
});

test('a screen that closes leaves the scan target of the next screen in place', () => {
  const previousScreen = renderCountScans();
  renderCountScans();
  previousScreen.unmount();
  scanIntoField(UNIT_BARCODE);
  expect(queueCountEntry).toHaveBeenCalledTimes(1);
});
