import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  campaignFieldsSchema,
  campaignsApi,
  segmentRulesSchema,
  type CampaignDetail,
} from '@persiana/contracts/campaigns';
import { NAME_PLACEHOLDER } from '@persiana/domain/campaigns/campaignMail';
import { FormPage, SelectField, TextField } from '@/components/forms';
import { Panel, Section } from '@/components/ui';
import { useCouponOffers } from '@/hooks/campaigns/useCouponOffers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { goBack } from '@/navigation/goBack';
import { MessagePreview } from './MessagePreview';
import { SegmentBuilder } from './SegmentBuilder';

const BODY_LINE_COUNT = 6;

/** A draft given as `source` is edited, and any other campaign is copied into a new draft. */
export function CampaignEditor({ source }: { source?: CampaignDetail }) {
  const { t } = useTranslation('campaigns');
  const createCampaign = useSendCommand(campaignsApi.createCampaign);
  const updateCampaign = useSendCommand(campaignsApi.updateCampaign);
  const draft = source?.status === 'draft' ? source : null;
  const couponOptions = useCouponOffers().map(({ code, description }) => ({
    value: code,
    label: code,
    description,
  }));
  const form = useSchemaForm(campaignFieldsSchema, {
    defaultValues: source ?? {
      rules: segmentRulesSchema.parse({}),
      subject: '',
      body: t('message.greeting', { placeholder: NAME_PLACEHOLDER }),
      couponCode: null,
    },
    async onSubmit(fields) {
      if (draft) {
        await updateCampaign({ ...fields, campaignId: draft.id, version: draft.version });
        goBack(`/campaigns/${draft.id}`);
      } else {
        const { id } = await createCampaign(fields);
        router.replace(`/campaigns/${id}`);
      }
    },
  });
  const [subject, body, couponCode] = useWatch({
    control: form.control,
    name: ['subject', 'body', 'couponCode'],
  });
  return (
    <FormPage
      form={form}

      title={t(draft ? 'edit' : 'add')}
      parent="/campaigns"
      permission="campaigns.manage"
      submitLabel={t('message.submit')}
    >
      <SegmentBuilder form={form} />

      <Section title={t('message.title')}>
        <Panel>
          <TextField form={form} name="subject" label={t('message.subject')} />
          <TextField
            form={form}
            name="body"
            label={t('message.body')}
            hint={t('message.bodyHint', { placeholder: NAME_PLACEHOLDER })}
            multiline
            numberOfLines={BODY_LINE_COUNT}
          />
          <SelectField
            form={form}
            name="couponCode"
            label={t('message.coupon')}
            hint={t('message.couponHint')}
            options={[{ value: null, label: t('message.noCoupon') }, ...couponOptions]}
          />
        </Panel>
      </Section>
      <MessagePreview message={{ subject, body, couponCode }} />
    </FormPage>
  );
}
