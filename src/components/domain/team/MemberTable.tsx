import { useTranslation } from 'react-i18next';
import type { Member } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { formatRate } from '@persiana/domain/numbers/rate';
import { AppText, ShortTable, StatusTag } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';

export function MemberTable({
  members,
  onSelect,
}: {
  members: Member[];
  onSelect(member: Member): void;
}) {
  const { t } = useTranslation(['team', 'common']);
  const { branches } = useWorkspace();

  function describeBranches({ role, assignments }: Member): string {
    if (role === 'admin') return t('common:allBranches');
    const descriptions = assignments.map((assignment) => {
      const name = branches.find(({ id }) => id === assignment.branchId)?.name;
      return assignment.role ? `${name} (${ROLE_LABELS[assignment.role]})` : name;
    });
    return descriptions.join(', ');
  }

  function renderStatus({ isActive }: Member) {
    return (
      <StatusTag tone={isActive ? 'good' : 'neutral'} label={t(isActive ? 'active' : 'inactive')} />
    );
  }

  return (
    <ShortTable
      items={members}
      onPressItem={onSelect}
      columns={[
        {
          title: t('columns.name'),
          flex: 2,
          render: ({ name, email }) => (
            <>
              <AppText variant="strong" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="caption">{email}</AppText>
            </>
          ),
        },
        { title: t('columns.role'), flex: 1.2, render: ({ role }) => ROLE_LABELS[role] },
        { title: t('columns.branches'), flex: 2, render: describeBranches },
        { title: t('columns.status'), noWrap: true, render: renderStatus },
        {
          title: t('columns.commission'),
          isNumeric: true,
          render: ({ commissionRate }) => formatRate(commissionRate),
        },
      ]}
      describeItem={(member) => ({
        title: member.name,
        subtitle: `${ROLE_LABELS[member.role]} · ${describeBranches(member)}`,
        status: renderStatus(member),
      })}
    />
  );
}
