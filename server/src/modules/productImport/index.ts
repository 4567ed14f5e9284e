import { productImportApi } from '@persiana/contracts/productImport';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { commitImport } from './commitImport';
import { exportProducts } from './exportProducts';
import { previewImport } from './previewImport';
import { getProgress } from './progress';
import { purgeAbandonedImportsJob } from './purgeAbandonedImports';
import { startImport } from './startImport';
import { uploadBatch } from './uploadBatch';

export const productImportModule: ServerModule = {
  routes: [
    defineCommand(productImportApi.startProductImport, startImport),
    defineRoute(productImportApi.uploadProductImportBatch, uploadBatch),
    defineRoute(productImportApi.previewProductImport, previewImport),
    defineCommand(productImportApi.commitProductImport, commitImport),
    defineRoute(productImportApi.getProductImportProgress, getProgress),
    defineRoute(productImportApi.exportProducts, exportProducts),
  ],
  jobs: [purgeAbandonedImportsJob],
};
