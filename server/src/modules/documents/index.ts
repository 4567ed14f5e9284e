import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { authorizeSeriesJob } from './authorization/authorizeSeries';
import { sweepPendingDocumentsJob } from './authorization/sweepPendingDocuments';
import { lookupTaxId } from './taxSettings/lookupTaxId';

export { NEEDS_ATTENTION as DOCUMENT_NEEDS_ATTENTION } from './documentSql';
export { findSaleInvoice } from './findSaleInvoice';
export { issueDeliveryNote } from './issueDeliveryNote';
export { issueInvoice } from './issueInvoice';
export { issueCreditNote } from './notes/issueNote';
export { voidInvoice } from './voidDocument';

export const documentsModule: ServerModule = {
  routes: [defineRoute(taxSettingsApi.lookupTaxId, lookupTaxId)],
  jobs: [authorizeSeriesJob, sweepPendingDocumentsJob],
};
