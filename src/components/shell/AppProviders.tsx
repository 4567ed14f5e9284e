import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '@/i18n';
import { queryClient } from '@/services/api/queryCache';
import { palette } from '@/theme';
import { paperTheme } from '@/theme/paperTheme';
import { ConfirmationHost } from './ConfirmationHost';
import { ScreenLayer } from './ScreenLayer';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        {/*
          Android draws edge to edge, so it does not resize for the keyboard either. This view also
          contains Paper's portal host, because a sheet may open while the keyboard is already up.
        */}
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <PaperProvider theme={paperTheme}>
            <ScreenLayer>{children}</ScreenLayer>
            <ConfirmationHost />
          </PaperProvider>
        </KeyboardAvoidingView>
        <ToastHost />
      </QueryClientProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: palette.page, flex: 1 } });
