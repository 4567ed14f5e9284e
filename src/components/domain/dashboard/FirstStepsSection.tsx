import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FIRST_STEPS, type FirstStep } from '@persiana/contracts/dashboard';
import { ListRow, RowPanel, Section, type IconName } from '@/components/ui';

const LINKS: Record<FirstStep, { icon: IconName; path: string }> = {
  products: { icon: 'pricetags-outline', path: '/products' },
  sale: { icon: 'cart-outline', path: '/sell' },
  fiscalData: { icon: 'document-text-outline', path: '/settings/tax' },
};

export function FirstStepsSection({ pendingSteps }: { pendingSteps: FirstStep[] }) {
  const { t } = useTranslation('dashboard');
  if (pendingSteps.length === 0) return null;
  const stepCount = FIRST_STEPS.length;
  return (
    <Section title={t('steps.title', { doneCount: stepCount - pendingSteps.length, stepCount })}>
      <RowPanel>
        {pendingSteps.map((step) => (
          <ListRow
            key={step}
            icon={LINKS[step].icon}
            title={t(`steps.${step}.title`)}
            subtitle={t(`steps.${step}.detail`)}
            onPress={() => router.navigate(LINKS[step].path)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
