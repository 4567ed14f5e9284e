import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@persiana/contracts/dashboard';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { ListRow, RowPanel, Section } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

export function RegistersSection({ dashboard: { openRegisters } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  const supervisesRegisters = usePermission('registers.approve');
  return (
    <Section title={t('registerCash')}>
      <RowPanel>
        {openRegisters.length === 0 && (
          <ListRow
            title={t(supervisesRegisters ? 'noOpenRegisters' : 'ownRegisterClosed')}
            subtitle={t('openRegister')}
            onPress={() => router.push('/register')}
          />
        )}
        {openRegisters.map(({ id, userName, branchName, openedAt, expectedCash }) => (
          <ListRow
            key={id}
            title={userName}
            subtitle={t('openedAt', { branch: branchName, time: formatDateTime(openedAt) })}
            value={formatMoney(expectedCash)}
            onPress={() => router.push(`/register/${id}`)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
