import { useEffect, type ReactNode } from 'react';
import { Row, Stack } from '@/components/ui';
import { useOrderNotifications } from '@/hooks/orders/useOrderNotifications';
import { useCounterSync } from '@/hooks/pos/useCounterSync';
import { useStockNotifications } from '@/hooks/stock/useStockNotifications';
import { useIsWide } from '@/hooks/useIsWide';
import { startLiveUpdates } from '@/services/live/startLiveUpdates';
import { startSendingQueuedScans } from '@/services/stockCounts/deviceScanQueue';
import { SideMenu } from './SideMenu';

/** The frame around the signed-in screens, and the background work that they rely on. */
export function WorkspaceShell({ token, children }: { token: string; children: ReactNode }) {
  const isWide = useIsWide();
  useEffect(() => startLiveUpdates(token), [token]);
  useEffect(() => startSendingQueuedScans(), []);
  useCounterSync();
  useStockNotifications();
  useOrderNotifications();
  return (
    <Row fill gap="none" align="stretch">
      {isWide && <SideMenu />}
      <Stack fill role="main">
        {children}
      </Stack>
    </Row>
  );
}
