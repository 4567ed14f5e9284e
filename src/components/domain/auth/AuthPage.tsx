/** The frame of the screens that come before the dashboard. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, BrandMark, DocumentTitle, Panel, Row, Stack } from '@/components/ui';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsWide } from '@/hooks/useIsWide';
import { brandGradient, palette, space } from '@/theme';

interface AuthPageProps {
  title: string;
  body: string;
  children: ReactNode;
}

function BrandPanel() {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <LinearGradient colors={brandGradient} start={[0, 0]} end={[1, 1]} style={styles.brandPanel}>
      <Row gap="lg">
        <View style={styles.markFrame}>
          <BrandMark size={72} />
        </View>
        <AppText variant="display" color="onBrand">
          {t('common:appName')}
        </AppText>
      </Row>
      <AppText variant="title" color="onBrand">
        {t('tagline')}
      </AppText>
      <AppText color="onBrandMuted">{t('pitch')}</AppText>
    </LinearGradient>
  );
}

export function AuthPage({ title, body, children }: AuthPageProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const bottomInset = useBottomInset();
  return (
    <Row fill gap="none" align="stretch" style={[styles.page, { paddingBottom: bottomInset }]}>
      <DocumentTitle title={title} />
      {isWide && <BrandPanel />}
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {!isWide && (
          <Row gap="md" justify="center">
            <BrandMark size={56} />
            <AppText variant="display" color="deep">
              {t('appName')}
            </AppText>
          </Row>
        )}
        <Panel gap="lg" style={styles.card}>
          <Stack gap="xs">
            <AppText variant="title" role="heading" aria-level={1}>
              {title}
            </AppText>
            <AppText color="muted">{body}</AppText>
          </Stack>
          {children}
        </Panel>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  brandPanel: { gap: space.md, justifyContent: 'center', padding: 64, width: '40%' },
  markFrame: {
    backgroundColor: palette.card,
    borderRadius: 19,
    marginVertical: space.md,
    padding: 3,
  },
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, justifyContent: 'center', padding: space.lg },
  card: { alignSelf: 'center', maxWidth: 500, padding: 20, width: '100%' },
});
