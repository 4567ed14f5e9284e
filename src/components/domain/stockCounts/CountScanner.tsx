/** Takes a count's scans from a hand scanner or the camera, or a product picked by name. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { StockItem } from '@persiana/contracts/stock';
import type { CountDetail } from '@persiana/contracts/stockCounts';
import { useDiscardGuard } from '@/components/forms';
import { IconAction, Notice, Row, SearchBox, Stack } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import type { createScanQueue } from '@/services/stockCounts/createScanQueue';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { VariantSearchSheet } from '../products/VariantSearchSheet';
import { ScanButton } from '../scanner/ScanButton';
import { CountEntrySheet } from './CountEntrySheet';

interface CountScannerProps {
  count: CountDetail;
  queue: ReturnType<typeof createScanQueue>;
}

export function CountScanner({ count, queue: { store, addScan, sendScans } }: CountScannerProps) {
  const { t } = useTranslation('stock');
  const isWide = useIsWide();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { unsentScans, refusal, itemToMeasure } = useStore(store);
  const [typedCode, setTypedCode] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  useDiscardGuard(() => unsentScans.length > 0);
  useEffect(() => {
    if (isOnline) void sendScans();
  }, [isOnline, sendScans]);

  function submitCode(code: string): void {
    setTypedCode('');
    if (code.trim()) addScan(code);
  }

  function pickItem(item: StockItem): void {
    setIsSearching(false);
    store.setState({ itemToMeasure: item });
  }

  return (
    <>
      <Row>
        <Stack fill>
          <SearchBox
            label={t('counts.scan')}
            autoFocus={isWide}
            submitBehavior="submit"
            // react-native-web reads only this older property.
            blurOnSubmit={false}
            value={typedCode}
            onChangeText={setTypedCode}
            onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
          />
        </Stack>
        <ScanButton onScan={addScan} />
        <IconAction
          icon="list-outline"
          label={t('counts.pick')}
          onPress={() => setIsSearching(true)}
        />
      </Row>
      {refusal ? (
        <Notice
          tone="bad"
          message={refusal}
          action={{ label: t('counts.dismiss'), onPress: () => store.setState({ refusal: null }) }}
        />
      ) : null}
      {!isOnline && unsentScans.length > 0 && (
        <Notice tone="caution" message={t('counts.unsentScans', { count: unsentScans.length })} />
      )}
      {isSearching && (
        <VariantSearchSheet
          branchId={count.branchId}
          onPick={pickItem}
          onClose={() => setIsSearching(false)}
        />
      )}
      {itemToMeasure && (
        <CountEntrySheet
          key={itemToMeasure.variantId}
          countId={count.id}
          item={itemToMeasure}
          onClose={() => store.setState({ itemToMeasure: null })}
        />
      )}
    </>
  );
}
