/** Whether the store is published, and the buttons that change that. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { storeApi, type StoreDetail } from '@persiana/contracts/store';
import {
  AppText,
  IconAction,
  Notice,
  Panel,
  PillButton,
  Row,
  Stack,
  StatusTag,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';

export function needsPublishing({ url, hasUnpublishedChanges }: StoreDetail): boolean {
  return url === null || hasUnpublishedChanges;
}

function PublicationTag({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('store');
  if (!store.url) return <StatusTag tone="neutral" icon="eye-off" label={t('status.draft')} />;
  if (store.hasUnpublishedChanges)
    return <StatusTag tone="caution" icon="create" label={t('status.changed')} />;
  return <StatusTag tone="good" label={t('status.published')} />;
}

export function PublicationPanel({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('store');
  const { url } = store;
  return (
    <>
      <Panel>
        <Row>
          <Stack fill gap="sm" align="flex-start">
            <PublicationTag store={store} />
            <AppText selectable variant="caption">
              {url ?? t('status.draftHint')}
            </AppText>
          </Stack>
          {url ? (
            <IconAction
              icon="open-outline"
              label={t('status.open')}
              onPress={() => Linking.openURL(url)}
            />
          ) : null}
        </Row>
      </Panel>
      {!store.hasVisibleProducts && (
        <Notice
          tone="caution"
          message={t('noProducts.message')}
          action={{ label: t('noProducts.action'), onPress: () => router.dismissTo('/products') }}
        />
      )}
    </>
  );
}

export function PublishButton({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('store');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const sendPublication = useSendCommand(storeApi.publishStore);
  const publish = useAction(async () => {
    await sendPublication({ version: store.version });
    showToast(t('publish.done'));
  });
  return (
    <>
      {!isOnline && <Notice tone="caution" message={t('publish.offline')} />}
      <PillButton
        label={t(store.url ? 'publish.changes' : 'publish.first')}
        disabled={!isOnline}
        loading={publish.isPending}
        onPress={publish.run}
      />
    </>
  );
}

export function PauseButton() {
  const { t } = useTranslation('store');
  const sendPause = useSendCommand(storeApi.unpublishStore);
  const pause = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('pause.title'),
      message: t('pause.message'),
      confirmLabel: t('pause.confirm'),
    });
    if (isConfirmed) await sendPause({});
  });
  return (
    <PillButton variant="secondary" icon="pause" label={t('pause.action')} onPress={pause.run} />
  );
}
