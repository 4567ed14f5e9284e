import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { LinkedVariantList } from '@/components/domain/wholesale/links/LinkedVariantList';
import { SupplierOrderList } from '@/components/domain/wholesale/orders/SupplierOrderList';
import { ProfileSheet } from '@/components/domain/wholesale/selling/ProfileSheet';
import { ResellerList } from '@/components/domain/wholesale/selling/ResellerList';
import { WholesaleList } from '@/components/domain/wholesale/selling/WholesaleList';
import { AffiliatedSupplierList } from '@/components/domain/wholesale/suppliers/AffiliatedSupplierList';
import {
  MessageView,
  Notice,
  Page,
  PillButton,
  QueryView,
  TabStrip,
  type MenuAction,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

const TABS = ['suppliers', 'orders', 'links', 'resellers', 'list'] as const;

export default function WholesaleScreen() {
  const { t } = useTranslation('wholesale');
  const { tab = 'suppliers' } = useLocalSearchParams<{ tab?: string }>();
  const [isEditingProfile, setIsEditingProfile] = useState(false);
  const profileQuery = useApiQuery(wholesaleApi.getSupplierProfile, {});
  const { profile = null, pendingCount = 0 } = profileQuery.data ?? {};
  const isSelling = tab === 'resellers' || tab === 'list';
  const findAction: MenuAction = {
    label: t('suppliers.find'),
    icon: 'search',
    onPress: () => router.push('/wholesale/directory'),
  };
  const profileAction: MenuAction = {
    label: t(profile ? 'profile.edit' : 'profile.start'),
    icon: 'options-outline',
    onPress: () => setIsEditingProfile(true),
  };

  function renderSellingTab() {
    if (profile) return tab === 'list' ? <WholesaleList /> : <ResellerList profile={profile} />;
    return (
      <MessageView
        icon="business-outline"
        title={t('profile.empty.title')}
        body={t('profile.empty.body')}
      >
        <PillButton {...profileAction} />
      </MessageView>
    );
  }

  const pendingNotice = pendingCount > 0 && (
    <Notice
      tone="info"
      message={t('pendingRequests', { count: pendingCount })}
      action={{ label: t('review'), onPress: () => router.setParams({ tab: 'resellers' }) }}
    />
  );
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="wholesale.manage"
      scrolls={false}
      actions={[isSelling ? profile !== null && profileAction : findAction]}
    >
      <TabStrip
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'suppliers' && (
        <AffiliatedSupplierList findAction={findAction} notice={pendingNotice} />
      )}
      {tab === 'orders' && <SupplierOrderList />}
      {tab === 'links' && <LinkedVariantList />}
      {isSelling && <QueryView query={profileQuery}>{renderSellingTab}</QueryView>}
      {isEditingProfile && (
        <ProfileSheet profile={profile} onClose={() => setIsEditingProfile(false)} />
      )}
    </Page>
  );
}
