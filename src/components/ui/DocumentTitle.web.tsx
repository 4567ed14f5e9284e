/** Names the browser's tab and its history entry after the screen in front. */
import Head from 'expo-router/head';
import { useTranslation } from 'react-i18next';

export function DocumentTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Head>
      <title>{`${title} · ${t('appName')}`}</title>
    </Head>
  );
}
