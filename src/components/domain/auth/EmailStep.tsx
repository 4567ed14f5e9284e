import { useTranslation } from 'react-i18next';
import { authApi } from '@persiana/contracts/auth';
import { EmailField, FormFooter } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useSessionStore } from '@/stores/useSessionStore';
import { AuthPage } from './AuthPage';

export function EmailStep({ onCodeSent }: { onCodeSent(email: string): void }) {
  const { t } = useTranslation('auth');
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const form = useApiForm(authApi.requestSignInCode, {
    defaultValues: { email: '' },
    onSuccess: (_output, { email }) => onCodeSent(email),
  });
  return (
    <AuthPage title={t('signIn.title')} body={t('signIn.body')}>
      {hasExpired && <Notice tone="caution" message={t('signIn.expired')} />}
      <EmailField
        form={form}
        name="email"
        label={t('signIn.email')}
        autoComplete="email"
        submitsOnEnter
      />
      <FormFooter form={form} submitLabel={t('signIn.submit')} />
    </AuthPage>
  );
}
