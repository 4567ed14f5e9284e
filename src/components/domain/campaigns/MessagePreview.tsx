/** The email as a customer with the user's own name would read it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { personalizeCampaign, UNSUBSCRIBE_LABEL } from '@persiana/domain/campaigns/campaignMail';
import { AppText, Panel, Section, Stack } from '@/components/ui';
import { useCouponOffers } from '@/hooks/campaigns/useCouponOffers';
import { useWorkspace } from '@/hooks/useWorkspace';
import { palette, radius, space } from '@/theme';

interface MessagePreviewProps {
  message: {
    subject: string;
    body: string;
    couponCode?: string | null;
    couponDescription?: string | null;
  };
}

export function MessagePreview({ message }: MessagePreviewProps) {
  const { t } = useTranslation('campaigns');
  const { business, user } = useWorkspace();
  const { couponCode = null } = message;
  const offer = useCouponOffers().find(({ code }) => code === couponCode);
  const couponDescription = message.couponDescription ?? offer?.description ?? null;
  const { subject, body, footer } = personalizeCampaign(
    { ...message, businessName: business.name, couponCode, couponDescription },
    user.name,
  );
  return (
    <Section title={t('message.preview')}>
      <Panel role="group" aria-label={t('message.preview')}>
        <Stack gap="none">
          <AppText variant="strong" color={subject ? 'ink' : 'muted'}>
            {subject || t('message.subject')}
          </AppText>
          <AppText variant="caption">
            {t('message.sender', { business: business.name, name: user.name })}
          </AppText>
        </Stack>
        <Divider />
        <AppText variant="heading" color="deep">
          {business.name}
        </AppText>
        <AppText>{body.trim()}</AppText>
        {couponCode ? (
          <Stack gap="xs" style={styles.coupon}>
            <AppText variant="figure" align="center">
              {couponCode}
            </AppText>
            <AppText align="center">{couponDescription}</AppText>
          </Stack>
        ) : null}
        <Divider />
        <AppText variant="caption" align="center">
          {footer}{' '}
          <AppText variant="caption" color="brand">
            {UNSUBSCRIBE_LABEL}
          </AppText>
        </AppText>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  coupon: { backgroundColor: palette.tint, borderRadius: radius.control, padding: space.lg },
});
