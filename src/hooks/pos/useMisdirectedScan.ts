import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useScanTargetStore, type ScanTarget } from '@/stores/useScanTargetStore';

/** Receives the scans that `useScanGuard` takes out of fields, while the caller's screen is in front. */
export function useMisdirectedScan(target: ScanTarget): void {
  const isFocused = useIsFocused();
  const isProductCode = useEffectEvent(target.isProductCode);
  const reportScan = useEffectEvent(target.onScan);
  useEffect(() => {
    if (!isFocused) return;
    useScanTargetStore.setState({
      target: {
        isProductCode: (code) => isProductCode(code),
        onScan: (code, kind) => reportScan(code, kind),
      },
    });
    return () => useScanTargetStore.setState({ target: null });
  }, [isFocused]);
}
