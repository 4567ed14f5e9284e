/** Shows a cached read: loading, failed, forbidden, or its data with a stale marker. */
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { formatDateTime } from '@persiana/domain/time';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { ApiError, describeError, isUnreachableError } from '@/services/api/ApiError';
import { space } from '@/theme';
import { MessageView } from './MessageView';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** The time in the stale marker of an enclosing `QueryView`, if it shows one. */
const MarkedTimeContext = createContext<number | null>(null);

/** A read that is older than the enclosing marker by more than this gets a marker of its own. */
const MARKER_TOLERANCE_MS = 10 * 60_000;

export function LoadingView() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />;
}

function FailureView({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.status === 403) {
    return (
      <MessageView icon="lock-closed-outline" title={t('forbidden.title')} body={error.message} />
    );
  }
  const isOffline = isUnreachableError(error);
  return (
    <MessageView
      tone={isOffline ? 'caution' : 'bad'}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'offline.title' : 'loadFailed')}
      body={describeError(error)}
    >
      <PillButton variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
    </MessageView>
  );
}

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error, staleSince, refetch } = query;
  const markedTime = useContext(MarkedTimeContext);
  if (data === undefined) {
    if (!error) return <LoadingView />;
    // In place of a list, nothing else would scroll to the retry button.
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <FailureView error={error} onRetry={refetch} />
      </ScrollView>
    );
  }
  const showsMarker =
    staleSince !== null && (markedTime === null || staleSince < markedTime - MARKER_TOLERANCE_MS);
  return (
    <MarkedTimeContext value={showsMarker ? staleSince : markedTime}>
      {showsMarker && (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={t('staleData', { time: formatDateTime(staleSince) })}
        />
      )}
      {children(data)}
    </MarkedTimeContext>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
