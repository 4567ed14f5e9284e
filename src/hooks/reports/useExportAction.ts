import { useTranslation } from 'react-i18next';
import type { TextFile } from '@persiana/contracts/core/files';
import type { MenuAction } from '@/components/ui';
import { saveTextFile } from '@/services/files/saveTextFile';
import { useAction } from '../useAction';

export function useExportAction(fetchFile: () => Promise<TextFile>): MenuAction {
  const { t } = useTranslation('reports');
  const { run } = useAction(async () => saveTextFile(await fetchFile()));
  return { label: t('export'), icon: 'download-outline', onPress: run };
}
