/** A list with the selected record beside it. Phones open the record's own route instead. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Row, Stack } from './layout';

interface SplitViewProps {
  children: ReactNode;
  /** With no detail, the list takes the whole width. */
  detail: ReactNode;
  detailTitle: string;
  onCloseDetail(): void;
}

export function SplitView({ children, detail, detailTitle, onCloseDetail }: SplitViewProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Row fill gap="xl" align="stretch">
      <Stack fill>{children}</Stack>
      {isWide && detail ? (
        <Stack style={styles.detail}>
          <Row justify="space-between">
            <AppText variant="heading" shrinks numberOfLines={2}>
              {detailTitle}
            </AppText>
            <IconAction icon="close" label={t('close')} onPress={onCloseDetail} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {detail}
          </ScrollView>
        </Stack>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1.35, minWidth: 0 },
  content: { gap: space.lg, paddingBottom: space.xl },
});
