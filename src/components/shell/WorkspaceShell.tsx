import { useEffect, type ReactNode } from 'react';
import { Row, Stack } from '@/components/ui';
import { useOrderNotifications } from '@/hooks/orders/useOrderNotifications';
import { useCounterSync } from '@/hooks/pos/useCounterSync';
import { useStockNotifications } from '@/hooks/stock/useStockNotifications';
import { useIsWide } from '@/hooks/useIsWide';
import { startLiveUpdates } from '@/services/live/startLiveUpdates';
import { startSendingCountEntries } from '@/services/stockCounts/deviceCountQueue';
import { SideMenu } from './SideMenu';

/** The frame around the signed-in screens, and the background work that they rely on. */
export function WorkspaceShell({ token, children }: { token: string; children: ReactNode }) {
  const isWide = useIsWide();
  useEffect(() => startLiveUpdates(token), [token]);
  useEffect(() => startSendingCountEntries(), []);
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
