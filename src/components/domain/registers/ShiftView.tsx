/** The summary of one shift, with the action that its status allows. */
import { useTranslation } from 'react-i18next';
import { registersApi, type ShiftDetail } from '@persiana/contracts/registers';
import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { formatDateTime } from '@persiana/domain/time';
import { DetailRow, Notice, Panel, PillButton, QueryView } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CloseRegisterButton } from './CloseRegisterButton';
import { ExpectedCashPanel } from './ExpectedCashPanel';
import { ShiftActivity } from './ShiftActivity';
import { ShiftStatusTag } from './shiftTags';

function ShiftHeader({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation(['registers', 'common']);
  const { closedAt, approverName, note, lateSaleCount } = shift;
  return (
    <Panel>
      <DetailRow label={t('status')} value={<ShiftStatusTag status={shift.status} />} />
      <DetailRow label={t('user')} value={shift.userName} />
      <DetailRow label={t('common:branch')} value={shift.branchName} />
      <DetailRow label={t('openedAt')} value={formatDateTime(shift.openedAt)} />
      {closedAt ? <DetailRow label={t('closedAt')} value={formatDateTime(closedAt)} /> : null}
      {approverName ? <DetailRow label={t('approver')} value={approverName} /> : null}
      {note ? <Notice icon="chatbox-outline" message={note} /> : null}
      {lateSaleCount > 0 && (
        <Notice tone="caution" message={t('lateSales', { count: lateSaleCount })} />
      )}
    </Panel>
  );
}

function ApproveButton({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation('registers');
  const { branches } = useWorkspace();
  const approveRegister = useSendCommand(registersApi.approveRegister);
  const approve = useAction(() =>
    approveRegister({ registerId: shift.id, version: shift.version }),
  );
  if (!listPermittedBranchIds(branches, 'registers.approve').includes(shift.branchId)) return null;
  return (
    <PillButton
      icon="checkmark"
      label={t('approve')}
      loading={approve.isPending}
      onPress={approve.run}
    />
  );
}

export function ShiftView({ registerId }: { registerId: string }) {
  const query = useApiQuery(registersApi.getRegister, { registerId });
  return (
    <QueryView query={query}>
      {(shift) => (
        <>
          {shift.status === 'open' && <ExpectedCashPanel register={shift} />}
          <ShiftHeader shift={shift} />
          {shift.status === 'open' && <CloseRegisterButton registerId={registerId} />}
          {shift.status === 'closed' && <ApproveButton shift={shift} />}
          <ShiftActivity shift={shift} />
        </>
      )}
    </QueryView>
  );
}
