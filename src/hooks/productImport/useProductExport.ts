import { useTranslation } from 'react-i18next';
import { productImportApi } from '@persiana/contracts/productImport';
import { buildExportFile } from '@persiana/domain/productImport/exportRows';
import type { MenuAction } from '@/components/ui';
import { callApi } from '@/services/api/callApi';
import { saveTextFile } from '@/services/files/saveTextFile';
import { showToast } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useWorkspace } from '../useWorkspace';

/** The menu action that saves the catalog as CSV, with this branch's stock. Needs `costs.view`. */
export function useProductExport(): MenuAction {
  const { t } = useTranslation('productImport');
  const { branch } = useWorkspace();
  const { run } = useAction(async () => {
    showToast(t('export.preparing'));
    const file = await buildExportFile((cursor) =>
      callApi(productImportApi.exportProducts, { branchId: branch.id, cursor }),
    );
    await saveTextFile(file);
  });
  return { label: t('export.label'), icon: 'download-outline', onPress: run };
}
