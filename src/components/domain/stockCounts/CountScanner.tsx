/** Takes a count's scans from a hand scanner or the camera, or a product picked by name. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StockItem } from '@persiana/contracts/stock';
import type { CountDetail } from '@persiana/contracts/stockCounts';
import { IconAction, Row, SearchBox, Stack } from '@/components/ui';
import { useQueuedScans } from '@/hooks/stockCounts/useQueuedScans';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkspace } from '@/hooks/useWorkspace';
import { queueScan, scanQueue } from '@/services/stockCounts/deviceScanQueue';
import { VariantSearchSheet } from '../products/VariantSearchSheet';
import { ScanButton } from '../scanner/ScanButton';
import { CountEntrySheet } from './CountEntrySheet';

export function CountScanner({ count }: { count: CountDetail }) {
  const { t } = useTranslation('stock');
  const isWide = useIsWide();
  const { user } = useWorkspace();
  const scanToMeasure = useQueuedScans(count.id).find((scan) => scan.status === 'needsQuantity');
  const [typedCode, setTypedCode] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const [pickedItem, setPickedItem] = useState<StockItem | null>(null);
  const itemToMeasure = pickedItem ?? scanToMeasure?.item;
  const addScan = (barcode: string) => void queueScan(user.id, count.id, barcode);

  function submitCode(code: string): void {
    setTypedCode('');
    if (code.trim()) addScan(code);
  }

  function pickItem(item: StockItem): void {
    setIsSearching(false);
    setPickedItem(item);
  }

  function closeEntrySheet(): void {
    if (pickedItem) setPickedItem(null);
    else if (scanToMeasure) void scanQueue.removeScans([scanToMeasure]);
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
      {isSearching && (
        <VariantSearchSheet
          branchId={count.branchId}
          onPick={pickItem}
          onClose={() => setIsSearching(false)}
        />
      )}
      {itemToMeasure && (
        <CountEntrySheet
          key={pickedItem?.variantId ?? scanToMeasure?.command.commandId}
          countId={count.id}
          item={itemToMeasure}
          onClose={closeEntrySheet}
        />
      )}
    </>
  );
}
