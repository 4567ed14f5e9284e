import type { ErrorBoundaryProps } from 'expo-router';
import { MessageView, PillButton, Stack } from '@/components/ui';
import { i18n } from '@/i18n';

export function CrashView({ retry }: ErrorBoundaryProps) {
  return (
    <Stack fill justify="center">
      <MessageView tone="bad" icon="alert-circle-outline" title={i18n.t('unexpectedError')}>
        <PillButton label={i18n.t('retry')} onPress={retry} />
      </MessageView>
    </Stack>
  );
}
