import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { registersApi, type Shift } from '@persiana/contracts/registers';
import { formatDifference, reconcileCount } from '@persiana/domain/registers/reconciliation';
import type { ShiftStatus } from '@persiana/domain/registers/shiftStatus';
import { formatDateTime } from '@persiana/domain/time';
import { DataList, MessageView, PillButton } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { ShiftStatusTag } from './shiftTags';

interface ShiftListProps {
  branchId: string | undefined;
  status: ShiftStatus | undefined;
  selectedId: string | null;
  onSelect(registerId: string): void;
}

function NoShiftsView({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation('registers');
  if (isFiltered) {
    return (
      <MessageView
        icon="checkmark-done"
        title={t('history.noMatches.title')}
        body={t('history.noMatches.body')}
      />
    );
  }
  return (
    <MessageView
      icon="cash-outline"
      title={t('history.empty.title')}
      body={t('history.empty.body')}
    >
      <PillButton label={t('history.empty.action')} onPress={() => router.dismissTo('/register')} />
    </MessageView>
  );
}

export function ShiftList({ branchId, status, selectedId, onSelect }: ShiftListProps) {
  const { t } = useTranslation(['registers', 'common']);
  const query = usePagedQuery(registersApi.listRegisters, { branchId, status });

  function describeDifference({ expected, counted }: Shift): string {
    if (!counted) return '';
    const rows = reconcileCount(expected, counted);
    if (rows.every((row) => row.difference === 0)) return t('balanced');
    const difference = sumBy(rows, (row) => row.difference);
    return difference === 0 ? t('offsetting') : formatDifference(difference);
  }

  return (
    <DataList
      query={query}
      empty={<NoShiftsView isFiltered={status !== undefined} />}
      selectedId={selectedId}
      onPressItem={(shift) => onSelect(shift.id)}
      columns={[
        { title: t('user'), render: (shift) => shift.userName },
        { title: t('common:branch'), flex: 0.8, render: (shift) => shift.branchName },
        { title: t('openedAt'), render: (shift) => formatDateTime(shift.openedAt) },
        {
          title: t('closedAt'),
          render: (shift) => shift.closedAt && formatDateTime(shift.closedAt),
        },
        {
          title: t('status'),
          noWrap: true,
          render: (shift) => <ShiftStatusTag status={shift.status} />,
        },
        { title: t('difference'), isNumeric: true, render: describeDifference },
      ]}
      describeItem={(shift) => ({
        title: shift.userName,
        subtitle: `${formatDateTime(shift.openedAt)} · ${shift.branchName}`,
        value: describeDifference(shift),
        status: <ShiftStatusTag status={shift.status} />,
      })}
    />
  );
}
