import { useTranslation } from 'react-i18next';
import { authApi } from '@persiana/contracts/auth';
import { FormFooter, TextField } from '@/components/forms';
import { PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { callApi } from '@/services/api/callApi';
import { startSession } from '@/services/session/sessionActions';
import { showToast } from '@/stores/useFeedbackStore';
import { AuthPage } from './AuthPage';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation('auth');
  const form = useApiForm(authApi.verifySignInCode, {
    defaultValues: { email, code: '' },
    onSuccess: startSession,
  });
  const resendCode = useAction(async () => {
    await callApi(authApi.requestSignInCode, { email });
    showToast(t('code.resent'));
  });
  return (
    <AuthPage title={t('code.title')} body={t('code.body', { email })}>
      <TextField
        form={form}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isNumeric
        submitsOnEnter
      />
      <FormFooter form={form} submitLabel={t('code.submit')} />
      <Row wrap gap="none" justify="center">
        <PillButton
          variant="text"
          label={t('code.resend')}
          loading={resendCode.isPending}
          onPress={resendCode.run}
        />
        <PillButton variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </AuthPage>
  );
}
