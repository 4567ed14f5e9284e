import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SHIFT_STATUS_LABELS, SHIFT_STATUSES } from '@persiana/domain/registers/shiftStatus';
import { BranchFilter } from '@/components/domain/filters/BranchFilter';
import { ShiftList } from '@/components/domain/registers/ShiftList';
import { ShiftView } from '@/components/domain/registers/ShiftView';
import { ChoiceChips, Page, SplitView } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';

export default function RegisterHistoryScreen() {
  const { t } = useTranslation('registers');
  const isWide = useIsWide();
  const parameters = useLocalSearchParams<{ status?: string; branchId?: string }>();
  const status = SHIFT_STATUSES.find((name) => name === parameters.status);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <Page
      title={t('history.title')}
      parent="/register"
      permission="registers.operate"
      scrolls={false}
    >
      <SplitView
        detail={selectedId && <ShiftView key={selectedId} registerId={selectedId} />}
        detailTitle={t('summary.title')}
        onCloseDetail={() => setSelectedId(null)}
      >
        <ChoiceChips
          scrolls
          label={t('status')}
          value={status}
          onChange={(nextStatus) => router.setParams({ status: nextStatus })}
          options={[
            { value: undefined, label: t('history.all') },
            ...SHIFT_STATUSES.map((value) => ({ value, label: SHIFT_STATUS_LABELS[value] })),
          ]}
        />
        <BranchFilter
          permission="registers.operate"
          value={parameters.branchId}
          onChange={(branchId) => router.setParams({ branchId })}
        />
        <ShiftList
          branchId={parameters.branchId}
          status={status}
          selectedId={selectedId}
          onSelect={(id) => (isWide ? setSelectedId(id) : router.push(`/register/${id}`))}
        />
      </SplitView>
    </Page>
  );
}
