import { useTranslation } from 'react-i18next';
import { buildTemplateFile } from '@persiana/domain/productImport/exportRows';
import { ListRow, PillButton, RowPanel, Section } from '@/components/ui';
import type { Spreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';
import { useAction } from '@/hooks/useAction';
import { saveTextFile } from '@/services/files/saveTextFile';
import { FilePickerPanel } from '../spreadsheets';
import { ImportPage } from './ImportPage';

const TIPS = [
  { key: 'columns', icon: 'grid-outline' },
  { key: 'stores', icon: 'storefront-outline' },
  { key: 'updates', icon: 'sync-outline' },
] as const;

export function PickStep({ spreadsheet }: { spreadsheet: Spreadsheet<string> }) {
  const { t } = useTranslation('productImport');
  const saveTemplate = useAction(() => saveTextFile(buildTemplateFile()));
  return (
    <ImportPage step="pick">
      <FilePickerPanel spreadsheet={spreadsheet} title={t('pick.title')} body={t('pick.body')}>
        <PillButton variant="text" label={t('pick.template')} onPress={saveTemplate.run} />
      </FilePickerPanel>
      <Section title={t('tips.title')}>
        <RowPanel>
          {TIPS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`tips.${key}.title`)}
              subtitle={t(`tips.${key}.body`)}
            />
          ))}
        </RowPanel>
      </Section>
    </ImportPage>
  );
}
