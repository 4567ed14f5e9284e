/** Today's sales, as a share of what the same weekday sold last week. */
import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TouchableOpacity, View } from 'react-native';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatRate, FULL_RATE, type Rate } from '@persiana/domain/numbers/rate';
import { formatWeekday } from '@persiana/domain/reports/dateLabels';
import { computeShare, sumFields } from '@persiana/domain/reports/figures';
import { AppText, FittedAmount, GradientPanel, Icon, Row, Stack } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';
import { palette, radius, space } from '@/theme';
import { NO_VALUE } from '../reports/reportParts';

function ShareBar({ share }: { share: Rate | null }) {
  return (
    <Row gap="md">
      <Row fill style={styles.track}>
        <View style={[styles.progress, { flex: clamp(share ?? 0, 0, FULL_RATE) / FULL_RATE }]} />
      </Row>
      <AppText variant="amount" color="onBrand">
        {share === null ? NO_VALUE : formatRate(share)}
      </AppText>
    </Row>
  );
}

export function TodayPanel({
  dashboard: { date, branches, recentDays },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation('dashboard');
  const seesAllSales = usePermission('reports.view');
  const { salesTotal, ticketCount } = sumFields(branches, ['salesTotal', 'ticketCount']);
  const lastWeekTotal = recentDays[0]?.salesTotal ?? 0;
  const share = computeShare(salesTotal, lastWeekTotal);
  const lastWeek = { weekday: formatWeekday(date), amount: formatMoney(lastWeekTotal) };
  return (
    <TouchableOpacity role="button" activeOpacity={0.85} onPress={() => router.push('/sales')}>
      <GradientPanel>
        <Row justify="space-between" style={styles.header}>
          <AppText variant="overline" color="onBrandMuted">
            {t(seesAllSales ? 'salesToday' : 'ownSalesToday')}
          </AppText>
          <Icon name="chevron-forward" color="onBrandMuted" />
        </Row>
        <FittedAmount variant="hero" color="onBrand" value={formatMoney(salesTotal)} />
        <AppText color="onBrand">
          {`${t('sales', { count: ticketCount })} · ${t('branches', { count: branches.length })}`}
        </AppText>
        <Stack gap="xs" style={styles.comparison}>
          <ShareBar share={share} />
          <AppText variant="caption" color="onBrandMuted">
            {t(share === null ? 'noSalesLastWeek' : 'lastWeek', lastWeek)}
          </AppText>
        </Stack>
      </GradientPanel>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  comparison: { paddingTop: space.lg },
  track: { backgroundColor: palette.backdrop, borderRadius: radius.pill },
  progress: { backgroundColor: palette.onBrand, borderRadius: radius.pill, height: space.sm },
});
