import type { ServerModule } from '../../serverModule';
import { authorizeSeriesJob, sweepPendingDocumentsJob } from './authorization/jobs';

export { findSaleInvoice } from './findSaleInvoice';
export { issueInvoice } from './issueInvoice';

export const documentsModule: ServerModule = {
  jobs: [authorizeSeriesJob, sweepPendingDocumentsJob],
};
