/** Shows a cached read: loading, failed, forbidden, or its data with a stale marker. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { formatDateTime } from '@persiana/domain/time';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { ApiError, describeError, isUnreachableError } from '@/services/api/ApiError';
import { space } from '@/theme';
import { MessageView } from './MessageView';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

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
  if (data === undefined) {
    return error ? <FailureView error={error} onRetry={refetch} /> : <LoadingView />;
  }
  return (
    <>
      {staleSince !== null && (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={t('staleData', { time: formatDateTime(staleSince) })}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
