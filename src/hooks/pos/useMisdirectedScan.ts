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
    const ownTarget: ScanTarget = {
      isProductCode: (code) => isProductCode(code),
      onScan: (code, kind) => reportScan(code, kind),
    };
    useScanTargetStore.setState({ target: ownTarget });
    return () => {
      // The next screen can register before this one loses the focus.
      const isRegistered = useScanTargetStore.getState().target === ownTarget;
      if (isRegistered) useScanTargetStore.setState({ target: null });
    };
  }, [isFocused]);
}
