/** Finds what to count in the device's catalog, by code or by name. Its results replace `children`. */
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput } from 'react-native';
import { posApi } from '@persiana/contracts/pos';
import type { StockItem } from '@persiana/contracts/stock';
import type { ScaleFormat } from '@persiana/domain/pos/scaleLabel';
import { ListRow, MessageView, Notice, QueryView, RowPanel } from '@/components/ui';
import { useSearchedText } from '@/hooks/pos/useSearchedText';
import { toStockItem, useCountScans } from '@/hooks/stockCounts/useCountScans';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { announceChanges } from '@/services/live/changeListeners';
import type { CatalogIndex, LocalVariant } from '@/services/pos/catalogIndex';
import { useCatalogStore } from '@/stores/useCatalogStore';
import { ScanField } from '../scanner/ScanField';
import { CountEntrySheet } from './CountEntrySheet';

const MAX_LISTED_MATCHES = 40;

interface CountScannerProps {
  countId: string;
  children: ReactNode;
}

function MatchList({
  variants,
  onPick,
}: {
  variants: LocalVariant[];
  onPick(item: StockItem): void;
}) {
  const { t } = useTranslation();
  if (variants.length === 0) return <MessageView icon="search" title={t('noResults.title')} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RowPanel>
        {variants
          .slice(0, MAX_LISTED_MATCHES)
          .map(toStockItem)
          .map((item) => (
            <ListRow key={item.variantId} title={item.name} onPress={() => onPick(item)} />
          ))}
      </RowPanel>
    </ScrollView>
  );
}

function LoadedScanner(
  props: CountScannerProps & { catalog: CatalogIndex; scaleFormat: ScaleFormat },
) {
  const { countId, catalog, scaleFormat, children } = props;
  const { t } = useTranslation('stockCounts');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [itemToMeasure, setItemToMeasure] = useState<StockItem | null>(null);
  const scans = useCountScans(countId, (code) => catalog.findByCode(code, scaleFormat));
  const { unknownCodes, skippedNames } = scans;
  const lastUnknownCode = unknownCodes.at(-1);
  const lastSkippedName = skippedNames.at(-1);
  const searchedText = useSearchedText(text).trim();

  function askForQuantity(item: StockItem): void {
    setText('');
    setItemToMeasure(item);
  }

  function submitCode(code: string): void {
    const result = catalog.findByCode(code, scaleFormat);
    const needsChoice = result ? result.variants.length > 1 : catalog.search(code).length > 0;
    setText(needsChoice ? code : '');
    if (needsChoice || code.trim() === '') return;
    if (!result) return scans.addUnknownCode(code);
    if (scans.countResult(result) === null) askForQuantity(toStockItem(result.variants[0]));
  }

  return (
    <>
      <ScanField
        inputRef={inputRef}
        label={t('scan')}
        value={text}
        onChangeText={setText}
        onSubmit={submitCode}
        onScan={submitCode}
        onScanInSheet={scans.submitScanInSheet}
      />
      {lastUnknownCode !== undefined && (
        <Notice
          tone="bad"
          message={t('unknownCodes', { count: unknownCodes.length, code: lastUnknownCode })}
          action={{ label: t('dismiss'), onPress: scans.dismissUnknownCodes }}
        />
      )}
      {lastSkippedName !== undefined && (
        <Notice
          tone="bad"
          message={t('skippedScans', { count: skippedNames.length, name: lastSkippedName })}
          action={{ label: t('dismiss'), onPress: scans.dismissSkippedNames }}
        />
      )}
      {searchedText ? (
        <MatchList variants={catalog.search(searchedText).flat()} onPick={askForQuantity} />
      ) : (
        children
      )}
      {itemToMeasure && (
        <CountEntrySheet
          countId={countId}
          item={itemToMeasure}
          onClose={() => setItemToMeasure(null)}
        />
      )}
    </>
  );
}

export function CountScanner(props: CountScannerProps) {
  const setup = useApiQuery(posApi.getCounterSetup, { branchId: useWorkspace().branch.id });
  const catalog = useCatalogStore((state) => state.catalog);
  const syncError = useCatalogStore((state) => state.error);
  if (catalog && setup.data)
    return <LoadedScanner {...props} catalog={catalog} scaleFormat={setup.data.scaleFormat} />;
  const query = {
    ...setup,
    data: undefined,
    error: setup.error ?? syncError,
    refetch: () => announceChanges(),
  };
  return <QueryView query={query}>{() => null}</QueryView>;
}
