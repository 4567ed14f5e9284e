import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { storeApi } from '@persiana/contracts/store';
import { QueryView, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { getServerUrl } from '@/services/api/serverUrl';
import { palette, radius, space } from '@/theme';
import { HtmlFrame } from './HtmlFrame';

export function StorePreview() {
  const { t } = useTranslation('store');
  const query = useApiQuery(storeApi.previewStore, {});
  return (
    <Stack fill style={styles.frame}>
      <QueryView query={query}>
        {({ html }) => (
          <HtmlFrame title={t('views.preview')} html={html} baseUrl={getServerUrl()} />
        )}
      </QueryView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: palette.card,
    borderColor: palette.brandLine,
    borderRadius: radius.card,
    borderWidth: 1,
    marginBottom: space.lg,
    overflow: 'hidden',
  },
});
