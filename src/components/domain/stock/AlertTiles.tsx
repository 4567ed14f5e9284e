import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockApi } from '@persiana/contracts/stock';
import { Columns, FigureTile } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function AlertTiles({ branchId }: { branchId: string | undefined }) {
  const { t } = useTranslation('stock');
  const { data: counts } = useApiQuery(stockApi.countStockAlerts, { branchId });
  const tiles = [
    { kind: 'lowStock', icon: 'trending-down', count: counts?.lowStockCount },
    { kind: 'expiry', icon: 'time-outline', count: counts?.expiryCount },
  ] as const;
  return (
    <Columns minWidth={140}>
      {tiles.map(({ kind, icon, count }) => (
        <FigureTile
          key={kind}
          icon={icon}
          label={t(`alerts.${kind}`)}
          value={String(count ?? '–')}
          color={count ? 'caution' : undefined}
          onPress={() => router.push({ pathname: '/stock/alerts', params: { kind, branchId } })}
        />
      ))}
    </Columns>
  );
}
