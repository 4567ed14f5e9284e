import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DocumentTitle, MessageView, PillButton, Stack } from '@/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Stack fill justify="center">
      <DocumentTitle title={t('notFound.title')} />
      <MessageView icon="compass-outline" title={t('notFound.title')} body={t('notFound.body')}>
        <PillButton label={t('goHome')} onPress={() => router.replace('/')} />
      </MessageView>
    </Stack>
  );
}
