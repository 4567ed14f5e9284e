/** Asks for the store's own domain, then shows its DNS records and verifies them. */
import { useTranslation } from 'react-i18next';
import { storeApi, type StoreDetail } from '@persiana/contracts/store';
import { FormFooter, FormSheet, TextField } from '@/components/forms';
import { AppText, Panel, PillButton, Row, Section, Sheet, StatusTag } from '@/components/ui';
import type { StoreSheetProps } from '@/hooks/store/useDraftForm';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

type StoreDomain = NonNullable<StoreDetail['domain']>;

export function DomainTag({ isVerified }: Pick<StoreDomain, 'isVerified'>) {
  const { t } = useTranslation('store', { keyPrefix: 'domain' });
  return (
    <StatusTag
      tone={isVerified ? 'good' : 'caution'}
      label={t(isVerified ? 'verified' : 'pending')}
    />
  );
}

function NewDomainSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('store', { keyPrefix: 'domain' });
  const form = useApiForm(storeApi.setStoreDomain, { defaultValues: { domain: '' } });
  return (
    <FormSheet form={form} title={t('title')} submitLabel={t('add')} onClose={onClose}>
      <TextField
        form={form}
        name="domain"
        label={t('field')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        submitsOnEnter
      />
    </FormSheet>
  );
}

function DomainRecordsSheet({ domain, onClose }: { domain: StoreDomain; onClose(): void }) {
  const { t } = useTranslation('store', { keyPrefix: 'domain' });
  const { name, isVerified, records } = domain;
  const verification = useApiForm(storeApi.verifyStoreDomain, { defaultValues: {} });
  const sendDomain = useSendCommand(storeApi.setStoreDomain);
  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', { name }),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendDomain({ domain: null });
  });
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={!isVerified && <FormFooter form={verification} submitLabel={t('verify')} />}
    >
      <Row wrap justify="space-between">
        <AppText variant="heading">{name}</AppText>
        <DomainTag isVerified={isVerified} />
      </Row>
      <AppText color="muted">{t(isVerified ? 'verifiedHint' : 'instructions')}</AppText>
      {records.map((record) => (
        <Section key={record.type} title={t('record', { type: record.type })}>
          <Panel gap="xs">
            <AppText variant="caption">{t('recordName')}</AppText>
            <AppText selectable variant="number">
              {record.name}
            </AppText>
            <AppText variant="caption">{t('recordValue')}</AppText>
            <AppText selectable variant="number">
              {record.value}
            </AppText>
          </Panel>
        </Section>
      ))}
      <PillButton variant="danger" label={t('remove')} onPress={remove.run} />
    </Sheet>
  );
}

export function DomainSheet({ store: { domain }, onClose }: StoreSheetProps) {
  return domain ? (
    <DomainRecordsSheet domain={domain} onClose={onClose} />
  ) : (
    <NewDomainSheet onClose={onClose} />
  );
}
