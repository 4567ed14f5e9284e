import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '@/components/ui';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { space, tones } from '@/theme';

/** The strip above every screen, sign-in included. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="caution" />
      <AppText variant="tag" color="caution">
        {t('offline.title')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tones.caution.background, padding: space.sm },
});
