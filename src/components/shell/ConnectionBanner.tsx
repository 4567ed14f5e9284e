import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon, Row } from '@/components/ui';
import { saleQueue } from '@/services/pos/deviceSaleQueue';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { metrics, space, tones } from '@/theme';

/** The strip above every screen, sign-in included. */
export function ConnectionBanner() {
  const { t } = useTranslation(['offline', 'common']);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const count = useSaleQueueStore((state) => state.sales.length + state.unreadableCount);
  const failedCount = useSaleQueueStore(
    ({ sales }) => sales.filter(({ errorMessage }) => errorMessage !== undefined).length,
  );
  const hasWorkspace = useSessionStore((state) => state.branchId !== null);
  useEffect(() => void saleQueue.refresh(), []);
  if (isOnline && count === 0) return null;

  const opensQueue = count > 0 && hasWorkspace;
  const parts = [
    !isOnline && t('common:offline.title'),
    count > 0 && t('unsyncedCount', { count }),
    failedCount > 0 && t('failedCount', { total: failedCount }),
  ];
  const content = (
    <Row justify="center" style={[styles.content, opensQueue && styles.touchTarget]}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={16}
        color="caution"
      />
      <AppText shrinks variant="tag" color="caution">
        {compact(parts).join(' · ')}
      </AppText>
      {opensQueue && <Icon name="chevron-forward" size={16} color="caution" />}
    </Row>
  );
  return (
    <View role="status" style={styles.banner}>
      {opensQueue ? (
        <TouchableRipple role="link" onPress={() => router.navigate('/offline')}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tones.caution.background },
  content: { padding: space.sm },
  touchTarget: { minHeight: metrics.touchTarget },
});
